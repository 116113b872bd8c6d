import type { FaceModel } from '../faceModel';
import type { LocalPhoto } from '../photoPicker';
import { countFaces } from './countFaces';

export type FaceCheckResult = 'oneFace' | 'noFace' | 'severalFaces' | 'failed';

/** Resolves to `failed` when `photo` rejects or the model cannot run. Only `oneFace` is a pass. */
export async function checkFace(
  model: FaceModel,
  photo: LocalPhoto | Promise<LocalPhoto>,
): Promise<FaceCheckResult> {
  try {
    const faceCount = await countFaces(model, await photo);
    if (faceCount === 0) {
      return 'noFace';
    }
    return faceCount === 1 ? 'oneFace' : 'severalFaces';
  } catch {
    return 'failed';
  }
}
