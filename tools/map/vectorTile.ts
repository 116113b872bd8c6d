import type { VectorTileFeature, VectorTileLayer } from '@mapbox/vector-tile';

export function listLayerFeatures(layer: VectorTileLayer): VectorTileFeature[] {
  return Array.from({ length: layer.length }, (_, index) => layer.feature(index));
}
