import { CITY_RADIUS_KM, getDistanceKm, roundPinPosition } from '@carnation/contract';
import type { City, Coordinates } from '@carnation/contract';
import type { ServerContext } from '../../core/context';
import { InvalidFieldError } from '../../core/errors';
import { getNearestCity, requireKnownCity } from './directory';
import { isCityHighRisk } from './repository';

/**
 * Returns the city `cityId`, by default the one nearest to `position`. The city decides the time
 * zone and who sees the position, so it must be near and must not avoid the high-risk rules.
 */
export async function resolvePositionCity(
  context: ServerContext,
  position: Coordinates,
  cityId: string | null | undefined,
): Promise<City> {
  const nearestCity = getNearestCity(position);
  if (!cityId || cityId === nearestCity.id) {
    return nearestCity;
  }
  const city = requireKnownCity('cityId', cityId);
  if (getDistanceKm(position, city) > CITY_RADIUS_KM) {
    throw new InvalidFieldError(
      'cityId',
      `must be the city nearest to lat and lng, or within ${CITY_RADIUS_KM} km of them`,
      'venue_outside_city',
    );
  }
  if ((await isCityHighRisk(context, nearestCity.id)) && !(await isCityHighRisk(context, cityId))) {
    throw new InvalidFieldError(
      'cityId',
      'must be in a high-risk country when the city nearest to lat and lng is',
      'venue_outside_city',
    );
  }
  return city;
}

/** Rounds the optional position of a post or group. `lat` and `lng` must be given together. */
export function parsePinPosition({
  lat = null,
  lng = null,
}: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  if (lat === null && lng === null) {
    return null;
  }
  if (lat === null || lng === null) {
    throw new InvalidFieldError(
      lat === null ? 'lat' : 'lng',
      'must be given with the other coordinate',
    );
  }
  return roundPinPosition({ lat, lng });
}
