import fs from 'node:fs';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { isWithinBounds, MIN_MAP_ZOOM, type MapBounds } from '../../../src/services/map/basemap';
import { MAP_DIRECTORY, writeStreetTileSet, type ArchiveFiles } from '../archives';
import { getTileBounds, getTilePath, listTiles, type TileId } from '../tileGrid';
import { listLayerFeatures } from '../vectorTile';
import {
  createEarthFeature,
  createFeatureClipper,
  getGeometryBounds,
  splitGeometry,
  type MapFeature,
  type SimpleGeometry,
} from './features';
import { readGeoNames } from './geoNames';
import { readWater } from './overviewSources';
import { getSourcePath } from './sourceFiles';
import { classifyTags, convertToTags, type Tags } from './streetClasses';
import { encodeTile, TILE_BUFFER } from './tileEncoder';

const MAX_ZOOM = 13;
const TILE_EXTENT = 4096;
/** Shrinks an extract's bounds, in tile widths, so that they touch no adjacent tile. */
const BOUNDS_INSET = 1e-4;

/** Raw OpenStreetMap extracts (OSM QA tiles) have coastlines but no sea polygons. */
const EXTRACTS = [
  { cityId: '4887398', directoryName: 'chicago', hasSea: true },
  { cityId: '1609350', directoryName: 'bangkok', hasSea: true },
  { cityId: '3441575', directoryName: 'osm-qa-montevideo', hasSea: false },
  { cityId: '1526273', directoryName: 'osm-qa-astana', hasSea: false },
];

const settlements = readGeoNames();
const clipSeas = createFeatureClipper(
  readWater().filter(({ properties }) => properties.kind !== 'lake'),
);

function parseTileId(filePath: string): TileId {
  return path.basename(filePath, '.mvt').split('-').map(Number) as TileId;
}

/** A point in a tile's buffer duplicates a point of the adjacent tile. */
function isBufferPoint(geometry: SimpleGeometry, tileBounds: MapBounds): boolean {
  const [lng, lat] = getGeometryBounds(geometry);
  return geometry.type === 'Point' && !isWithinBounds({ lat, lng }, tileBounds);
}

function readTileFeatures(filePath: string): MapFeature[] {
  const [zoom, column, row] = parseTileId(filePath);
  const tileBounds = getTileBounds([zoom, column, row]);
  const { layers } = new VectorTile(new PbfReader(fs.readFileSync(filePath)));
  return Object.values(layers).flatMap(layer =>
    listLayerFeatures(layer).flatMap(feature => {
      const tags = convertToTags(layer.name, feature.properties as Tags);
      return splitGeometry(feature.toGeoJSON(column, row, zoom).geometry).flatMap(geometry => {
        const featureClass = classifyTags(geometry.type, tags);
        return featureClass && !isBufferPoint(geometry, tileBounds)
          ? [{ ...featureClass, geometry }]
          : [];
      });
    }),
  );
}

function getExtractBounds(filePaths: string[]): MapBounds {
  const coordinates = filePaths
    .map(filePath => getTileBounds(parseTileId(filePath), -BOUNDS_INSET))
    .flatMap(bounds => [bounds.slice(0, 2), bounds.slice(2)]);
  const bounds = getGeometryBounds({ type: 'MultiPoint', coordinates });
  return bounds.map(degrees => Number(degrees.toFixed(6))) as MapBounds;
}

/** Fills in the populations by which the style ranks locality labels. */
function addPopulations(features: MapFeature[], bounds: MapBounds): void {
  const localSettlements = settlements.filter(settlement => isWithinBounds(settlement, bounds));
  for (const { properties } of features.filter(feature => feature.properties.kind === 'locality')) {
    properties.population ??= localSettlements.find(
      ({ name }) => name === properties.name,
    )?.population;
  }
}

function removeRoadName(feature: MapFeature): MapFeature {
  return feature.layer === 'roads'
    ? { ...feature, properties: { kind: feature.properties.kind } }
    : feature;
}

function encodeTiles(features: MapFeature[], bounds: MapBounds): ArchiveFiles {
  const clipFeatures = createFeatureClipper(features);
  const files: ArchiveFiles = {};
  for (let zoom = MIN_MAP_ZOOM; zoom <= MAX_ZOOM; zoom++) {
    for (const tileId of listTiles(bounds, zoom)) {
      const tileFeatures = clipFeatures(getTileBounds(tileId, TILE_BUFFER)).map(feature =>
        zoom < MAX_ZOOM ? removeRoadName(feature) : feature,
      );
      files[getTilePath(tileId)] = encodeTile(tileFeatures, tileId, TILE_EXTENT);
    }
  }
  return files;
}

for (const { cityId, directoryName, hasSea } of EXTRACTS) {
  const directory = getSourcePath(`@mapbox/mvt-fixtures/real-world/${directoryName}`);
  const filePaths = fs.readdirSync(directory).map(fileName => path.join(directory, fileName));
  const bounds = getExtractBounds(filePaths);
  const features = [
    createEarthFeature(bounds),
    ...filePaths.flatMap(readTileFeatures),
    ...(hasSea ? [] : clipSeas(bounds)),
  ];
  addPopulations(features, bounds);
  const files = encodeTiles(features, bounds);
  writeStreetTileSet(MAP_DIRECTORY, { cityId, bounds, maxZoom: MAX_ZOOM }, files);
  console.log(`Wrote ${Object.keys(files).length} street tiles from ${directoryName}`);
}
