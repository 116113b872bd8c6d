import { expect, it } from 'vitest';
import { findDevSources } from './findDevSources';

it('findDevSources returns only the sources of the dev workspace', () => {
  const devSources = ['/dev/phone/index.tsx', '/node_modules/@carnation/dev/seed.ts'];
  const otherSources = ['/index.js', '/src/services/device.ts', '/node_modules/expo/dev/log.js'];
  expect(findDevSources([...otherSources, ...devSources])).toEqual(devSources);
});

it('findDevSources rejects sources that are not relative to the project root', () => {
  expect(() => findDevSources(['/app/index.js', '/app/dev/seed.ts'])).toThrow('/index.js');
});
