import type { OwnPhoto } from '@carnation/contract';

export type PhotoState = 'primary' | 'visible' | 'hidden' | 'pending' | 'rejected';

export function getPhotoState(photo: OwnPhoto, isPremium: boolean): PhotoState {
  if (photo.review !== 'approved') {
    return photo.review;
  }
  if (photo.isHidden || !(photo.isPrimary || isPremium)) {
    return 'hidden';
  }
  return photo.isPrimary ? 'primary' : 'visible';
}
