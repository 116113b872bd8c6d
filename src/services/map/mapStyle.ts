import type {
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {
  getCityBounds,
  getStreetArchiveName,
  GLYPHS_ARCHIVE_NAME,
  MIN_MAP_ZOOM,
  OVERVIEW_ARCHIVE_NAME,
  OVERVIEW_TILE_ZOOM,
} from './basemap';
import { findStreetTileSet } from './coverage';
import { createGroundLayers, createRoadLayers } from './geometryLayers';
import { createSettlementLabelLayers, createTransportLabelLayers } from './labelLayers';
import { MAP_COLORS } from './mapColors';
import type { MapCity, MapColorScheme } from './mapView';

/** Creates the MapLibre style of `city`. Every tile and glyph URL in it is under `basemapUrl`. */
export function createMapStyle(
  basemapUrl: string,
  city: MapCity,
  colorScheme: MapColorScheme,
): StyleSpecification {
  const colors = MAP_COLORS[colorScheme];
  const streets = findStreetTileSet(city);
  const createSource = (archiveName: string): VectorSourceSpecification => ({
    type: 'vector',
    tiles: [`${basemapUrl}/${archiveName}/{z}/{x}/{y}.pbf`],
  });
  return {
    version: 8,
    glyphs: `${basemapUrl}/${GLYPHS_ARCHIVE_NAME}/{fontstack}/{range}.pbf`,
    sources: {
      overview: {
        ...createSource(OVERVIEW_ARCHIVE_NAME),
        bounds: getCityBounds(city),
        minzoom: OVERVIEW_TILE_ZOOM,
        maxzoom: OVERVIEW_TILE_ZOOM,
      },
      ...(streets && {
        streets: {
          ...createSource(getStreetArchiveName(streets.cityId)),
          bounds: streets.bounds,
          minzoom: MIN_MAP_ZOOM,
          maxzoom: streets.maxZoom,
        },
      }),
    },
    layers: [
      { id: 'no-data', type: 'background', paint: { 'background-color': colors.noData } },
      ...createGroundLayers('overview', colors),
      ...(streets
        ? [
            ...createGroundLayers('streets', colors),
            ...createRoadLayers(colors),
            ...createTransportLabelLayers(colors),
            ...createSettlementLabelLayers('streets', colors),
          ]
        : []),
      ...createSettlementLabelLayers('overview', colors, streets?.bounds),
    ],
  };
}
