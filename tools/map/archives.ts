import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import {
  BASEMAP_DIRECTORY_NAME,
  getStreetArchiveName,
  type StreetTileSet,
} from '../../src/services/map/basemap';

/** File contents, keyed by their path within an archive. */
export type ArchiveFiles = Record<string, Uint8Array>;

export const MAP_DIRECTORY = path.join(__dirname, '../../map');

const ARCHIVE_EXTENSION = '.zip';
const CHECKSUM_FILE_NAME = 'archive.sha256';
/** A constant modification time makes equal contents give byte-identical archives. */
const ENTRY_TIME = new Date(2000, 0, 1);

export function getBasemapDirectory(mapDirectory: string): string {
  return path.join(mapDirectory, 'unpacked', BASEMAP_DIRECTORY_NAME);
}

export function writeArchive(mapDirectory: string, archiveName: string, files: ArchiveFiles): void {
  const archivePath = path.join(mapDirectory, archiveName + ARCHIVE_EXTENSION);
  fs.writeFileSync(archivePath, zipSync(files, { level: 9, mtime: ENTRY_TIME }));
}

/** Writes the archive of `tileSet` and adds or replaces its entry in streets.json. */
export function writeStreetTileSet(
  mapDirectory: string,
  tileSet: StreetTileSet,
  files: ArchiveFiles,
): void {
  const manifestPath = path.join(mapDirectory, 'streets.json');
  const previousTileSets: StreetTileSet[] = JSON.parse(fs.readFileSync(manifestPath, 'utf8'));
  const tileSets = [...previousTileSets.filter(({ cityId }) => cityId !== tileSet.cityId), tileSet];
  tileSets.sort((first, second) => Number(first.cityId) - Number(second.cityId));
  writeArchive(mapDirectory, getStreetArchiveName(tileSet.cityId), files);
  fs.writeFileSync(manifestPath, `${JSON.stringify(tileSets, null, 2)}\n`);
}

function unpackArchive(archivePath: string, outputDirectory: string): void {
  const archive = fs.readFileSync(archivePath);
  const checksum = createHash('sha256').update(archive).digest('hex');
  const checksumPath = path.join(outputDirectory, CHECKSUM_FILE_NAME);
  if (fs.existsSync(checksumPath) && fs.readFileSync(checksumPath, 'utf8') === checksum) {
    return;
  }
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  for (const [entryPath, contents] of Object.entries(unzipSync(archive))) {
    const filePath = path.join(outputDirectory, entryPath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, contents);
  }
  // Written last, so that an interrupted run is repeated.
  fs.writeFileSync(checksumPath, checksum);
}

/** Makes the basemap directory mirror the archives in `mapDirectory`, skipping unchanged ones. */
export function unpackArchives(mapDirectory: string): void {
  const basemapDirectory = getBasemapDirectory(mapDirectory);
  const archiveNames = fs
    .readdirSync(mapDirectory)
    .filter(fileName => fileName.endsWith(ARCHIVE_EXTENSION))
    .map(fileName => path.basename(fileName, ARCHIVE_EXTENSION));
  fs.mkdirSync(basemapDirectory, { recursive: true });
  for (const entryName of fs.readdirSync(basemapDirectory)) {
    if (!archiveNames.includes(entryName)) {
      fs.rmSync(path.join(basemapDirectory, entryName), { recursive: true });
    }
  }
  for (const archiveName of archiveNames) {
    unpackArchive(
      path.join(mapDirectory, archiveName + ARCHIVE_EXTENSION),
      path.join(basemapDirectory, archiveName),
    );
  }
}
