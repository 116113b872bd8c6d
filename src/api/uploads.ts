import { endpoints, type Photo } from '@carnation/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { LocalPhoto, PhotoPicker } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesContext';
import type { ApiError } from '@/utils/apiError';
import { callEndpoint } from './client';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Resolves to the upload, whose `url` is the value for `photoUrl` fields. */
export async function uploadPhoto(photoPicker: PhotoPicker, photo: LocalPhoto): Promise<Photo> {
  const data = new FormData();
  data.append('file', await photoPicker.createFormDataPart(photo));
  return callEndpoint(
    endpoints.createUpload,
    {},
    // Without this header axios sends a URL-encoded content type, which Android refuses for a form.
    { data, timeout: UPLOAD_TIMEOUT_MS, headers: { 'Content-Type': 'multipart/form-data' } },
  );
}

export function useUploadPhoto(): UseMutationResult<Photo, ApiError, LocalPhoto> {
  const { photoPicker } = useServices();
  return useMutation({ mutationFn: (photo: LocalPhoto) => uploadPhoto(photoPicker, photo) });
}
