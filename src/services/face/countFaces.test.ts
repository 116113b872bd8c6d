import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { countFaces } from './countFaces';
import { ANCHOR_COUNT, GRID_SIZE, REGRESSORS_PER_ANCHOR } from './decodeDetections';
import { INPUT_SIZE } from './inputTensor';

const PHOTO = { uri: 'file:///photo.jpg', width: INPUT_SIZE, height: INPUT_SIZE };
const CELL_SIZE = INPUT_SIZE / GRID_SIZE;
/** A confirmed candidate, as it appears in its second-pass crop. */
const CENTERED_FACE = { x: 96, y: 96, size: 48 };
const LEFT_FACE = { x: 50, y: 90, size: 60 };
const RIGHT_FACE = { x: 140, y: 70, size: 60 };

/** Encodes `faces`, given in input pixels, as the model's output tensors. */
function createOutputs(faces) {
  const regressors = new Float32Array(ANCHOR_COUNT * REGRESSORS_PER_ANCHOR);
  const logits = new Float32Array(ANCHOR_COUNT).fill(-20);
  for (const { x, y, size, confidence = 0.9 } of faces) {
    const anchorIndex = Math.floor(y / CELL_SIZE) * GRID_SIZE + Math.floor(x / CELL_SIZE);
    const offsets = [x, y].map(position => (position % CELL_SIZE) - CELL_SIZE / 2);
    regressors.set([...offsets, size, size], anchorIndex * REGRESSORS_PER_ANCHOR);
    logits[anchorIndex] = Math.log(confidence / (1 - confidence));
  }
  return [regressors, logits];
}

function createModel(firstPassFaces, secondPassFaces = [CENTERED_FACE]) {
  return {
    decodePixels: vi.fn(async (_photo, width, height) => ({
      data: new Uint8Array(width * height * 4),
      width,
      height,
      format: 'RGBA',
    })),
    runModel: vi
      .fn(async () => createOutputs(secondPassFaces))
      .mockResolvedValueOnce(createOutputs(firstPassFaces)),
  };
}

describe('countFaces', () => {
  it.each([
    ['no detection', 0, []],
    ['one face', 1, [LEFT_FACE]],
    ['two faces', 2, [LEFT_FACE, RIGHT_FACE]],
    ['one face detected by two anchors', 1, [LEFT_FACE, { ...LEFT_FACE, x: 55 }]],
    ['a second face at 35% of the width', 2, [LEFT_FACE, { ...RIGHT_FACE, size: 21 }]],
    ['a second face at 30% of the width', 1, [LEFT_FACE, { ...RIGHT_FACE, size: 18 }]],
    ['a face under 3% of the image', 0, [{ ...LEFT_FACE, size: 5 }]],
    ['a weak candidate that the second pass confirms', 1, [{ ...LEFT_FACE, confidence: 0.25 }]],
  ])('counts %s as %i', async (_title, expectedCount, faces) => {
    expect(await countFaces(createModel(faces), PHOTO)).toBe(expectedCount);
  });

  it.each([
    ['no face', []],
    ['a confidence under 0.5', [{ ...CENTERED_FACE, confidence: 0.45 }]],
    ['only a face at another position', [{ ...CENTERED_FACE, x: 30 }]],
  ])('drops a candidate whose second pass yields %s', async (_title, faces) => {
    expect(await countFaces(createModel([LEFT_FACE], faces), PHOTO)).toBe(0);
  });

  it('decodes any photo at 1 to 384 pixels per side, without upscaling', async () => {
    const dimension = fc.integer({ min: 1, max: 12_000 });
    await fc.assert(
      fc.asyncProperty(dimension, dimension, async (width, height) => {
        const model = createModel([]);
        await countFaces(model, { ...PHOTO, width, height });
        const [, ...decodedSize] = model.decodePixels.mock.calls[0];
        expect(Math.min(...decodedSize)).toBeGreaterThanOrEqual(1);
        expect(Math.max(...decodedSize)).toBe(Math.min(384, Math.max(width, height)));
      }),
      { numRuns: 25 },
    );
  });

  it('runs one inference at a time across concurrent calls', async () => {
    const events = [];
    const runModel = async () => {
      events.push('start');
      await new Promise(setImmediate);
      events.push('end');
      return createOutputs([]);
    };
    const model = { ...createModel([]), runModel };
    await Promise.all([countFaces(model, PHOTO), countFaces(model, PHOTO)]);
    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('rejects outputs of the wrong shape and still serves the next call', async () => {
    const model = { ...createModel([]), runModel: async () => [new Float32Array(3)] };
    await expect(countFaces(model, PHOTO)).rejects.toThrow('length 36864, received 3');
    expect(await countFaces(createModel([LEFT_FACE]), PHOTO)).toBe(1);
  });
});
