import { Directory, File, Paths } from 'expo-file-system';

interface TemporaryDirectory {
  /** Creates the directory if it is missing and returns a reference to `fileName` inside it. */
  prepareFile(fileName: string): File;
  listEntries(): (File | Directory)[];
  clear(): Promise<void>;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** A subdirectory of the cache directory, which no backup includes. */
export function createTemporaryDirectory(name: string): TemporaryDirectory {
  const directory = new Directory(Paths.cache, name);
  return {
    prepareFile(fileName) {
      directory.create({ idempotent: true });
      return new File(directory, fileName);
    },
    listEntries: () => (directory.exists ? directory.list() : []),
    clear: async () => deleteIfExists(directory),
  };
}
