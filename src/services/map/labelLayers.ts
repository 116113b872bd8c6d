import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { createBoundsPolygon, MAP_FONTS, type MapBounds } from './basemap';
import type { MapColors } from './mapColors';
import {
  createLayerSource,
  interpolateByZoom,
  matchKind,
  type SourceName,
} from './styleExpressions';

const POPULATION: ExpressionSpecification = ['coalesce', ['get', 'population'], 0];

function createLabelStyle(
  textColor: string,
  haloColor: string,
  layout: SymbolLayerSpecification['layout'],
): Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.regular],
      'text-max-width': 7,
      ...layout,
    },
    paint: { 'text-color': textColor, 'text-halo-color': haloColor, 'text-halo-width': 1.3 },
  };
}

/** Labels for cities, towns and neighbourhoods, except those within `excludedBounds`. */
export function createSettlementLabelLayers(
  source: SourceName,
  colors: MapColors,
  excludedBounds?: MapBounds,
): SymbolLayerSpecification[] {
  const areaFilters: ExpressionSpecification[] = excludedBounds
    ? [['!', ['within', createBoundsPolygon(excludedBounds)]]]
    : [];
  return [
    {
      ...createLayerSource(source, 'places', 'neighbourhood-labels'),
      minzoom: 10,
      filter: ['all', matchKind('macrohood', 'neighbourhood'), ...areaFilters],
      ...createLabelStyle(colors.neighbourhoodLabel, colors.labelHalo, {
        'text-size': interpolateByZoom(11.5, 15),
        'text-letter-spacing': 0.02,
        'text-padding': 12,
        'symbol-sort-key': ['-', 0, POPULATION],
      }),
    },
    {
      ...createLayerSource(source, 'places', 'locality-labels'),
      filter: ['all', matchKind('locality'), ...areaFilters],
      ...createLabelStyle(colors.localityLabel, colors.labelHalo, {
        'text-font': [MAP_FONTS.semiBold],
        'text-size': ['step', POPULATION, 12, 100_000, 14, 750_000, 19],
        'text-padding': 10,
        'symbol-sort-key': ['-', 0, POPULATION],
      }),
    },
  ];
}

export function createTransportLabelLayers(colors: MapColors): SymbolLayerSpecification[] {
  return [
    {
      ...createLayerSource('streets', 'roads', 'road-labels'),
      minzoom: 13,
      filter: matchKind('highway', 'major_road', 'minor_road'),
      ...createLabelStyle(colors.roadLabel, colors.labelHalo, {
        'symbol-placement': 'line',
        'symbol-sort-key': ['match', ['get', 'kind'], 'minor_road', 1, 0],
        'text-size': interpolateByZoom(10, 13),
        'text-padding': 8,
      }),
    },
    {
      ...createLayerSource('streets', 'pois', 'station-labels'),
      minzoom: 14,
      ...createLabelStyle(colors.stationLabel, colors.labelHalo, {
        'text-size': 12,
        'text-padding': 8,
      }),
    },
  ];
}
