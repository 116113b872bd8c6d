import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { throwStorageError } from '../core/availability';
import type { FileStorage } from './fileStorage';

const TEMPORARY_SUFFIX = '.partial';

async function writeFileAtomically(filePath: string, data: Buffer): Promise<void> {
  const temporaryPath = filePath + TEMPORARY_SUFFIX;
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
  try {
    await writeFile(temporaryPath, data, { mode: 0o600, flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Also removes the temporary file that a killed process leaves. */
async function removeFile(filePath: string): Promise<void> {
  await rm(filePath, { force: true });
  await rm(filePath + TEMPORARY_SUFFIX, { force: true });
}

/** Spreads files over subdirectories of `directory` by the first two characters of their key. */
export function createDiskStorage(directory: string): FileStorage {
  const getFilePath = (key: string): string => path.join(directory, key.slice(0, 2), key);
  return {
    write: (key, data) => writeFileAtomically(getFilePath(key), data).catch(throwStorageError),
    read: key =>
      readFile(getFilePath(key)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : throwStorageError(error),
      ),
    remove: key => removeFile(getFilePath(key)).catch(throwStorageError),
  };
}
