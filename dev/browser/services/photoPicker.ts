import {
  MAX_PHOTO_DIMENSION,
  PHOTO_QUALITY,
  PhotoPickerError,
  type LocalPhoto,
  type PhotoPicker,
  type PhotoSource,
} from '@/services/photoPicker';
import { scaleToFit } from '@/services/scaleToFit';
import { drawBitmap } from './drawBitmap';
import { fetchBlob } from './fetchBlob';
import { usePreviewControls } from './previewControls';

const objectUrls: string[] = [];

function chooseFile(source: PhotoSource): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') {
    input.capture = 'user';
  }
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

async function convertToJpeg(file: Blob): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file, { imageOrientation: 'from-image' });
  const { width, height } = scaleToFit(bitmap, MAX_PHOTO_DIMENSION);
  const { canvas } = drawBitmap(bitmap, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  const uri = URL.createObjectURL(jpeg);
  objectUrls.push(uri);
  return { uri, width, height };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const { nextPhotoUrl } = usePreviewControls.getState();
    usePreviewControls.setState({ nextPhotoUrl: null });
    try {
      const file = await (nextPhotoUrl === null ? chooseFile(source) : fetchBlob(nextPhotoUrl));
      return file === null ? null : await convertToJpeg(file);
    } catch (cause) {
      throw new PhotoPickerError('unreadable_photo', { cause });
    }
  },
  // The cache entry of an <img> request has no CORS headers.
  downloadPhoto: async photo => convertToJpeg(await fetchBlob(photo.url, { cache: 'no-store' })),
  createFormDataPart: photo => fetchBlob(photo.uri),
  // A photo is a blob in memory, which does not outlive the page.
  deletePhoto: () => Promise.resolve(),
  deleteOrphanedPhotos: () => Promise.resolve(),
  async clearTemporaryFiles() {
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
