import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isSameFace, suppressDuplicates } from './boxes';

const detections = fc.array(
  fc.record({
    centerX: fc.nat(100),
    centerY: fc.nat(100),
    width: fc.integer({ min: 1, max: 80 }),
    height: fc.integer({ min: 1, max: 80 }),
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
  }),
);

it('isSameFace requires an intersection over union above 0.3', () => {
  const box = { centerX: 0, centerY: 0, width: 100, height: 100 };
  expect(isSameFace(box, { ...box, centerX: 53 })).toBe(true);
  expect(isSameFace(box, { ...box, centerX: 54 })).toBe(false);
  expect(isSameFace(box, { ...box, width: 50, height: 50 })).toBe(false);
  expect(isSameFace(box, { ...box, centerX: 200, centerY: 200 })).toBe(false);
});

it('suppressDuplicates keeps distinct boxes that cover every detection', () => {
  fc.assert(
    fc.property(detections, input => {
      const output = suppressDuplicates(input);
      for (const detection of output) {
        expect(output.filter(other => isSameFace(detection, other))).toEqual([detection]);
      }
      for (const detection of input) {
        const match = output.find(other => isSameFace(detection, other));
        expect(match.confidence).toBeGreaterThanOrEqual(detection.confidence);
      }
    }),
  );
});
