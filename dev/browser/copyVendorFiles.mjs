// Runs after `npm install`. Some libraries load files by URL, outside the bundle. This copies them
// to dev/public, which the preview serves from its own origin.
import { cpSync } from 'node:fs';

/** Maps a path under dev/public/vendor to its source under node_modules. */
const VENDOR_FILES = {
  litert: '@litertjs/core/wasm',
  'maplibre-gl-worker.mjs': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
};

const UNUSED_LITERT_BUILD_PATTERN = /litert_wasm_(jspi|threaded)_/;

for (const [destination, source] of Object.entries(VENDOR_FILES)) {
  cpSync(
    new URL(`../../node_modules/${source}`, import.meta.url),
    new URL(`../public/vendor/${destination}`, import.meta.url),
    { recursive: true, filter: path => !UNUSED_LITERT_BUILD_PATTERN.test(path) },
  );
}
