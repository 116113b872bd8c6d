import { selectLabel } from '../labels';
import type { FeatureClass, SimpleGeometry } from './features';

/** OpenStreetMap tags. */
export type Tags = Record<string, string | undefined>;

const ROAD_CLASSES = [
  { pattern: /^motorway$/, kind: 'highway', minZoom: 9 },
  { pattern: /^(trunk|primary)$/, kind: 'major_road', minZoom: 9 },
  { pattern: /^secondary$/, kind: 'major_road', minZoom: 10 },
  { pattern: /^tertiary$/, kind: 'major_road', minZoom: 11 },
  {
    pattern: /(link|street|street_limited|residential|unclassified)$/,
    kind: 'minor_road',
    minZoom: 12,
  },
  { pattern: /^pedestrian$/, kind: 'minor_road', minZoom: 13 },
];

function classifyPoint(tags: Tags, name: string | undefined): FeatureClass | undefined {
  const { place = '', railway } = tags;
  if (!name) {
    return undefined;
  }
  if (/^(city|town|village)$/.test(place)) {
    const population = Number(tags.population) || undefined;
    return { layer: 'places', properties: { kind: 'locality', name, population } };
  }
  if (/^(suburb|quarter|neighbourhood)$/.test(place)) {
    return { layer: 'places', minZoom: 11, properties: { kind: 'neighbourhood', name } };
  }
  return railway === 'station'
    ? { layer: 'pois', minZoom: 12, properties: { kind: 'station', name } }
    : undefined;
}

function classifyLine(tags: Tags, name: string | undefined): FeatureClass | undefined {
  const { highway = '', waterway = '' } = tags;
  const road = ROAD_CLASSES.find(({ pattern }) => pattern.test(highway));
  if (road) {
    return { layer: 'roads', minZoom: road.minZoom, properties: { kind: road.kind, name } };
  }
  if (tags.railway === 'rail' && !tags.service) {
    return { layer: 'roads', minZoom: 11, properties: { kind: 'rail' } };
  }
  return /^(river|canal)$/.test(waterway) && !tags.tunnel
    ? { layer: 'water', minZoom: 11, properties: { kind: waterway } }
    : undefined;
}

function classifyPolygon(tags: Tags): FeatureClass | undefined {
  const { natural, waterway, leisure, landuse = '' } = tags;
  if (natural === 'water' || waterway === 'riverbank') {
    return { layer: 'water', properties: { kind: 'water' } };
  }
  return leisure === 'park' || natural === 'wood' || /^(park|wood|forest|cemetery)$/.test(landuse)
    ? { layer: 'landuse', minZoom: 10, properties: { kind: 'park' } }
    : undefined;
}

const CLASSIFIERS = { Point: classifyPoint, LineString: classifyLine, Polygon: classifyPolygon };

/** Returns the layer and properties for `tags`, or undefined if the style does not draw them. */
export function classifyTags(
  geometryType: SimpleGeometry['type'],
  tags: Tags,
): FeatureClass | undefined {
  return CLASSIFIERS[geometryType](tags, selectLabel(tags.name, tags['name:en']));
}

/**
 * Converts the attributes of an OSM QA or Mapbox Streets v7 layer to OpenStreetMap tags. Terrain
 * and land cover layers are not OpenStreetMap data and give no tags.
 */
export function convertToTags(layerName: string, attributes: Tags): Tags {
  const names = { name: attributes.name, 'name:en': attributes.name_en };
  switch (layerName) {
    case 'osm':
      return attributes;
    case 'road':
      return attributes.class === 'major_rail'
        ? { railway: 'rail' }
        : { highway: attributes.class };
    case 'road_label':
      return { highway: attributes.class, ...names };
    case 'water':
      return { natural: 'water' };
    case 'waterway':
      return { waterway: attributes.class };
    case 'landuse':
      return { landuse: attributes.class };
    case 'place_label':
      return { place: attributes.type, ...names };
    case 'rail_station_label':
      return { railway: 'station', ...names };
    default:
      return {};
  }
}
