import type { FaceModel, PixelImage } from '../faceModel';
import type { LocalPhoto } from '../photoPicker';
import { scaleToFit } from '../scaleToFit';
import { createSerialQueue } from '../serialQueue';
import { isSameFace, suppressDuplicates, type Detection } from './boxes';
import { decodeDetections } from './decodeDetections';
import { createInputTensor, type Crop } from './inputTensor';

const MAX_DECODED_DIMENSION = 384;
const MAX_CANDIDATE_COUNT = 6;
/** Side of the second-pass crop, in widths of the candidate. */
const CANDIDATE_CROP_SCALE = 4;
const MIN_CONFIDENCE = 0.5;
/** Faces below either ratio belong to people in the background and are not counted. */
const MIN_WIDTH_TO_IMAGE_RATIO = 0.03;
const MIN_WIDTH_TO_LARGEST_FACE_RATIO = 0.33;

/** `FaceModel.runModel` is not reentrant, and the next run overwrites its output buffers. */
const enqueueInference = createSerialQueue();

function detectInCrop(model: FaceModel, image: PixelImage, crop: Crop): Promise<Detection[]> {
  return enqueueInference(async () =>
    decodeDetections(await model.runModel(createInputTensor(image, crop)), crop),
  );
}

/** The first pass proposes candidates in the whole image; the second confirms each in a crop. */
async function detectFaces(model: FaceModel, image: PixelImage): Promise<Detection[]> {
  const candidates = await detectInCrop(model, image, {
    centerX: image.width / 2,
    centerY: image.height / 2,
    size: Math.max(image.width, image.height),
  });
  const faces: Detection[] = [];
  for (const candidate of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const crop = { ...candidate, size: candidate.width * CANDIDATE_CROP_SCALE };
    const detections = await detectInCrop(model, image, crop);
    const face = detections.find(detection => isSameFace(detection, candidate));
    if (face !== undefined && face.confidence >= MIN_CONFIDENCE) {
      faces.push(face);
    }
  }
  return suppressDuplicates(faces);
}

/** Counts the faces in the foreground of `photo`, on the device. */
export async function countFaces(model: FaceModel, photo: LocalPhoto): Promise<number> {
  const { width, height } = scaleToFit(photo, MAX_DECODED_DIMENSION);
  const image = await model.decodePixels(photo, width, height);
  const faceWidths = (await detectFaces(model, image)).map(face => face.width);
  const minWidth = Math.max(
    MIN_WIDTH_TO_IMAGE_RATIO * Math.max(image.width, image.height),
    MIN_WIDTH_TO_LARGEST_FACE_RATIO * Math.max(0, ...faceWidths),
  );
  return faceWidths.filter(faceWidth => faceWidth >= minWidth).length;
}
