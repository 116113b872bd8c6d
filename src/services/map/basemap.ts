// The layout of the bundled basemap, shared by the style and by the generators in tools/map.
import { CITY_RADIUS_KM, EARTH_RADIUS_KM, type Coordinates } from '@carnation/contract';
import type { Polygon } from 'geojson';

export type MapBounds = [west: number, south: number, east: number, north: number];

/** The layers of the Protomaps basemap v4 schema that the tiles contain. */
export type TileLayerName = 'earth' | 'landuse' | 'water' | 'roads' | 'places' | 'pois';

export interface StreetTileSet {
  cityId: string;
  bounds: MapBounds;
  maxZoom: number;
}

export const BASEMAP_DIRECTORY_NAME = 'basemap';
export const GLYPHS_ARCHIVE_NAME = 'glyphs';
export const OVERVIEW_ARCHIVE_NAME = 'overview';
/** The only zoom level of the overview tiles; renderers scale them up. */
export const OVERVIEW_TILE_ZOOM = 8;
export const MIN_MAP_ZOOM = 9;
export const MAP_FONTS = { regular: 'Outfit-Regular', semiBold: 'Outfit-SemiBold' } as const;

/** Keeps a pin at the limit of the city radius away from the edge of the map. */
const BOUNDS_MARGIN_KM = 5;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export function getStreetArchiveName(cityId: string): string {
  return `streets-${cityId}`;
}

/** Returns the area that the overview tiles cover around `center`, cut at the antimeridian. */
export function getCityBounds(center: Coordinates): MapBounds {
  const latitudeDelta = (CITY_RADIUS_KM + BOUNDS_MARGIN_KM) / KM_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((center.lat * Math.PI) / 180);
  return [
    Math.max(-180, center.lng - longitudeDelta),
    center.lat - latitudeDelta,
    Math.min(180, center.lng + longitudeDelta),
    center.lat + latitudeDelta,
  ];
}

export function isWithinBounds({ lat, lng }: Coordinates, bounds: MapBounds): boolean {
  const [west, south, east, north] = bounds;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function createBoundsPolygon([west, south, east, north]: MapBounds): Polygon {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}
