import type { PixelImage } from '../faceModel';

/** Width and height of the model's input, in pixels. */
export const INPUT_SIZE = 192;
const CHANNEL_COUNT = 3;
export const INPUT_SHAPE = [1, INPUT_SIZE, INPUT_SIZE, CHANNEL_COUNT];

/** The square of the image that the model sees. It may extend beyond the image. */
export interface Crop {
  centerX: number;
  centerY: number;
  size: number;
}

interface FilterTap {
  sourceIndex: number;
  weight: number;
}

/**
 * Returns, for each input position along one axis, the source pixels that it covers. Their weights
 * sum to 1. A position outside the image has no taps.
 */
function createBoxFilter(center: number, cropSize: number, imageLength: number): FilterTap[][] {
  const step = cropSize / INPUT_SIZE;
  const radius = Math.max(step, 1) / 2;
  return Array.from({ length: INPUT_SIZE }, (_, inputIndex) => {
    const position = center - cropSize / 2 + (inputIndex + 0.5) * step;
    const start = Math.max(0, position - radius);
    const end = Math.min(imageLength, position + radius);
    const taps: FilterTap[] = [];
    for (let sourceIndex = Math.floor(start); sourceIndex < end; sourceIndex++) {
      const coveredLength = Math.min(sourceIndex + 1, end) - Math.max(sourceIndex, start);
      taps.push({ sourceIndex, weight: coveredLength / (end - start) });
    }
    return taps;
  });
}

/** Resamples `crop` to the model's input: RGB from -1 to 1, black outside the image. */
export function createInputTensor(image: PixelImage, crop: Crop): Float32Array<ArrayBuffer> {
  const { data, format, width, height } = image;
  const bytesPerPixel = format.length;
  const bytesPerRow = width * bytesPerPixel;
  if (data.length !== bytesPerRow * height) {
    throw new RangeError(`data length ${data.length} does not match ${width}x${height} ${format}`);
  }
  const redOffset = format.indexOf('R');
  const greenOffset = format.indexOf('G');
  const blueOffset = format.indexOf('B');
  const columnFilter = createBoxFilter(crop.centerX, crop.size, width);
  const tensor = new Float32Array(INPUT_SIZE * INPUT_SIZE * CHANNEL_COUNT);
  let tensorIndex = 0;
  for (const rowTaps of createBoxFilter(crop.centerY, crop.size, height)) {
    for (const columnTaps of columnFilter) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (const row of rowTaps) {
        for (const column of columnTaps) {
          const pixelOffset = row.sourceIndex * bytesPerRow + column.sourceIndex * bytesPerPixel;
          const weight = row.weight * column.weight;
          red += (data[pixelOffset + redOffset] ?? 0) * weight;
          green += (data[pixelOffset + greenOffset] ?? 0) * weight;
          blue += (data[pixelOffset + blueOffset] ?? 0) * weight;
        }
      }
      tensor[tensorIndex++] = red / 127.5 - 1;
      tensor[tensorIndex++] = green / 127.5 - 1;
      tensor[tensorIndex++] = blue / 127.5 - 1;
    }
  }
  return tensor;
}
