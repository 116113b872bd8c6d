import {
  getCityBounds,
  OVERVIEW_ARCHIVE_NAME,
  OVERVIEW_TILE_ZOOM,
} from '../../../src/services/map/basemap';
import { MAP_DIRECTORY, writeArchive, type ArchiveFiles } from '../archives';
import { readCities } from '../cities';
import { getTileBounds, getTilePath, listTiles, type TileId } from '../tileGrid';
import { createEarthFeature, createFeatureClipper } from './features';
import { readNaturalEarth, readSettlements, readWater } from './overviewSources';
import { encodeTile, TILE_BUFFER } from './tileEncoder';

/** Twice the usual resolution, because these tiles are shown up to five zoom levels larger. */
const TILE_EXTENT = 8192;

async function buildOverview(naturalEarthDirectory: string | undefined): Promise<void> {
  if (!naturalEarthDirectory) {
    throw new Error('Usage: npm run build:overview -- NATURAL_EARTH_DIRECTORY');
  }
  const clipFeatures = createFeatureClipper([
    ...(await readNaturalEarth(naturalEarthDirectory)),
    ...readWater(),
    ...readSettlements(),
  ]);
  const createTile = (tileId: TileId): Uint8Array => {
    const bounds = getTileBounds(tileId, TILE_BUFFER);
    return encodeTile([createEarthFeature(bounds), ...clipFeatures(bounds)], tileId, TILE_EXTENT);
  };
  const files: ArchiveFiles = {};
  for (const city of readCities()) {
    for (const tileId of listTiles(getCityBounds(city), OVERVIEW_TILE_ZOOM)) {
      files[getTilePath(tileId)] ??= createTile(tileId);
    }
  }
  writeArchive(MAP_DIRECTORY, OVERVIEW_ARCHIVE_NAME, files);
  console.log(`Wrote ${Object.keys(files).length} overview tiles`);
}

void buildOverview(process.argv[2]);
