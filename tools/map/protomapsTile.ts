import { VectorTile, type VectorTileFeature, type VectorTileLayer } from '@mapbox/vector-tile';
import {
  fromVectorTileJs,
  type VectorTileFeatureLike,
  type VectorTileLayerLike,
} from '@maplibre/vt-pbf';
import { PbfReader } from 'pbf';
import type { TileLayerName } from '../../src/services/map/basemap';
import { selectLabel } from './labels';
import { listLayerFeatures } from './vectorTile';

/** The values of `kind` that the style draws. It colours all `landuse` as parks. */
const DRAWN_KINDS: Record<TileLayerName, string[]> = {
  earth: ['earth'],
  landuse: ['park', 'forest', 'wood', 'cemetery', 'nature_reserve', 'golf_course'],
  water: ['ocean', 'water', 'lake', 'river', 'canal'],
  roads: ['highway', 'major_road', 'minor_road', 'rail'],
  places: ['locality', 'macrohood', 'neighbourhood'],
  pois: ['station'],
};

function reduceFeature(feature: VectorTileFeature): VectorTileFeatureLike {
  const { kind = '', population, name, 'name:en': englishName } = feature.properties;
  const label = selectLabel(name, englishName);
  return {
    id: undefined,
    type: feature.type,
    extent: feature.extent,
    properties: { kind, ...(label ? { name: label } : {}), ...(population ? { population } : {}) },
    loadGeometry: () => feature.loadGeometry(),
  };
}

function reduceLayer(layer: VectorTileLayer, kinds: string[]): VectorTileLayerLike {
  const features = listLayerFeatures(layer)
    .filter(({ properties }) => kinds.includes(String(properties.kind)))
    .map(reduceFeature);
  return {
    name: layer.name,
    version: 2,
    extent: layer.extent,
    length: features.length,
    feature: index => features[index] as VectorTileFeatureLike,
  };
}

/** Re-encodes a Protomaps basemap v4 tile with only the features and attributes that are drawn. */
export function reduceProtomapsTile(tileBytes: Uint8Array): Uint8Array {
  const sourceLayers = new VectorTile(new PbfReader(tileBytes)).layers;
  const layers = Object.entries(DRAWN_KINDS).flatMap(([layerName, kinds]) => {
    const layer = sourceLayers[layerName];
    return layer ? [[layerName, reduceLayer(layer, kinds)] as const] : [];
  });
  return fromVectorTileJs({ layers: Object.fromEntries(layers) });
}
