import streetManifest from '../../../map/streets.json';
import { getCityBounds, isWithinBounds, MIN_MAP_ZOOM, type StreetTileSet } from './basemap';
import type { MapCamera, MapCity } from './mapView';

interface ZoomLevels {
  defaultZoom: number;
  maxZoom: number;
}

const STREET_TILE_SETS = streetManifest as StreetTileSet[];
const STREET_ZOOM_LEVELS: ZoomLevels = { defaultZoom: 12, maxZoom: 16 };
const OVERVIEW_ZOOM_LEVELS: ZoomLevels = { defaultZoom: 10, maxZoom: 14 };

/** Returns the street tiles of `city`, or those of a neighbour that cover its centre. */
export function findStreetTileSet(city: MapCity): StreetTileSet | undefined {
  return (
    STREET_TILE_SETS.find(({ cityId }) => cityId === city.id) ??
    STREET_TILE_SETS.find(({ bounds }) => isWithinBounds(city, bounds))
  );
}

export function getZoomLevels(city: MapCity): ZoomLevels {
  return findStreetTileSet(city) ? STREET_ZOOM_LEVELS : OVERVIEW_ZOOM_LEVELS;
}

export function getDefaultCamera(city: MapCity): MapCamera {
  return { center: { lat: city.lat, lng: city.lng }, zoom: getZoomLevels(city).defaultZoom };
}

/** Converts `camera` to MapLibre's options, within the area and zoom levels that have tiles. */
export function getCameraOptions(
  city: MapCity,
  camera: MapCamera | undefined,
): { center: [lng: number, lat: number]; zoom: number } {
  const { center, zoom } =
    camera && isWithinBounds(camera.center, getCityBounds(city)) ? camera : getDefaultCamera(city);
  return {
    center: [center.lng, center.lat],
    zoom: Math.max(MIN_MAP_ZOOM, Math.min(zoom, getZoomLevels(city).maxZoom)),
  };
}
