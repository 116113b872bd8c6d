import { readdir } from 'node:fs/promises';

/** Resolves to the sorted names of all files under `directory`. */
export async function listStoredKeys(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.flatMap(entry => (entry.isFile() ? entry.name : [])).sort();
}
