import type { LocalPhoto } from './photoPicker';

/** Byte order of one pixel. `X` is a padding byte. */
export type PixelFormat =
  'RGB' | 'BGR' | 'RGBA' | 'BGRA' | 'ARGB' | 'ABGR' | 'RGBX' | 'BGRX' | 'XRGB' | 'XBGR';

/** A decoded image: rows from top to bottom, one byte per channel. */
export interface PixelImage {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  format: PixelFormat;
}

/** The platform-specific part of face detection. Screens call `countFaces` with it. */
export interface FaceModel {
  /** Decodes `photo` scaled to `width` by `height` pixels. */
  decodePixels(photo: LocalPhoto, width: number, height: number): Promise<PixelImage>;
  /** Runs BlazeFace on one input tensor and returns its output tensors. Not reentrant. */
  runModel(input: Float32Array<ArrayBuffer>): Promise<Float32Array[]>;
}
