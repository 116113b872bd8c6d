import { getDistanceKm } from '@carnation/contract';
import type { Coordinates, NearbyMember } from '@carnation/contract';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { memberSummaryColumns, toMemberSummary } from '../../access/memberSummary';
import type { MemberViewer } from '../../access/viewer';
import type { RequestContext } from '../../core/context';
import { members } from '../../db/schema';
import { getCity } from '../cities/directory';

export const nearbyMemberColumns = {
  ...memberSummaryColumns,
  lat: members.searchLat,
  lng: members.searchLng,
  hasDistance: members.hasDistance,
  currentCityId: members.currentCityId,
  homeCityId: members.homeCityId,
};

export type NearbyMemberRow = SelectResultFields<typeof nearbyMemberColumns>;

/** Returns the centre of the chosen city, else the grid cell, else the centre of the current city. */
export function getSearchOrigin(viewer: MemberViewer): Coordinates {
  return viewer.cell && !viewer.cityOverrideId ? viewer.cell : getCity(viewer.currentCityId);
}

export function toNearbyMember(
  context: RequestContext,
  row: NearbyMemberRow,
  origin: Coordinates,
): NearbyMember {
  // In Node 20, adding properties after a spread takes several microseconds per row.
  return Object.assign(toMemberSummary(context, row), {
    distanceKm: row.hasDistance ? Math.round(getDistanceKm(origin, row)) : null,
    cityId: row.currentCityId,
    cityName: getCity(row.currentCityId).name,
    isVisiting: row.currentCityId !== row.homeCityId,
  });
}
