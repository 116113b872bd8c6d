import { CITY_RADIUS_KM, getDistanceKm } from '@carnation/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCityBounds, isWithinBounds } from './basemap';
import { findStreetTileSet, getCameraOptions } from './coverage';

const bangkok = { id: '1609350', lat: 13.75398, lng: 100.50144 };
const nonthaburi = { id: '1608133', lat: 13.86075, lng: 100.51477 };
const berlin = { id: '2950159', lat: 52.52437, lng: 13.41053 };

const createDegreesArbitrary = (limit: number) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map(value => value / 1000);
const createPositionArbitrary = (latitudeLimit: number, longitudeLimit: number) =>
  fc.record({
    lat: createDegreesArbitrary(latitudeLimit),
    lng: createDegreesArbitrary(longitudeLimit),
  });

it('city bounds contain every position within the city radius, up to latitude 80', () => {
  fc.assert(
    fc.property(
      createPositionArbitrary(80, 176),
      createPositionArbitrary(0.5, 3),
      (center, offset) => {
        const position = { lat: center.lat + offset.lat, lng: center.lng + offset.lng };
        fc.pre(getDistanceKm(center, position) <= CITY_RADIUS_KM);
        expect(isWithinBounds(position, getCityBounds(center))).toBe(true);
      },
    ),
  );
});

it('city bounds end at the antimeridian', () => {
  expect(getCityBounds({ lat: -16.8, lng: 179.9 })[2]).toBe(180);
  expect(getCityBounds({ lat: -16.8, lng: -179.9 })[0]).toBe(-180);
});

it("a city uses a neighbour's street tiles only if they cover its centre", () => {
  expect(findStreetTileSet(nonthaburi)?.cityId).toBe(bangkok.id);
  expect(findStreetTileSet(berlin)).toBeUndefined();
});

it('a camera outside the city bounds falls back to the city centre', () => {
  expect(getCameraOptions(berlin, { center: bangkok, zoom: 13 })).toEqual({
    center: [berlin.lng, berlin.lat],
    zoom: 10,
  });
});

it('camera zoom is clamped to the levels that the tiles support', () => {
  expect(getCameraOptions(bangkok, { center: bangkok, zoom: 20 }).zoom).toBe(16);
  expect(getCameraOptions(berlin, { center: berlin, zoom: 20 }).zoom).toBe(14);
  expect(getCameraOptions(berlin, { center: berlin, zoom: 2 }).zoom).toBe(9);
});
