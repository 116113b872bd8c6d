import type { Coordinates } from '../core/primitives';

export const EARTH_RADIUS_KM = 6371;
/** A position belongs to a city when it is at most this far from the centre. */
export const CITY_RADIUS_KM = 50;
const GRID_ROW_COUNT = 20_000;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Divides [-extent, extent] into `cellCount` intervals and returns the centre of the one with `value`. */
function getIntervalCenter(value: number, extent: number, cellCount: number): number {
  const cellSize = (2 * extent) / cellCount;
  const cellIndex = Math.min(cellCount - 1, Math.floor((value + extent) / cellSize));
  return Number(((cellIndex + 0.5) * cellSize - extent).toFixed(5));
}

/** Returns the centre of the fixed grid cell that contains `position`. Cells are about 1 km wide. */
export function snapToGrid(position: Coordinates): Coordinates {
  const lat = getIntervalCenter(position.lat, 90, GRID_ROW_COUNT);
  const columnCount = Math.floor(2 * GRID_ROW_COUNT * Math.cos(toRadians(lat)));
  return { lat, lng: getIntervalCenter(position.lng, 180, columnCount) };
}

/** Rounds an opt-in map position to 3 decimals, about 100 m. */
export function roundPinPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
