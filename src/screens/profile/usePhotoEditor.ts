import {
  getPhotoSlots,
  getPrimaryCandidates,
  type OwnPhoto,
  type PhotoSlot,
} from '@carnation/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import {
  useAddProfilePhoto,
  useDeleteProfilePhoto,
  useReorderProfilePhotos,
  useReplaceProfilePhoto,
} from '@/api/profile';
import { useUploadPhoto } from '@/api/uploads';
import { confirmAction } from '@/components/confirmAction';
import { checkFace } from '@/services/face/checkFace';
import type { LocalPhoto } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesContext';
import { moveItem } from './gridLayout';

export interface PhotoEditor {
  slots: PhotoSlot[];
  isBusy: boolean;
  /** Why the one-face check refused the last change. */
  faceError: string | null;
  /** Replaces the photo of the slot at `index`, or adds a photo if there is no such slot. */
  savePhoto(index: number, photo: LocalPhoto): Promise<void>;
  movePhoto(fromIndex: number, toIndex: number): Promise<void>;
  deletePhoto(photo: OwnPhoto): Promise<void>;
}

function omitPhoto(photos: OwnPhoto[], photoId: string): OwnPhoto[] {
  return photos
    .filter(photo => photo.id !== photoId)
    .map(photo =>
      photo.replacesPhotoId === photoId ? { ...photo, replacesPhotoId: null } : photo,
    );
}

export function usePhotoEditor(): PhotoEditor {
  const { t } = useTranslation();
  const { faceModel, photoPicker } = useServices();
  const { photos } = useMe();
  const upload = useUploadPhoto();
  const addition = useAddProfilePhoto();
  const replacement = useReplaceProfilePhoto();
  const deletion = useDeleteProfilePhoto();
  const reordering = useReorderProfilePhotos();
  const [isBusy, setIsBusy] = useState(false);
  const [faceError, setFaceError] = useState<string | null>(null);
  const slots = getPhotoSlots(photos);

  async function runChange(change: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    setFaceError(null);
    // Only mutations reject here, and each displays its own error.
    await change().catch(() => undefined);
    setIsBusy(false);
  }

  async function checkPickedPhoto(index: number, photo: LocalPhoto): Promise<boolean> {
    const primaryIndex = photos.find(({ isPrimary }) => isPrimary)?.order ?? 0;
    const result = index > primaryIndex ? null : await checkFace(faceModel, photo);
    if (result === null || result === 'oneFace') {
      return true;
    }
    setFaceError(t(`profile.faceCheck.${result}`));
    return false;
  }

  /** Checks each stored photo that `nextSlots` would newly make the primary one. */
  async function checkPromotedPhotos(nextSlots: PhotoSlot[]): Promise<boolean> {
    const checkedIds = getPrimaryCandidates(slots).map(photo => photo.id);
    for (const photo of getPrimaryCandidates(nextSlots).filter(
      ({ id }) => !checkedIds.includes(id),
    )) {
      const result = await checkFace(faceModel, photoPicker.downloadPhoto(photo));
      if (result !== 'oneFace') {
        setFaceError(t(`profile.photos.notPrimary.${result}`, { position: photo.order + 1 }));
        return false;
      }
    }
    return true;
  }

  function savePhoto(index: number, photo: LocalPhoto): Promise<void> {
    const id = slots[index]?.photo.id;
    return runChange(async () => {
      if (await checkPickedPhoto(index, photo)) {
        const photoUrl = (await upload.mutateAsync(photo)).url;
        await (id ? replacement.mutateAsync({ id, photoUrl }) : addition.mutateAsync({ photoUrl }));
      }
    });
  }

  function movePhoto(fromIndex: number, toIndex: number): Promise<void> {
    const nextSlots = moveItem(slots, fromIndex, toIndex);
    return runChange(async () => {
      if (fromIndex !== toIndex && (await checkPromotedPhotos(nextSlots))) {
        await reordering.mutateAsync({ photoIds: nextSlots.map(slot => slot.photo.id) });
      }
    });
  }

  async function deletePhoto({ id }: OwnPhoto): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('profile.photos.confirmDelete.title'),
      message: t('profile.photos.confirmDelete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runChange(async () => {
        if (await checkPromotedPhotos(getPhotoSlots(omitPhoto(photos, id)))) {
          await deletion.mutateAsync({ id });
        }
      });
    }
  }

  return { slots, isBusy, faceError, savePhoto, movePhoto, deletePhoto };
}
