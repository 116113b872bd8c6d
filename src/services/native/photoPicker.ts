import ImageResizer from '@bam.tech/react-native-image-resizer';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  MAX_PHOTO_DIMENSION,
  PHOTO_QUALITY,
  PhotoPickerError,
  type LocalPhoto,
  type PhotoPicker,
  type PhotoPickerErrorCode,
  type PhotoSource,
} from '../photoPicker';
import { clearPhotoFiles, createPhotoFile, deleteOrphanedPhotos, getPhotoFile } from './photoFiles';
import { deleteIfExists } from './temporaryDirectory';

const ERROR_CODES: Record<ErrorCode, PhotoPickerErrorCode> = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'unreadable_photo',
};

/** `launchCamera` does not report a denial on iOS. */
async function requireCameraPermission(): Promise<void> {
  const status = await request(PERMISSIONS.IOS.CAMERA);
  if (status !== RESULTS.GRANTED) {
    throw new PhotoPickerError(
      status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission_denied',
    );
  }
}

/** Passes no size limit: the picker would decode at full size, whereas the resizer subsamples. */
async function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  if (source === 'gallery') {
    return launchImageLibrary({ mediaType: 'photo', assetRepresentationMode: 'compatible' });
  }
  // Android's camera app needs no permission.
  if (Platform.OS === 'ios') {
    await requireCameraPermission();
  }
  return launchCamera({ mediaType: 'photo', cameraType: 'front', saveToPhotos: false });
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
  const file = createPhotoFile(resizedImage.name);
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
    const file = await File.downloadFileAsync(url, createPhotoFile(`${id}.jpg`), {
      idempotent: true,
    });
    return { uri: file.uri, width, height };
  },
  // React Native's FormData takes a file descriptor where the DOM's takes a Blob.
  createFormDataPart: async photo =>
    ({ uri: getPhotoFile(photo).uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  deletePhoto: async photo => deleteIfExists(getPhotoFile(photo)),
  deleteOrphanedPhotos,
  clearTemporaryFiles: clearPhotoFiles,
};
