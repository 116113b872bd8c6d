import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';
import { createMapStyle } from './mapStyle';

const CASES = [
  {
    city: { id: '4887398', lat: 41.85003, lng: -87.65005 },
    expectedSources: ['overview', 'streets'],
  },
  { city: { id: '2950159', lat: 52.52437, lng: 13.41053 }, expectedSources: ['overview'] },
];

describe.each(['light', 'dark'] as const)('the %s style', colorScheme => {
  it.each(CASES)('is valid with sources $expectedSources', ({ city, expectedSources }) => {
    const style = createMapStyle('asset://basemap', city, colorScheme);
    expect(validateStyleMin(style)).toEqual([]);
    expect(Object.keys(style.sources)).toEqual(expectedSources);
  });

  it.each(CASES)('loads $expectedSources and glyphs only from basemapUrl', ({ city }) => {
    const styleJson = JSON.stringify(createMapStyle('asset://basemap', city, colorScheme));
    expect(new Set(styleJson.match(/\w+:\/\/[^/"]+/g))).toEqual(new Set(['asset://basemap']));
  });
});
