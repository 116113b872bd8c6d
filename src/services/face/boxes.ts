/** An axis-aligned rectangle in image pixels. It may extend beyond the image. */
export interface Box {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

export interface Detection extends Box {
  confidence: number;
}

/** Intersection over union above which two boxes describe the same face. */
const SAME_FACE_MIN_IOU = 0.3;

function getOverlapLength(centerDistance: number, lengthA: number, lengthB: number): number {
  const overlap = (lengthA + lengthB) / 2 - Math.abs(centerDistance);
  return Math.max(0, Math.min(overlap, lengthA, lengthB));
}

export function isSameFace(a: Box, b: Box): boolean {
  const intersection =
    getOverlapLength(a.centerX - b.centerX, a.width, b.width) *
    getOverlapLength(a.centerY - b.centerY, a.height, b.height);
  const union = a.width * a.height + b.width * b.height - intersection;
  return intersection / union > SAME_FACE_MIN_IOU;
}

/** Non-maximum suppression: returns the best detection of each face, most confident first. */
export function suppressDuplicates(detections: readonly Detection[]): Detection[] {
  const distinctDetections: Detection[] = [];
  for (const detection of [...detections].sort((a, b) => b.confidence - a.confidence)) {
    if (!distinctDetections.some(other => isSameFace(detection, other))) {
      distinctDetections.push(detection);
    }
  }
  return distinctDetections;
}
