import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapColors } from './mapColors';
import {
  createLayerSource,
  interpolateByZoom,
  matchGeometry,
  matchKind,
  type SourceName,
} from './styleExpressions';

/** In drawing order. Widths are in points; `casingWidth` is added to `minWidth` for the outline. */
const ROAD_STYLES = [
  { kind: 'minor_road', colorName: 'minorRoad', minWidth: 0.1, maxWidth: 7, casingWidth: 0 },
  { kind: 'major_road', colorName: 'majorRoad', minWidth: 0.9, maxWidth: 12, casingWidth: 0.9 },
  { kind: 'highway', colorName: 'highway', minWidth: 1.4, maxWidth: 12, casingWidth: 0.9 },
] as const;
const MAX_CASING_WIDTH = 2;

/** Land, land use and water. The opaque land of the street tiles hides the coarser overview. */
export function createGroundLayers(source: SourceName, colors: MapColors): LayerSpecification[] {
  const isOverview = source === 'overview';
  return [
    {
      ...createLayerSource(source, 'earth', 'land'),
      type: 'fill',
      paint: {
        'fill-color': isOverview ? colors.countryside : colors.land,
        'fill-antialias': false,
      },
    },
    {
      ...createLayerSource(source, 'landuse', isOverview ? 'urban-areas' : 'parks'),
      type: 'fill',
      paint: { 'fill-color': isOverview ? colors.land : colors.park },
    },
    {
      ...createLayerSource(source, 'water', 'waterways'),
      type: 'line',
      filter: matchGeometry('LineString'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.water,
        'line-width': interpolateByZoom(isOverview ? 2.5 : 0.5, 5),
      },
    },
    {
      ...createLayerSource(source, 'water', 'water'),
      type: 'fill',
      filter: matchGeometry('Polygon'),
      paint: { 'fill-color': colors.water },
    },
  ];
}

export function createRoadLayers(colors: MapColors): LayerSpecification[] {
  const roadLayers = ROAD_STYLES.flatMap(({ kind, colorName, minWidth, maxWidth, casingWidth }) =>
    [
      {
        name: `${kind}-casing`,
        color: colors[`${colorName}Casing`],
        width: interpolateByZoom(minWidth + casingWidth, maxWidth + MAX_CASING_WIDTH),
      },
      { name: kind, color: colors[colorName], width: interpolateByZoom(minWidth, maxWidth) },
    ].map(({ name, color, width }): LayerSpecification => ({
      ...createLayerSource('streets', 'roads', name),
      type: 'line',
      filter: matchKind(kind),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': width },
    })),
  );
  return [
    {
      ...createLayerSource('streets', 'roads', 'rail'),
      type: 'line',
      filter: matchKind('rail'),
      paint: {
        'line-color': colors.rail,
        'line-width': interpolateByZoom(0.5, 1.5),
        'line-dasharray': [4, 2],
      },
    },
    ...roadLayers,
  ];
}
