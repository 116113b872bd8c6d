import { suppressDuplicates, type Detection } from './boxes';
import { INPUT_SIZE, type Crop } from './inputTensor';

/** The model predicts one box for each cell of a square grid of anchors. */
export const GRID_SIZE = 48;
export const ANCHOR_COUNT = GRID_SIZE * GRID_SIZE;
export const REGRESSORS_PER_ANCHOR = 16;
const MIN_CANDIDATE_CONFIDENCE = 0.2;

function findTensor(outputs: readonly Float32Array[], length: number): Float32Array {
  const tensor = outputs.find(output => output.length === length);
  if (tensor === undefined) {
    const lengths = outputs.map(output => output.length).join(', ');
    throw new RangeError(`outputs must include a tensor of length ${length}, received ${lengths}`);
  }
  return tensor;
}

/** Converts the model's `outputs` for `crop` to detections in image pixels, most confident first. */
export function decodeDetections(outputs: readonly Float32Array[], crop: Crop): Detection[] {
  const regressors = findTensor(outputs, ANCHOR_COUNT * REGRESSORS_PER_ANCHOR);
  const scale = crop.size / INPUT_SIZE;
  const getAnchorOffset = (cellIndex: number): number =>
    ((cellIndex + 0.5) / GRID_SIZE - 0.5) * crop.size;
  const detections: Detection[] = [];
  findTensor(outputs, ANCHOR_COUNT).forEach((logit, anchorIndex) => {
    const confidence = 1 / (1 + Math.exp(-logit));
    if (confidence >= MIN_CANDIDATE_CONFIDENCE) {
      const [offsetX = 0, offsetY = 0, width = 0, height = 0] = regressors.subarray(
        anchorIndex * REGRESSORS_PER_ANCHOR,
      );
      const rowIndex = Math.floor(anchorIndex / GRID_SIZE);
      detections.push({
        centerX: crop.centerX + getAnchorOffset(anchorIndex % GRID_SIZE) + offsetX * scale,
        centerY: crop.centerY + getAnchorOffset(rowIndex) + offsetY * scale,
        width: width * scale,
        height: height * scale,
        confidence,
      });
    }
  });
  return suppressDuplicates(detections);
}
