import { endpoints, type Ad } from '@carnation/contract';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './hooks';
import { useMe } from './me';

const AD_ENDPOINTS = [endpoints.listAds, endpoints.listManagedAds];
const NO_ADS: Ad[] = [];

/** Empty for a premium member, also while ads from before the purchase are cached. */
export function useAds(): Ad[] {
  const { isPremium } = useMe();
  const { data } = useEndpointQuery(endpoints.listAds, {}, { enabled: !isPremium });
  return data && !isPremium ? data.items : NO_ADS;
}

export function useManagedAds(): ApiPagedQuery<'listManagedAds'> {
  return useEndpointPagedQuery(endpoints.listManagedAds, {});
}

export function useCreateAd(): ApiMutation<'createAd'> {
  return useEndpointMutation(endpoints.createAd, { invalidates: AD_ENDPOINTS });
}

export function useUpdateAd(): ApiMutation<'updateAd'> {
  return useEndpointMutation(endpoints.updateAd, { invalidates: AD_ENDPOINTS });
}

export function useDeleteAd(): ApiMutation<'deleteAd'> {
  return useEndpointMutation(endpoints.deleteAd, { invalidates: AD_ENDPOINTS });
}
