import { useState } from 'react';
import { useUploadPhoto } from '@/api/uploads';
import type { LocalPhoto } from '@/services/photoPicker';
import { usePhotoPicker, type PhotoPickerControls } from './usePhotoPicker';

export interface PhotoAttachment extends PhotoPickerControls {
  photo: LocalPhoto | null;
  isUploading: boolean;
  removePhoto(): void;
  /**
   * Resolves to the value for a `photoUrl` field, or to undefined without a photo. Uploads each
   * photo once. Rejects, after a notice, when the upload fails.
   */
  uploadPhoto(): Promise<string | undefined>;
}

/** The optional photo of a form. It stays on the device until `uploadPhoto` is called. */
export function usePhotoAttachment(): PhotoAttachment {
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const upload = useUploadPhoto();

  async function uploadPhoto(): Promise<string | undefined> {
    if (photo === null) {
      return undefined;
    }
    const isUploaded = upload.isSuccess && upload.variables === photo;
    return (isUploaded ? upload.data : await upload.mutateAsync(photo)).url;
  }

  return {
    ...usePhotoPicker(setPhoto),
    photo,
    isUploading: upload.isPending,
    removePhoto: () => setPhoto(null),
    uploadPhoto,
  };
}
