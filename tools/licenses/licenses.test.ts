import { expect, test } from 'vitest';
import manifest from '../../package.json';
import licenses from '../../src/assets/licenses.json';
import { listNativeDependencies } from './listNativeDependencies';
import { EXEMPT_DEPENDENCY_PREFIXES, NATIVE_LIBRARIES } from './nativeLibraries';

const dependencyIds = listNativeDependencies();
const prefixes = [
  ...NATIVE_LIBRARIES.flatMap(([, , , dependencyPrefixes]) => dependencyPrefixes),
  ...EXEMPT_DEPENDENCY_PREFIXES,
];

test('licenses.json lists every dependency and native library; `npm run licenses` regenerates it', () => {
  const listedNames = licenses.packages.map(entry => entry.name);
  const expectedNames = [
    ...Object.keys(manifest.dependencies).filter(name => !name.startsWith('@carnation/')),
    ...NATIVE_LIBRARIES.map(([name]) => name),
  ];
  expect(expectedNames.filter(name => !listedNames.includes(name))).toEqual([]);
});

test('nativeLibraries.ts covers every dependency of the installed Gradle scripts and podspecs', () => {
  expect(dependencyIds.filter(id => !prefixes.some(prefix => id.startsWith(prefix)))).toEqual([]);
});

test('every prefix in nativeLibraries.ts matches a dependency', () => {
  expect(prefixes.filter(prefix => !dependencyIds.some(id => id.startsWith(prefix)))).toEqual([]);
});
