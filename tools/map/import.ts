import { getStreetArchiveName, isWithinBounds } from '../../src/services/map/basemap';
import { MAP_DIRECTORY } from './archives';
import { importStreets } from './importStreets';

async function runImport([cityId, filePath, ...extraArguments]: string[]): Promise<void> {
  if (!cityId || !filePath || extraArguments.length > 0) {
    throw new Error('Usage: npm run map:import -- CITY_ID FILE.pmtiles');
  }
  const { city, tileSet, tileCount } = await importStreets(cityId, filePath, MAP_DIRECTORY);
  console.log(`Imported ${tileCount} street tiles for ${city.name}.`);
  if (!isWithinBounds(city, tileSet.bounds)) {
    console.warn(`The extract does not cover the city centre (lng ${city.lng}, lat ${city.lat}).`);
  }
  console.log(`Commit map/${getStreetArchiveName(cityId)}.zip and map/streets.json.`);
}

runImport(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
