import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { VectorSourceSpecification } from '@maplibre/maplibre-gl-style-spec';
import { expect, it } from 'vitest';
import { BASEMAP_DIRECTORY_NAME, MAP_FONTS } from '@/services/map/basemap';
import { createMapStyle } from '@/services/map/mapStyle';
import { getBasemapDirectory, MAP_DIRECTORY } from './archives';
import { readCities } from './cities';
import { getTilePath, listTiles } from './tileGrid';

const basemapDirectory = getBasemapDirectory(MAP_DIRECTORY);

function listTileFiles({ tiles, bounds, minzoom, maxzoom }: Required<VectorSourceSpecification>) {
  return Array.from({ length: maxzoom - minzoom + 1 }, (_, index) => minzoom + index)
    .flatMap(zoom => listTiles(bounds, zoom))
    .map(tileId => tiles[0].replace('{z}/{x}/{y}.pbf', getTilePath(tileId)));
}

it('every tile that the style of any city can request is bundled', () => {
  const tileFiles = new Set(
    readCities()
      .flatMap(city => Object.values(createMapStyle(basemapDirectory, city, 'light').sources))
      .flatMap(listTileFiles),
  );
  expect(tileFiles.size).toBeGreaterThan(4000);
  expect([...tileFiles].filter(filePath => !existsSync(filePath))).toEqual([]);
});

it.each(Object.values(MAP_FONTS))('%s has all 256 glyph ranges', fontName => {
  expect(readdirSync(path.join(basemapDirectory, 'glyphs', fontName))).toHaveLength(256);
});

it('the Gradle project packages the basemap directory as an asset', () => {
  const gradleScript = readFileSync('android/app/build.gradle', 'utf8');
  const assetDirectories = [
    ...gradleScript.matchAll(/assets\.srcDir new File\(projectRoot, "(.+)"\)/g),
  ];
  expect(assetDirectories.map(match => path.resolve(match[1], BASEMAP_DIRECTORY_NAME))).toContain(
    basemapDirectory,
  );
});

it('the Xcode project copies the basemap directory as a folder reference', () => {
  const project = readFileSync('ios/Carnation.xcodeproj/project.pbxproj', 'utf8');
  const [, referenceId, referencePath] =
    project.match(/(\w+) \/\* basemap \*\/ = .*lastKnownFileType = folder;.* path = "?([^";]+)/) ??
    [];
  const [, buildFileId] = project.match(new RegExp(`(\\w+) /\\*.*fileRef = ${referenceId}`)) ?? [];
  expect(path.resolve('ios', referencePath)).toBe(basemapDirectory);
  expect(project.match(/isa = PBXResourcesBuildPhase;[^}]+/)?.[0]).toContain(buildFileId);
});

it('the Podfile links MapLibre Native', () => {
  expect(readFileSync('ios/Podfile', 'utf8')).toContain('$MLRN.post_install(installer)');
});
