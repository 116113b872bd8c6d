import { endpoints, type Coordinates, type Me } from '@carnation/contract';
import { invalidateEndpoints } from './cache';
import { callEndpoint } from './client';
import { queryClient } from './queryClient';
import { getQueryKey } from './queryKeys';

const DISTANCE_ENDPOINTS = [
  endpoints.searchMembers,
  endpoints.getMember,
  endpoints.listFollowSuggestions,
];

function getRegionKey({ currentCity, deviceCity, deviceCountryCode, isProtected }: Me): string {
  return [currentCity?.id, deviceCity?.id, deviceCountryCode, isProtected].join();
}

/**
 * `me` is the response to a location report. A move within a city changes only distances. Another
 * city or country also changes the account, its defaults and its lists.
 */
export function invalidateLocationQueries(me: Me): Promise<void> {
  const cachedMe = queryClient.getQueryData<Me>(getQueryKey(endpoints.getMe));
  return cachedMe && getRegionKey(cachedMe) === getRegionKey(me)
    ? invalidateEndpoints(...DISTANCE_ENDPOINTS)
    : queryClient.invalidateQueries();
}

/** Stores the member's grid `cell` on the server. Null deletes the stored one. */
export async function reportLocation(cell: Coordinates | null): Promise<void> {
  const me = await (cell
    ? callEndpoint(endpoints.setLocation, cell)
    : callEndpoint(endpoints.clearLocation, {}));
  void invalidateLocationQueries(me);
}
