import { endpoints, type Output, type PresenceChange } from '@carnation/contract';
import { setEndpointData } from './cache';
import { useEndpointMutation, useEndpointQuery, type ApiMutation, type ApiQuery } from './hooks';
import { storeMe } from './me';
import { queryClient } from './queryClient';
import { getQueryKey } from './queryKeys';

const PIN_REFETCH_INTERVAL_MS = 120_000;
const PRESENCE_ENDPOINTS = [endpoints.getPresence, endpoints.listPins];

export function usePinsQuery(cityId: string, enabled: boolean): ApiQuery<'listPins'> {
  return useEndpointQuery(
    endpoints.listPins,
    { id: cityId },
    { enabled, refetchInterval: PIN_REFETCH_INTERVAL_MS },
  );
}

export function storePresenceChange(cityId: string, { userId, pin }: PresenceChange): void {
  const input = { id: cityId };
  const state = queryClient.getQueryState<Output<'listPins'>>(
    getQueryKey(endpoints.listPins, input),
  );
  if (state?.data) {
    const otherPins = state.data.items.filter(item => item.id !== userId);
    // Storing resets dataUpdatedAt, so serverTime advances by the same amount.
    const serverTime = new Date(
      Date.parse(state.data.serverTime) + Date.now() - state.dataUpdatedAt,
    ).toISOString();
    setEndpointData(endpoints.listPins, input, {
      items: pin ? [pin, ...otherPins] : otherPins,
      serverTime,
    });
  }
}

export function usePresenceQuery(enabled: boolean): ApiQuery<'getPresence'> {
  return useEndpointQuery(endpoints.getPresence, {}, { enabled });
}

export function useSetPresence(): ApiMutation<'setPresence'> {
  return useEndpointMutation(endpoints.setPresence, { invalidates: PRESENCE_ENDPOINTS });
}

export function useClearPresence(): ApiMutation<'clearPresence'> {
  return useEndpointMutation(endpoints.clearPresence, { invalidates: PRESENCE_ENDPOINTS });
}

export function useSetCityOverride(): ApiMutation<'setCityOverride'> {
  return useEndpointMutation(endpoints.setCityOverride, {
    onSuccess: storeMe,
    invalidates: [
      ...PRESENCE_ENDPOINTS,
      endpoints.searchMembers,
      endpoints.listFollowSuggestions,
      endpoints.listAds,
    ],
  });
}

/** Returns how far the server's clock is ahead of the device's. */
export function getClockOffsetMs({
  data,
  dataUpdatedAt,
}: ApiQuery<'listPins' | 'getPresence'>): number {
  return data ? Date.parse(data.serverTime) - dataUpdatedAt : 0;
}
