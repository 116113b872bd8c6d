import ImageResizer from '@bam.tech/react-native-image-resizer';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());
afterEach(() => photoPicker.clearTemporaryFiles());

const hasFile = ({ uri }) => new File(uri).exists;

function createCacheFile(relativePath) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  return { uri: file.uri, name: file.name, width: 4, height: 3 };
}

async function pickGalleryPhoto() {
  const pickerCopy = createCacheFile('copy.heic');
  launchImageLibrary.mockResolvedValue({ assets: [pickerCopy] });
  ImageResizer.createResizedImage.mockResolvedValue(createCacheFile('resized.JPEG'));
  return { pickerCopy, photo: await photoPicker.pickPhoto('gallery') };
}

test.each([
  [RESULTS.BLOCKED, 'permission_denied'],
  [RESULTS.UNAVAILABLE, 'camera_unavailable'],
])('camera permission "%s" rejects with code "%s" on iOS only', async (status, expectedCode) => {
  request.mockResolvedValue(status);
  const isIos = Platform.OS === 'ios';
  const result = await photoPicker.pickPhoto('camera').catch(error => error.code);
  expect(result).toBe(isIos ? expectedCode : null);
  expect(launchCamera).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('resolves to null when a permitted camera is cancelled', async () => {
  request.mockResolvedValue(RESULTS.GRANTED);
  expect(await photoPicker.pickPhoto('camera')).toBeNull();
  expect(launchCamera).toHaveBeenCalledTimes(1);
});

test('keeps only the converted file of a pick, until deletePhoto', async () => {
  const { pickerCopy, photo } = await pickGalleryPhoto();
  expect([pickerCopy, photo].filter(hasFile)).toEqual([photo]);
  await photoPicker.deletePhoto(photo);
  expect(hasFile(photo)).toBe(false);
});

test('deleteOrphanedPhotos keeps retained photos, photos of this launch and other files', async () => {
  const { photo } = await pickGalleryPhoto();
  const queuedPhoto = createCacheFile('pickedPhotos/queued.jpg');
  const expectedFiles = [photo, queuedPhoto, createCacheFile('model.tflite')];
  const orphanedFiles = ['pickedPhotos/posted.jpg', 'interrupted.jpg'].map(createCacheFile);
  await photoPicker.deleteOrphanedPhotos([queuedPhoto]);
  expect([...expectedFiles, ...orphanedFiles].filter(hasFile)).toEqual(expectedFiles);
});

test('clearTemporaryFiles also deletes the file of an interrupted pick', async () => {
  const files = [(await pickGalleryPhoto()).photo, createCacheFile('interrupted.jpg')];
  await photoPicker.clearTemporaryFiles();
  expect(files.filter(hasFile)).toEqual([]);
});

test("retains and uploads a queued photo after an update has moved the app's container", async () => {
  const photo = createCacheFile('pickedPhotos/queued.jpg');
  const storedPhoto = { ...photo, uri: 'file:///previous/Caches/pickedPhotos/queued.jpg' };
  await photoPicker.deleteOrphanedPhotos([storedPhoto]);
  expect(hasFile(photo)).toBe(true);
  expect(await photoPicker.createFormDataPart(storedPhoto)).toMatchObject({ uri: photo.uri });
});
