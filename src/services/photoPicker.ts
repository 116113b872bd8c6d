import type { Photo } from '@carnation/contract';

/** Upper bound, in pixels, on the width and the height of a picked photo. */
export const MAX_PHOTO_DIMENSION = 1600;

/** JPEG quality of a picked photo, from 0 to 1. */
export const PHOTO_QUALITY = 0.85;

export type PhotoSource = 'gallery' | 'camera';

/** An upright JPEG in temporary storage, without metadata. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickerErrorCode = 'permission_denied' | 'camera_unavailable' | 'unreadable_photo';

export class PhotoPickerError extends Error {
  readonly code: PhotoPickerErrorCode;

  constructor(code: PhotoPickerErrorCode, options?: ErrorOptions) {
    super(`pickPhoto failed with code ${code}`, options);
    this.name = 'PhotoPickerError';
    this.code = code;
  }
}

export interface PhotoPicker {
  /** Resolves to null when the member cancels. Rejects with a `PhotoPickerError`. */
  pickPhoto(source: PhotoSource): Promise<LocalPhoto | null>;
  /** Copies an uploaded photo to temporary storage, where the face check can read it. */
  downloadPhoto(photo: Photo): Promise<LocalPhoto>;
  /** Returns the value to pass to `FormData.append` in order to upload `photo`. */
  createFormDataPart(photo: LocalPhoto): Promise<Blob>;
  deletePhoto(photo: LocalPhoto): Promise<void>;
  /** Deletes the files that earlier launches created, except those of `retainedPhotos`. */
  deleteOrphanedPhotos(retainedPhotos: LocalPhoto[]): Promise<void>;
  /** Deletes the file of every `LocalPhoto`, including those that are not uploaded yet. */
  clearTemporaryFiles(): Promise<void>;
}
