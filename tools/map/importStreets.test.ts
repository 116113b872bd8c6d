import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { PbfReader, PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { getBasemapDirectory, unpackArchives } from './archives';
import { importStreets } from './importStreets';

const BERLIN_ID = '2950159';
const BERLIN_BOUNDS = [13.4, 52.52, 13.42, 52.53];
const BERLIN_TILE_ID = [12, 2200, 1343] as const;
const HEADER_SIZE = 127;

let mapDirectory: string;

/** Encodes a PMTiles version 3 archive whose only tile has a station and a café. */
function createExtract({ bounds = BERLIN_BOUNDS, version = '4.14.9', maxZoom = 15 } = {}) {
  const features = [
    { kind: 'station', name: 'สถานี', 'name:en': 'Alexanderplatz', min_zoom: 12 },
    { kind: 'cafe', name: 'Café' },
  ].map(tags => ({ type: 1, geometry: [[10, 10]], tags }));
  const tile = fromGeojsonVt({ pois: { features } });
  const directory = new PbfWriter();
  // Entry count, tile id, run length, byte length, offset + 1.
  for (const value of [1, zxyToTileId(...BERLIN_TILE_ID), 1, tile.length, 1]) {
    directory.writeVarint(value);
  }
  const sections = [
    directory.finish(),
    Buffer.from(JSON.stringify({ version })),
    Buffer.alloc(0),
    tile,
  ];
  const header = Buffer.alloc(HEADER_SIZE);
  header.write('PMTiles\x03');
  let offset = HEADER_SIZE;
  for (const [index, section] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + 16 * index);
    header.writeUInt32LE(section.length, 16 + 16 * index);
    offset += section.length;
  }
  header.set([Compression.None, Compression.None, TileType.Mvt, 0, maxZoom], 97);
  bounds.forEach((degrees, index) =>
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index),
  );
  return Buffer.concat([header, ...sections]);
}

function importExtract(contents: Buffer | string, cityId = BERLIN_ID) {
  const filePath = path.join(mapDirectory, 'extract.pmtiles');
  fs.writeFileSync(filePath, contents);
  return importStreets(cityId, filePath, mapDirectory);
}

const readManifest = () =>
  JSON.parse(fs.readFileSync(path.join(mapDirectory, 'streets.json'), 'utf8'));
const getUnpackedPath = (entryPath = `${BERLIN_TILE_ID.join('/')}.pbf`) =>
  path.join(getBasemapDirectory(mapDirectory), `streets-${BERLIN_ID}`, entryPath);

beforeEach(() => {
  mapDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'carnation-map-'));
  fs.writeFileSync(path.join(mapDirectory, 'streets.json'), '[]');
});

afterEach(() => fs.rmSync(mapDirectory, { recursive: true }));

it('registers the tile set and unpacks tiles that hold only what the style draws', async () => {
  await importExtract(createExtract());
  const { pois } = new VectorTile(new PbfReader(fs.readFileSync(getUnpackedPath()))).layers;
  expect(readManifest()).toEqual([{ cityId: BERLIN_ID, bounds: BERLIN_BOUNDS, maxZoom: 14 }]);
  expect(pois).toHaveLength(1);
  expect(pois.feature(0).properties).toEqual({ kind: 'station', name: 'Alexanderplatz' });
});

it('a second import replaces the first', async () => {
  await importExtract(createExtract());
  await importExtract(createExtract({ maxZoom: 12 }));
  expect(readManifest()).toMatchObject([{ maxZoom: 12 }]);
  expect(fs.existsSync(getUnpackedPath('14'))).toBe(false);
});

it('unpacking skips an unchanged archive and removes the tiles of a deleted one', async () => {
  await importExtract(createExtract());
  fs.utimesSync(getUnpackedPath(), 0, 0);
  unpackArchives(mapDirectory);
  expect(fs.statSync(getUnpackedPath()).mtimeMs).toBe(0);
  fs.rmSync(path.join(mapDirectory, `streets-${BERLIN_ID}.zip`));
  unpackArchives(mapDirectory);
  expect(fs.readdirSync(getBasemapDirectory(mapDirectory))).toEqual([]);
});

it.each([
  ['is not an id in server/data/cities.json', createExtract(), '1'],
  [`Berlin (DE) is ${BERLIN_ID}`, createExtract(), 'berlin'],
  ['is not a PMTiles version 3 archive', '<html>Not found</html>', BERLIN_ID],
  ['is not a PMTiles version 3 archive', '', BERLIN_ID],
  ['is truncated', createExtract().subarray(0, -5), BERLIN_ID],
  ['is not a Protomaps basemap of version 4.x', createExtract({ version: '3.7.1' }), BERLIN_ID],
  ['must include zoom 9 to 12, found 0 to 8', createExtract({ maxZoom: 8 }), BERLIN_ID],
  ['which miss Chicago', createExtract(), '4887398'],
  ['has no tiles around Berlin', createExtract({ bounds: [13, 52.3, 13.1, 52.4] }), BERLIN_ID],
])('rejects with "%s" and writes nothing', async (expectedMessage, contents, cityId) => {
  await expect(importExtract(contents, cityId)).rejects.toThrow(expectedMessage);
  expect(fs.readdirSync(mapDirectory)).toEqual(['extract.pmtiles', 'streets.json']);
  expect(readManifest()).toEqual([]);
});
