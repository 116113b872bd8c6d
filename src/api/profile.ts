import { endpoints } from '@carnation/contract';
import { useEndpointMutation, type ApiMutation } from './hooks';
import { refreshMe, storeMe } from './me';

export function useSubmitOnboarding(): ApiMutation<'submitOnboarding'> {
  return useEndpointMutation(endpoints.submitOnboarding, {
    onSuccess: storeMe,
    isErrorShownInline: true,
  });
}

export function useAddProfilePhoto(): ApiMutation<'addProfilePhoto'> {
  return useEndpointMutation(endpoints.addProfilePhoto, { onSuccess: refreshMe });
}

export function useReplaceProfilePhoto(): ApiMutation<'replaceProfilePhoto'> {
  return useEndpointMutation(endpoints.replaceProfilePhoto, { onSuccess: refreshMe });
}

export function useDeleteProfilePhoto(): ApiMutation<'deleteProfilePhoto'> {
  return useEndpointMutation(endpoints.deleteProfilePhoto, { onSuccess: refreshMe });
}

export function useReorderProfilePhotos(): ApiMutation<'reorderProfilePhotos'> {
  return useEndpointMutation(endpoints.reorderProfilePhotos, { onSuccess: storeMe });
}
