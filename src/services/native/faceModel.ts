import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { Images } from 'react-native-nitro-image';
import modelAsset from '@/assets/models/face_detection_full_range.tflite';
import type { FaceModel } from '../faceModel';
import { memoizeAsync } from '../memoizeAsync';

const loadModel = memoizeAsync(async () => {
  // An Android release build holds the asset as a resource, which the loader cannot open.
  // downloadAsync copies it to a file.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  if (localUri === null) {
    throw new Error('localUri of the face model asset is null after downloadAsync');
  }
  return loadTensorflowModel({ url: localUri }, []);
});

export const faceModel: FaceModel = {
  async decodePixels(photo, targetWidth, targetHeight) {
    const image = await Images.loadFromFileAsync(photo.uri);
    const resizedImage = await image.resizeAsync(targetWidth, targetHeight);
    const { buffer, width, height, pixelFormat } = await resizedImage.toRawPixelDataAsync();
    if (pixelFormat === 'unknown') {
      throw new Error(`pixelFormat is unknown for an image of ${width}x${height}`);
    }
    return { data: new Uint8Array(buffer), width, height, format: pixelFormat };
  },
  async runModel(input) {
    const model = await loadModel();
    const outputs = await model.run([input.buffer]);
    return outputs.map(buffer => new Float32Array(buffer));
  },
};
