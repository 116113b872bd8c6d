import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { PMTiles, TileType, type Header, type Source } from 'pmtiles';
import { z } from 'zod';
import {
  getCityBounds,
  MIN_MAP_ZOOM,
  type MapBounds,
  type StreetTileSet,
} from '../../src/services/map/basemap';
import { unpackArchives, writeStreetTileSet, type ArchiveFiles } from './archives';
import { readCities, type CityRecord } from './cities';
import { reduceProtomapsTile } from './protomapsTile';
import { getTilePath, intersectBounds, listTiles } from './tileGrid';

/** Zoom 15 adds size but no class of feature that the style draws. */
const MAX_IMPORT_ZOOM = 14;
/** Protomaps tiles below zoom 12 have no residential streets. */
const MIN_STREET_ZOOM = 12;

const metadataSchema = z.object({ version: z.string().startsWith('4.') });

interface ImportResult {
  city: CityRecord;
  tileSet: StreetTileSet;
  tileCount: number;
}

function requireCity(cityId: string): CityRecord {
  const cities = readCities();
  const city = cities.find(({ id }) => id === cityId);
  if (city) {
    return city;
  }
  const hints = cities
    .filter(({ name }) => name.toLowerCase() === cityId.toLowerCase())
    .map(({ id, name, region, countryCode }) => `; ${name} (${region ?? countryCode}) is ${id}`);
  throw new Error(`CITY_ID "${cityId}" is not an id in server/data/cities.json${hints.join('')}`);
}

/** Reads byte ranges on demand, so that an extract of any size can be imported. */
function createFileSource(filePath: string): Source {
  return {
    getKey: () => filePath,
    getBytes: async (start, length) => {
      const bytes = await buffer(fs.createReadStream(filePath, { start, end: start + length - 1 }));
      return { data: new Uint8Array(bytes).buffer };
    },
  };
}

async function openExtract(filePath: string): Promise<{ extract: PMTiles; header: Header }> {
  const fileStats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!fileStats?.isFile()) {
    throw new Error(`${filePath} is not a file`);
  }
  const extract = new PMTiles(createFileSource(filePath));
  const header = await extract.getHeader().catch((cause: unknown) => {
    throw new Error(`${filePath} is not a PMTiles version 3 archive`, { cause });
  });
  const expectedSize = header.tileDataOffset + (header.tileDataLength ?? 0);
  if (fileStats.size < expectedSize) {
    throw new Error(
      `${filePath} is truncated: expected ${expectedSize} bytes, found ${fileStats.size}`,
    );
  }
  if (
    header.tileType !== TileType.Mvt ||
    !metadataSchema.safeParse(await extract.getMetadata()).success
  ) {
    throw new Error(`${filePath} is not a Protomaps basemap of version 4.x`);
  }
  if (header.minZoom > MIN_MAP_ZOOM || header.maxZoom < MIN_STREET_ZOOM) {
    throw new Error(
      `${filePath} must include zoom ${MIN_MAP_ZOOM} to ${MIN_STREET_ZOOM}, found ${header.minZoom} to ${header.maxZoom}`,
    );
  }
  return { extract, header };
}

async function readTiles(
  extract: PMTiles,
  { bounds, maxZoom }: StreetTileSet,
): Promise<ArchiveFiles> {
  const files: ArchiveFiles = {};
  for (let zoom = MIN_MAP_ZOOM; zoom <= maxZoom; zoom++) {
    for (const tileId of listTiles(bounds, zoom)) {
      const tile = await extract.getZxy(...tileId);
      // Renderers request every tile within `bounds`; an empty file is a valid empty tile.
      files[getTilePath(tileId)] = tile
        ? reduceProtomapsTile(new Uint8Array(tile.data))
        : new Uint8Array();
    }
  }
  return files;
}

/** Bundles the part of a Protomaps extract that lies within a city's map. A failure writes nothing. */
export async function importStreets(
  cityId: string,
  filePath: string,
  mapDirectory: string,
): Promise<ImportResult> {
  const city = requireCity(cityId);
  const { extract, header } = await openExtract(filePath);
  const extractBounds: MapBounds = [header.minLon, header.minLat, header.maxLon, header.maxLat];
  const cityDescription = `${city.name} (lng ${city.lng}, lat ${city.lat})`;
  const bounds = intersectBounds(extractBounds, getCityBounds(city));
  if (!bounds) {
    throw new Error(
      `${filePath} has bounds ${extractBounds.join(',')}, which miss ${cityDescription}`,
    );
  }
  const tileSet = { cityId, bounds, maxZoom: Math.min(header.maxZoom, MAX_IMPORT_ZOOM) };
  const files = await readTiles(extract, tileSet);
  if (Object.values(files).every(tileBytes => tileBytes.length === 0)) {
    throw new Error(`${filePath} has no tiles around ${cityDescription}`);
  }
  writeStreetTileSet(mapDirectory, tileSet, files);
  unpackArchives(mapDirectory);
  return { city, tileSet, tileCount: Object.keys(files).length };
}
