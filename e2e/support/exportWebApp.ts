import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { spawnExpoCli } from '../../dev/expoCli';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const WEB_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const FINGERPRINT_FILE = path.join(WEB_OUTPUT_DIRECTORY, 'fingerprint');
const SOURCE_PATHS = ['App.tsx', 'src', 'contract/src', 'dev', 'package-lock.json'];
const UNBUNDLED_PATH_PATTERN =
  /^dev\/(\.|(dist|node_modules|seed|server|testing)$)|\.test\.tsx?$|\.tsbuildinfo$/;

function listFileVersions(relativePath: string): string[] {
  if (UNBUNDLED_PATH_PATTERN.test(relativePath)) {
    return [];
  }
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  const stats = statSync(absolutePath);
  return stats.isDirectory()
    ? readdirSync(absolutePath).flatMap(name => listFileVersions(`${relativePath}/${name}`))
    : [`${relativePath}:${stats.size}:${stats.mtimeMs}`];
}

export async function runWebExport(outputDirectory: string, flags: string[]) {
  const exporter = spawnExpoCli(
    ['export', '--platform', 'web', '--output-dir', outputDirectory, ...flags],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }
}

/** Playwright's global setup. Exports the browser entry unless no source file has changed. */
export default async function exportWebApp() {
  const fingerprint = createHash('sha256')
    .update(SOURCE_PATHS.flatMap(listFileVersions).join('\n'))
    .digest('hex');
  if (existsSync(FINGERPRINT_FILE) && readFileSync(FINGERPRINT_FILE, 'utf8') === fingerprint) {
    return;
  }
  // By default Metro leaves one core idle.
  const workerCount = String(availableParallelism());
  await runWebExport(WEB_OUTPUT_DIRECTORY, ['--no-minify', '--max-workers', workerCount]);
  writeFileSync(FINGERPRINT_FILE, fingerprint);
}
