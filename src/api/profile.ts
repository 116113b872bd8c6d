import { endpoints } from '@carnation/contract';
import { ALL_ENDPOINTS } from './cache';
import { useEndpointMutation, type ApiMutation } from './hooks';
import { refreshMe, storeMe } from './me';

export function useSubmitOnboarding(): ApiMutation<'submitOnboarding'> {
  return useEndpointMutation(endpoints.submitOnboarding, {
    onSuccess: storeMe,
    isErrorShownInline: true,
  });
}

/** The name appears in most lists, and the home city selects the nearby members. */
export function useUpdateProfile(): ApiMutation<'updateMe'> {
  return useEndpointMutation(endpoints.updateMe, {
    onSuccess: storeMe,
    invalidates: ALL_ENDPOINTS,
  });
}

export function useAddProfilePhoto(): ApiMutation<'addProfilePhoto'> {
  return useEndpointMutation(endpoints.addProfilePhoto, { onSuccess: refreshMe });
}

export function useReplaceProfilePhoto(): ApiMutation<'replaceProfilePhoto'> {
  return useEndpointMutation(endpoints.replaceProfilePhoto, { onSuccess: refreshMe });
}

/** Deleting and reordering can change the primary photo, which appears in most lists. */
export function useDeleteProfilePhoto(): ApiMutation<'deleteProfilePhoto'> {
  return useEndpointMutation(endpoints.deleteProfilePhoto, {
    onSuccess: refreshMe,
    invalidates: ALL_ENDPOINTS,
  });
}

export function useReorderProfilePhotos(): ApiMutation<'reorderProfilePhotos'> {
  return useEndpointMutation(endpoints.reorderProfilePhotos, {
    onSuccess: storeMe,
    invalidates: ALL_ENDPOINTS,
  });
}
