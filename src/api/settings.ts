import { endpoints } from '@carnation/contract';
import { useEndpointMutation, type ApiMutation } from './hooks';
import { storeMe } from './me';

/** Runs in the background, so a failure shows no notice. */
export function useSaveLanguage(): ApiMutation<'updateMe'> {
  return useEndpointMutation(endpoints.updateMe, { onSuccess: storeMe, isErrorShownInline: true });
}
