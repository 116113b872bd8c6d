import { bbox } from '@turf/bbox';
import { bboxClip } from '@turf/bbox-clip';
import Flatbush from 'flatbush';
import type { Geometry, LineString, Point, Polygon } from 'geojson';
import {
  createBoundsPolygon,
  type MapBounds,
  type TileLayerName,
} from '../../../src/services/map/basemap';

export type SimpleGeometry = Point | LineString | Polygon;

export interface FeatureClass {
  layer: TileLayerName;
  /** The lowest zoom level whose tiles contain the feature; by default all do. */
  minZoom?: number;
  properties: { kind: string; name?: string; population?: number };
}

export interface MapFeature extends FeatureClass {
  geometry: SimpleGeometry;
}

const MAX_POLYGON_VERTEX_COUNT = 20_000;
/** Halves of a polygon overlap by this many degrees, so that no seam shows between them. */
const BISECTION_OVERLAP = 0.002;

export function getGeometryBounds(geometry: Geometry): MapBounds {
  return bbox(geometry, { recompute: true }) as MapBounds;
}

export function clipGeometry(geometry: SimpleGeometry, bounds: MapBounds): SimpleGeometry[] {
  return splitGeometry(geometry.type === 'Point' ? geometry : bboxClip(geometry, bounds).geometry);
}

/** Bisects `polygon` until its parts are quick to clip; the ocean has over a million vertices. */
function subdividePolygon(polygon: Polygon): SimpleGeometry[] {
  const vertexCount = polygon.coordinates.reduce((count, ring) => count + ring.length, 0);
  if (vertexCount <= MAX_POLYGON_VERTEX_COUNT) {
    return vertexCount > 0 ? [polygon] : [];
  }
  const [west, south, east, north] = getGeometryBounds(polygon);
  const clip = (...bounds: MapBounds): SimpleGeometry[] => clipGeometry(polygon, bounds);
  const lng = (west + east) / 2;
  const lat = (south + north) / 2;
  return east - west > north - south
    ? [...clip(west, south, lng + BISECTION_OVERLAP, north), ...clip(lng, south, east, north)]
    : [...clip(west, south, east, lat + BISECTION_OVERLAP), ...clip(west, lat, east, north)];
}

/** Splits a multi-part geometry into its non-empty parts. */
export function splitGeometry(geometry: Geometry): SimpleGeometry[] {
  switch (geometry.type) {
    case 'GeometryCollection':
      return geometry.geometries.flatMap(splitGeometry);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(coordinates =>
        subdividePolygon({ type: 'Polygon', coordinates }),
      );
    case 'MultiLineString':
      return geometry.coordinates.map(coordinates => ({ type: 'LineString', coordinates }));
    case 'MultiPoint':
      return geometry.coordinates.map(coordinates => ({ type: 'Point', coordinates }));
    case 'Polygon':
      return subdividePolygon(geometry);
    default:
      return [geometry];
  }
}

export function createFeatures(featureClass: FeatureClass, geometry: Geometry): MapFeature[] {
  return splitGeometry(geometry).map(part => ({ ...featureClass, geometry: part }));
}

/** Creates the land polygon that marks `bounds` as covered by data; water is drawn over it. */
export function createEarthFeature(bounds: MapBounds): MapFeature {
  return { layer: 'earth', properties: { kind: 'earth' }, geometry: createBoundsPolygon(bounds) };
}

/** Indexes `features` and returns a function that clips them to given bounds, in their order. */
export function createFeatureClipper(features: MapFeature[]): (bounds: MapBounds) => MapFeature[] {
  const index = new Flatbush(features.length);
  for (const { geometry } of features) {
    index.add(...getGeometryBounds(geometry));
  }
  index.finish();
  return bounds =>
    index
      .search(...bounds)
      .sort((first, second) => first - second)
      .flatMap(featureIndex => features[featureIndex] ?? [])
      .flatMap(feature =>
        clipGeometry(feature.geometry, bounds).map(geometry => ({ ...feature, geometry })),
      );
}
