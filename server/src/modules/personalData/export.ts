import { Readable } from 'node:stream';
import type { PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { EXPORT_FILE_NAME } from '@carnation/contract';
import { ZipFile } from 'yazl';
import type { AccountContext } from '../../core/context';
import type { Download } from '../../http/route';
import { getPhotoKey } from '../../storage/photoUrls';
import { getPhotoFieldNames, readExportedRows } from './exportRepository';
import type { ExportRule } from './exportRule';
import { EXPORT_RULES } from './exportRules';

/** Compressing a chunk costs one round trip to the thread pool, however short the chunk is. */
const MIN_CHUNK_LENGTH = 65_536;

interface ArchiveEntry {
  path: string;
  content: Buffer | AsyncIterable<string>;
}

/** Yields the rows of `rule` as a JSON array, and adds the uploads that they refer to to `photoIds`. */
async function* serializeRows(
  context: AccountContext,
  rule: ExportRule,
  photoIds: Set<string>,
): AsyncGenerator<string> {
  const photoFieldNames = getPhotoFieldNames(rule);
  let separator = '';
  let chunk = '[';
  for await (const row of readExportedRows(context, rule)) {
    photoFieldNames
      .map(name => row[name])
      .filter(id => typeof id === 'string')
      .forEach(id => photoIds.add(id));
    chunk += `${separator}\n${JSON.stringify(row, null, 2)}`;
    separator = ',';
    if (chunk.length >= MIN_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}\n]\n`;
}

async function* generateEntries(context: AccountContext): AsyncGenerator<ArchiveEntry> {
  const photoIds = new Set<string>();
  for (const rule of EXPORT_RULES) {
    yield { path: `${rule.name}.json`, content: serializeRows(context, rule, photoIds) };
  }
  for (const id of photoIds) {
    const content = await context.storage.read(getPhotoKey(id, 'full'));
    // The member can delete a photo during the download.
    if (content) {
      yield { path: `photos/${id}.jpg`, content };
    }
  }
}

/** Requests an entry only after the previous one is consumed, and stops when the stream closes. */
function createZipStream(entries: AsyncIterable<ArchiveEntry>, mtime: Date): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream as PassThrough;
  const abortController = new AbortController();
  const { signal } = abortController;

  async function writeEntries(): Promise<void> {
    for await (const { path, content } of entries) {
      signal.throwIfAborted();
      const source = Readable.from(content, { objectMode: false, signal });
      archive.addReadStream(source, path, { mtime, compress: !Buffer.isBuffer(content) });
      await finished(source);
    }
    archive.end();
  }

  output.on('close', () => abortController.abort());
  archive.on('error', error => output.destroy(error));
  writeEntries().catch(error => output.destroy(error));
  return output;
}

export function exportAccount(context: AccountContext): Download {
  return {
    fileName: EXPORT_FILE_NAME,
    content: createZipStream(generateEntries(context), context.clock.now()),
  };
}

/** Counts nothing, so that the export that follows is not counted twice. */
export async function checkExportLimit({ rateLimiter, viewer }: AccountContext): Promise<void> {
  await rateLimiter.consume('exports', viewer.id);
  await rateLimiter.refund('exports', viewer.id);
}
