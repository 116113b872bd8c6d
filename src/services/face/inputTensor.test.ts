import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createInputTensor, INPUT_SIZE } from './inputTensor';

function createImage(width, height, format, getColor) {
  const data = Uint8Array.from({ length: width * height * format.length }, (_, byteIndex) => {
    const pixelIndex = Math.floor(byteIndex / format.length);
    const color = getColor(pixelIndex % width, Math.floor(pixelIndex / width));
    return color[format[byteIndex % format.length]] ?? 255;
  });
  return { data, width, height, format };
}

function createFullTensor(image) {
  const size = Math.max(image.width, image.height);
  return createInputTensor(image, { centerX: image.width / 2, centerY: image.height / 2, size });
}

function readColor(tensor, x, y) {
  const offset = (y * INPUT_SIZE + x) * 3;
  const [R, G, B] = tensor.slice(offset, offset + 3).map(value => Math.round((value + 1) * 127.5));
  return { R, G, B };
}

describe('createInputTensor', () => {
  it('preserves a uniform colour for every pixel format and image size', () => {
    const colors = fc.record({ R: fc.nat(255), G: fc.nat(255), B: fc.nat(255) });
    const formats = fc.constantFrom('RGB', 'BGR', 'RGBA', 'BGRA', 'ARGB', 'XBGR');
    fc.assert(
      fc.property(colors, formats, fc.integer({ min: 1, max: 250 }), (color, format, size) => {
        const tensor = createFullTensor(createImage(size, size, format, () => color));
        for (const position of [0, 100, INPUT_SIZE - 1]) {
          expect(readColor(tensor, position, position)).toEqual(color);
        }
      }),
      { numRuns: 25 },
    );
  });

  it('centres a landscape image between black bars', () => {
    const tensor = createFullTensor(createImage(192, 96, 'RGB', (x, y) => ({ R: x, G: y, B: 9 })));
    expect(readColor(tensor, 10, 47)).toEqual({ R: 0, G: 0, B: 0 });
    expect(readColor(tensor, 10, 50)).toEqual({ R: 10, G: 2, B: 9 });
    expect(readColor(tensor, 10, 144)).toEqual({ R: 0, G: 0, B: 0 });
  });

  it('averages source pixels when it scales down', () => {
    const image = createImage(384, 384, 'RGB', (x, y) => ({ R: (x % 2) * 200, G: (y % 2) * 50 }));
    expect(readColor(createFullTensor(image), 7, 7)).toEqual({ R: 100, G: 25, B: 255 });
  });

  it('rejects data whose length does not match the size and format', () => {
    const image = { data: new Uint8Array(12), width: 2, height: 2, format: 'RGBA' };
    expect(() => createFullTensor(image)).toThrow('data length 12 does not match 2x2 RGBA');
  });
});
