import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { Asset } from 'expo-asset';
import modelAsset from '@/assets/models/face_detection_full_range.tflite';
import { INPUT_SHAPE } from '@/services/face/inputTensor';
import type { FaceModel } from '@/services/faceModel';
import { memoizeAsync } from '@/services/memoizeAsync';
import { drawBitmap } from './drawBitmap';
import { fetchBlob } from './fetchBlob';

/** Filled by `copyVendorFiles.mjs`. */
const WASM_DIRECTORY_URL = '/vendor/litert/';

const loadRuntime = memoizeAsync(() => {
  // Emscripten reads its options from `Module`. By default its INFO lines go to console.error.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  return loadLiteRt(WASM_DIRECTORY_URL);
});

const loadModel = memoizeAsync(async () => {
  await loadRuntime();
  return loadAndCompile(Asset.fromModule(modelAsset).uri, { accelerator: 'wasm' });
});

export const faceModel: FaceModel = {
  async decodePixels(photo, width, height) {
    const bitmap = await createImageBitmap(await fetchBlob(photo.uri));
    const { data } = drawBitmap(bitmap, width, height).getImageData(0, 0, width, height);
    return { data, width, height, format: 'RGBA' };
  },
  async runModel(input) {
    const model = await loadModel();
    const inputTensor = new Tensor(input, INPUT_SHAPE);
    const outputTensors = await model.run(inputTensor).finally(() => inputTensor.delete());
    const outputs = outputTensors.map(tensor => new Float32Array(tensor.toTypedArray()));
    outputTensors.forEach(tensor => tensor.delete());
    return outputs;
  },
};
