/** Returns the entries of a source map's `sources` that are in the dev workspace. */
export function findDevSources(sources: readonly string[]): string[] {
  // Paths in another format would match nothing below, and the check would pass for any bundle.
  if (!sources.includes('/index.js')) {
    throw new Error('sources must be relative to the project root and include /index.js');
  }
  return sources.filter(source => /^\/(node_modules\/@carnation\/)?dev\//.test(source));
}
