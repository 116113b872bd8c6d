import fs from 'node:fs';
import path from 'node:path';

/** Returns the absolute path of a data file in one of this package's dependencies. */
export function getSourcePath(packagePath: string): string {
  return path.join(__dirname, '../node_modules', packagePath);
}

export function readSourceJson<Contents>(packagePath: string): Contents {
  return JSON.parse(fs.readFileSync(getSourcePath(packagePath), 'utf8'));
}
