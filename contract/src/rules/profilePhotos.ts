import { MAX_FREE_PHOTO_COUNT, MAX_PREMIUM_PHOTO_COUNT } from '../areas/account';
import type { OwnPhoto } from '../areas/account';

/** The fields that the rules read. Every `photos` parameter is in display order. */
type PhotoState = Pick<OwnPhoto, 'id' | 'review' | 'isHidden' | 'replacesPhotoId'>;

/** One position on a profile. The photo limits count slots. */
export interface PhotoSlot<Photo extends PhotoState = OwnPhoto> {
  photo: Photo;
  /** Takes over the slot when a moderator approves it. */
  replacement: Photo | null;
}

function isPublished(photo: PhotoState): boolean {
  return photo.review === 'approved' && !photo.isHidden;
}

export function getPhotoSlots<Photo extends PhotoState>(photos: Photo[]): PhotoSlot<Photo>[] {
  return photos
    .filter(photo => photo.replacesPhotoId === null)
    .map(photo => ({
      photo,
      replacement: photos.find(({ replacesPhotoId }) => replacesPhotoId === photo.id) ?? null,
    }));
}

/** Returns the photo that other members see first, or the first photo while they see none. */
export function getPrimaryPhoto<Photo extends PhotoState>(photos: Photo[]): Photo | undefined {
  return photos.find(isPublished) ?? photos[0];
}

/** Returns the primary photo and every photo that an approval would make the primary one. */
export function getPrimaryCandidates<Photo extends PhotoState>(slots: PhotoSlot<Photo>[]): Photo[] {
  const primaryIndex = slots.findIndex(slot => isPublished(slot.photo));
  return slots
    .slice(0, primaryIndex === -1 ? 1 : primaryIndex + 1)
    .flatMap(({ photo, replacement }) => (replacement ? [photo, replacement] : [photo]))
    .filter(photo => photo.review !== 'rejected');
}

/** The only photo and the last approved photo can be replaced, but not deleted. */
export function canDeletePhoto(photos: PhotoState[], photo: PhotoState): boolean {
  const otherPhotos = photos.filter(({ id }) => id !== photo.id);
  return photo.review === 'approved'
    ? otherPhotos.some(isPublished)
    : otherPhotos.some(({ review }) => review !== 'rejected' || photo.review === 'rejected');
}

export function getMaxPhotoCount(isPremium: boolean): number {
  return isPremium ? MAX_PREMIUM_PHOTO_COUNT : MAX_FREE_PHOTO_COUNT;
}
