import { Paths, type File } from 'expo-file-system';
import type { LocalPhoto } from '../photoPicker';
import { createTemporaryDirectory, deleteIfExists } from './temporaryDirectory';

const IMAGE_EXTENSION_PATTERN = /\.(avif|bmp|dng|gif|hei[cf]|jpe?g|png|webp)$/i;

const photoDirectory = createTemporaryDirectory('pickedPhotos');
/** The files created by this process, which a mounted form may still use. */
const createdFileNames = new Set<string>();

export function createPhotoFile(fileName: string): File {
  createdFileNames.add(fileName);
  return photoDirectory.prepareFile(fileName);
}

/** Uses only the base name of `uri`, because an iOS update changes the path of the app's container. */
export function getPhotoFile({ uri }: LocalPhoto): File {
  return photoDirectory.prepareFile(Paths.basename(uri));
}

/** The picker and the resizer leave a file in the cache root if the process ends during a pick. */
function deleteIntermediateFiles(): void {
  Paths.cache
    .list()
    .filter(({ name }) => IMAGE_EXTENSION_PATTERN.test(name))
    .forEach(deleteIfExists);
}

export async function deleteOrphanedPhotos(retainedPhotos: LocalPhoto[]): Promise<void> {
  const retainedNames = retainedPhotos.map(photo => getPhotoFile(photo).name);
  photoDirectory
    .listEntries()
    .filter(({ name }) => !createdFileNames.has(name) && !retainedNames.includes(name))
    .forEach(deleteIfExists);
  deleteIntermediateFiles();
}

export async function clearPhotoFiles(): Promise<void> {
  await photoDirectory.clear();
  deleteIntermediateFiles();
}
