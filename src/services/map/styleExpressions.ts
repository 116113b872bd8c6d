import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { TileLayerName } from './basemap';

export type SourceName = 'overview' | 'streets';

interface LayerSource {
  id: string;
  source: SourceName;
  'source-layer': TileLayerName;
}

export function createLayerSource(
  source: SourceName,
  tileLayer: TileLayerName,
  name: string,
): LayerSource {
  return { id: `${source}-${name}`, source, 'source-layer': tileLayer };
}

export function matchKind(...kinds: string[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

export function matchGeometry(type: 'LineString' | 'Polygon'): ExpressionSpecification {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

/** Grows from `minValue` at zoom 10 to `maxValue` at zoom 16. */
export function interpolateByZoom(minValue: number, maxValue: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], 10, minValue, 16, maxValue];
}
