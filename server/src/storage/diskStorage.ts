import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './fileStorage';

/** Spreads files over subdirectories of `directory` by the first two characters of their key. */
export function createDiskStorage(directory: string): FileStorage {
  const getFilePath = (key: string): string => path.join(directory, key.slice(0, 2), key);
  return {
    async write(key, data) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.partial`;
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      try {
        await writeFile(temporaryPath, data, { mode: 0o600, flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async read(key) {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },
    remove: key => rm(getFilePath(key), { force: true }),
  };
}
