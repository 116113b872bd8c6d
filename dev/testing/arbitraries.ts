import fc from 'fast-check';

const createDegreesArbitrary = (extent: number) =>
  fc.integer({ min: -extent * 1e6, max: extent * 1e6 }).map(value => value / 1e6);

export const positionArbitrary = fc.record({
  lat: createDegreesArbitrary(90),
  lng: createDegreesArbitrary(180),
});
