import { expect, test } from 'vitest';
import manifest from '../package.json';
import licenses from '../src/assets/licenses.json';

test('licenses.json lists every production dependency; `npm run licenses` regenerates it', () => {
  const listedNames = licenses.packages.map(entry => entry.name);
  const missingNames = Object.keys(manifest.dependencies).filter(
    name => !name.startsWith('@carnation/') && !listedNames.includes(name),
  );
  expect(missingNames).toEqual([]);
});
