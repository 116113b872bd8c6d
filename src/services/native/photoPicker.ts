import ImageResizer from '@bam.tech/react-native-image-resizer';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {
  MAX_PHOTO_DIMENSION,
  PHOTO_QUALITY,
  PhotoPickerError,
  type LocalPhoto,
  type PhotoPicker,
  type PhotoPickerErrorCode,
  type PhotoSource,
} from '../photoPicker';
import { createTemporaryDirectory, deleteIfExists } from './temporaryDirectory';

const ERROR_CODES: Record<ErrorCode, PhotoPickerErrorCode> = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'unreadable_photo',
};

const photoDirectory = createTemporaryDirectory('pickedPhotos');

/** Passes no size limit: the picker would decode at full size, whereas the resizer subsamples. */
function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  return source === 'camera'
    ? launchCamera({ mediaType: 'photo', cameraType: 'front', saveToPhotos: false })
    : launchImageLibrary({ mediaType: 'photo', assetRepresentationMode: 'compatible' });
}

/** The resizer decodes HEIC, applies the EXIF orientation and writes no metadata. */
async function convertToJpeg(uri: string): Promise<LocalPhoto> {
  const resizedImage = await ImageResizer.createResizedImage(
    uri,
    MAX_PHOTO_DIMENSION,
    MAX_PHOTO_DIMENSION,
    'JPEG',
    PHOTO_QUALITY * 100,
    0, // rotation
    null, // outputPath
    false, // keepMeta
    { mode: 'contain', onlyScaleDown: true },
  );
  const file = photoDirectory.prepareFile(resizedImage.name);
  await new File(resizedImage.uri).move(file);
  return { uri: file.uri, width: resizedImage.width, height: resizedImage.height };
}

/**
 * The picker's copy still holds the original's GPS tags. On Android a file manager can return the
 * original itself, outside the cache directory, and that file must stay.
 */
function deletePickerCopy(uri: string): void {
  if (Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri)) {
    deleteIfExists(new File(uri));
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const { assets, errorCode, errorMessage } = await launchPicker(source);
    if (errorCode !== undefined) {
      throw new PhotoPickerError(ERROR_CODES[errorCode], { cause: errorMessage });
    }
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      return null;
    }
    try {
      return await convertToJpeg(uri);
    } catch (cause) {
      throw new PhotoPickerError('unreadable_photo', { cause });
    } finally {
      deletePickerCopy(uri);
    }
  },
  async downloadPhoto({ id, url, width, height }) {
    const file = await File.downloadFileAsync(url, photoDirectory.prepareFile(`${id}.jpg`), {
      idempotent: true,
    });
    return { uri: file.uri, width, height };
  },
  // React Native's FormData takes a file descriptor where the DOM's takes a Blob.
  createFormDataPart: async ({ uri }) =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  clearTemporaryFiles: photoDirectory.clear,
};
