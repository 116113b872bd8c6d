import { fileURLToPath } from 'node:url';

// Both this source file and the bundles in dist/ are one directory below the workspace root.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const DATA_DIRECTORY = fileURLToPath(new URL('../data', import.meta.url));
