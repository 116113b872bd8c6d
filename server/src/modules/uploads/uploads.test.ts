import { readFile } from 'node:fs/promises';
import { DAY_MS, endpoints, MAX_UPLOAD_BYTES } from '@carnation/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { uploads } from '../../db/schema';
import { getPhotoKey, toPhoto } from '../../storage/photoUrls';

const server = await setUpTestServer();
const member = await server.createMember();

const uploadFixture = async name =>
  member.api.sendUpload(await readFile(`dev/fixtures/photos/${name}`));
const downloadImage = async url => sharp(Buffer.from(await (await fetch(url)).arrayBuffer()));

async function readPixel(image, relativeX, relativeY) {
  const { width, height } = await image.metadata();
  const region = {
    left: Math.floor(width * relativeX),
    top: Math.floor(height * relativeY),
    width: 1,
    height: 1,
  };
  return [...(await image.clone().extract(region).raw().toBuffer())];
}

test.each([
  ['orientation-6-gps.jpg', 600, 800],
  ['alpha.png', 600, 800],
  ['still.webp', 600, 800],
  ['still.avif', 600, 800],
  ['progressive.jpg', 600, 800],
  ['animated.gif', 600, 800],
  ['cmyk.jpg', 600, 800],
  ['display-p3.jpg', 600, 800],
  ['48mp.jpg', 1200, 1600],
  ['108mp.jpg', 1200, 1600],
])('serves %s upright at %ix%i, in sRGB and without metadata', async (name, width, height) => {
  const { status, body } = await uploadFixture(name);
  expect([status, body.width, body.height]).toEqual([201, width, height]);

  const image = await downloadImage(body.url);
  const { space, exif, xmp, icc, orientation } = await image.metadata();
  expect({ space, exif, xmp, icc, orientation }).toEqual({ space: 'srgb' });
  const pixel = await readPixel(image, 0.1, 0.08);
  expect(
    Math.max(...[224, 30, 30].map((expected, index) => Math.abs(pixel[index] - expected))),
  ).toBeLessThan(16);
});

test('turns transparent pixels white', async () => {
  const image = await downloadImage((await uploadFixture('alpha.png')).body.url);
  expect(await readPixel(image, 0.98, 0.98)).toEqual([255, 255, 255]);
});

test.each([
  ['still.heic', 415, 'HEIC'],
  ['truncated.jpg', 400, 'truncated'],
  ['not-an-image.jpg', 400, 'format'],
  ['drawing.svg', 400, 'format'],
])('refuses %s with %i and stores nothing', async (name, expectedStatus, expectedCause) => {
  const uploadCount = await server.context.db.$count(uploads);
  expect(await uploadFixture(name)).toMatchObject({
    status: expectedStatus,
    body: { message: expect.stringContaining(expectedCause) },
  });
  expect(await server.context.db.$count(uploads)).toBe(uploadCount);
});

test('refuses a file over 25 MB with 413, and an empty file with 400', async () => {
  expect(await member.api.sendUpload(Buffer.alloc(MAX_UPLOAD_BYTES + 1))).toMatchObject({
    status: 413,
    body: { code: 'upload_too_large' },
  });
  expect((await member.api.sendUpload(Buffer.alloc(0))).status).toBe(400);
});

test('refuses an image over 120 megapixels with 413', async () => {
  const file = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  // Overwrites the height and the width in the JPEG frame header with 11,008.
  file.set([43, 0, 43, 0], file.indexOf('ffc0', 'hex') + 5);
  expect(await member.api.sendUpload(file)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('120 megapixels') },
  });
});

test('refuses a photo URL that is unsigned, altered, signed for the blurred variant or expired', async () => {
  const photo = await member.createUpload();
  const blurredUrl = toPhoto(server.context, photo, true).url;
  const getStatus = async url => (await fetch(url)).status;

  expect(await Promise.all([photo.url, photo.thumbnailUrl, blurredUrl].map(getStatus))).toEqual([
    200, 200, 200,
  ]);
  const invalidUrls = [
    photo.url.split('?')[0],
    photo.url.replace('expires=1', 'expires=2'),
    blurredUrl.replace('blurred', 'full'),
  ];
  expect(await Promise.all(invalidUrls.map(getStatus))).toEqual([404, 404, 404]);
  server.clock.advance(DAY_MS);
  expect(await getStatus(photo.url)).toBe(404);
});

test('deletes an upload that is unused after 7 days, and keeps a used one', async () => {
  const unused = await member.createUpload();
  const [used] = (await member.api.call(endpoints.getMe)).photos;
  server.clock.advance(8 * DAY_MS);
  await server.runDueJobs();

  expect(await server.context.storage.read(getPhotoKey(unused.id, 'full'))).toBeNull();
  expect(await server.context.storage.read(getPhotoKey(used.id, 'full'))).not.toBeNull();
});
