import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt, type Feature as TileFeature } from '@maplibre/vt-pbf';
import type { Feature, Position } from 'geojson';
import type { TileId } from '../tileGrid';
import type { MapFeature } from './features';
import { repairRings } from './polygonRepair';

/** How far geometry extends past a tile's edge, in tile widths. */
export const TILE_BUFFER = 1 / 128;
const SIMPLIFICATION_TOLERANCE = 1.5;

/** Joins lines where one ends at the start of another, so that line labels have room. */
function joinAdjacentLines(lines: Position[][]): Position[][] {
  const linesByStart = new Map(lines.map(line => [String(line[0]), line]));
  const endKeys = new Set(lines.map(line => String(line.at(-1))));
  const chainStarts = lines.filter(line => !endKeys.has(String(line[0])));
  const remainingLines = new Set([...chainStarts, ...lines]);
  const chains: Position[][] = [];
  for (const firstLine of remainingLines) {
    const chain = firstLine.slice(0, 1);
    let line: Position[] | undefined = firstLine;
    while (line && remainingLines.delete(line)) {
      chain.push(...line.slice(1));
      line = linesByStart.get(String(chain.at(-1)));
    }
    chains.push(chain);
  }
  return chains;
}

/** Converts to GeoJSON, merging lines with equal properties to remove per-feature overhead. */
function createGeoJsonFeatures(features: MapFeature[]): Feature[] {
  const geoJsonFeatures: Feature[] = [];
  const linesByProperties = new Map<string, Position[][]>();
  for (const { geometry, properties } of features) {
    // Serialising also drops undefined values, which a tile cannot encode.
    const propertiesJson = JSON.stringify(properties);
    if (geometry.type === 'LineString') {
      const lines = linesByProperties.get(propertiesJson) ?? [];
      lines.push(geometry.coordinates);
      linesByProperties.set(propertiesJson, lines);
    } else {
      geoJsonFeatures.push({ type: 'Feature', geometry, properties: JSON.parse(propertiesJson) });
    }
  }
  for (const [propertiesJson, lines] of linesByProperties) {
    geoJsonFeatures.push({
      type: 'Feature',
      geometry: { type: 'MultiLineString', coordinates: joinAdjacentLines(lines) },
      properties: JSON.parse(propertiesJson),
    });
  }
  return geoJsonFeatures;
}

function projectFeatures(features: MapFeature[], tileId: TileId, extent: number): TileFeature[] {
  const buffer = extent * TILE_BUFFER;
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: createGeoJsonFeatures(features) },
    // geojson-vt does not simplify at maxZoom.
    {
      maxZoom: tileId[0] + 1,
      indexMaxZoom: 0,
      extent,
      buffer,
      tolerance: SIMPLIFICATION_TOLERANCE,
    },
  );
  const limit = extent + buffer;
  return (index.getTile(...tileId)?.features ?? [])
    .map(feature =>
      feature.type === 3
        ? { ...feature, geometry: repairRings(feature.geometry, [-buffer, -buffer, limit, limit]) }
        : feature,
    )
    .filter(feature => feature.geometry.length > 0);
}

/** Encodes an uncompressed vector tile on a grid of `extent` units. */
export function encodeTile(features: MapFeature[], tileId: TileId, extent: number): Uint8Array {
  const visibleFeatures = features.filter(({ minZoom = 0 }) => minZoom <= tileId[0]);
  const layers = [...new Set(visibleFeatures.map(({ layer }) => layer))].map(layerName => {
    const layerFeatures = visibleFeatures.filter(({ layer }) => layer === layerName);
    return [layerName, { features: projectFeatures(layerFeatures, tileId, extent) }] as const;
  });
  return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent });
}
