import { strFromU8, unzipSync } from 'fflate';

export interface ExportArchive {
  files: Record<string, Uint8Array>;
  /** The rows of each JSON file, by its name without the extension. */
  records: Record<string, Record<string, unknown>[]>;
}

export function readExport(zipFile: Uint8Array): ExportArchive {
  const files = unzipSync(zipFile);
  const entries = Object.entries(files)
    .filter(([name]) => name.endsWith('.json'))
    .map(([name, content]) => [name.replace('.json', ''), JSON.parse(strFromU8(content))]);
  return { files, records: Object.fromEntries(entries) };
}
