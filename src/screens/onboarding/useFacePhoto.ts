import { useEffect, useState } from 'react';
import { usePhotoAttachment, type PhotoAttachment } from '@/hooks/usePhotoAttachment';
import { checkFace, type FaceCheckResult } from '@/services/face/checkFace';
import type { LocalPhoto } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesContext';

export interface FacePhoto extends PhotoAttachment {
  status: 'empty' | 'checking' | FaceCheckResult;
}

/** A photo attachment that runs the one-face check on each picked photo. */
export function useFacePhoto(): FacePhoto {
  const { faceModel } = useServices();
  const attachment = usePhotoAttachment();
  const { photo } = attachment;
  const [check, setCheck] = useState<{ photo: LocalPhoto; result: FaceCheckResult }>();

  useEffect(() => {
    let isCurrent = true;
    if (photo !== null) {
      void checkFace(faceModel, photo).then(result => isCurrent && setCheck({ photo, result }));
    }
    return () => {
      isCurrent = false;
    };
  }, [faceModel, photo]);

  if (photo === null) {
    return { ...attachment, status: 'empty' };
  }
  return { ...attachment, status: check?.photo === photo ? check.result : 'checking' };
}
