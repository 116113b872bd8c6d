import { MAX_UPLOAD_PIXELS } from '@carnation/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ApiError, InvalidFieldError } from '../../core/errors';
import type { PhotoVariant } from '../../storage/photoUrls';

export interface ProcessedImage {
  width: number;
  height: number;
  thumbhash: string;
  files: Record<PhotoVariant, Buffer>;
}

const FULL_SIZE = 1600;
const THUMBNAIL_SIZE = 480;
/** The blurred variant and the ThumbHash derive from an image this small, so sharpening recovers no face. */
const BLUR_SOURCE_SIZE = 8;
const BLURRED_SIZE = 240;

sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});

/** Leaves half of libuv's four threads to file and DNS operations. */
const limitConcurrency = pLimit(2);

async function requireSupportedImage(file: Buffer): Promise<void> {
  const { width, height, compression } = await sharp(file, { limitInputPixels: false }).metadata();
  if (compression === 'hevc') {
    throw new ApiError('unsupported_media_type', 'file is HEIC; convert it to JPEG');
  }
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new ApiError(
      'upload_too_large',
      `file must have at most ${MAX_UPLOAD_PIXELS / 1e6} megapixels, received ${width}x${height}`,
    );
  }
}

/** Runs `image` and returns its pixels, without metadata, as the input of further pipelines. */
async function renderPixels(image: Sharp): Promise<Sharp> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

function shrinkImage(image: Sharp, size: number): Sharp {
  return image.resize(size, size, { fit: 'inside', withoutEnlargement: true });
}

async function decodeImage(file: Buffer): Promise<Sharp> {
  try {
    await requireSupportedImage(file);
    const image = sharp(file, { autoOrient: true, failOn: 'error' })
      .flatten({ background: '#ffffff' })
      .toColourspace('srgb');
    return await renderPixels(shrinkImage(image, FULL_SIZE));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new InvalidFieldError(
          'file',
          'must be a complete JPEG, PNG, WebP, AVIF or GIF image; it is truncated or has another format',
          'invalid_image',
        );
  }
}

async function encodeVariants(image: Sharp): Promise<ProcessedImage> {
  const { width, height } = await image.metadata();
  const blurSource = await renderPixels(shrinkImage(image.clone(), BLUR_SOURCE_SIZE));
  const hashSource = await blurSource
    .clone()
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    width,
    height,
    thumbhash: Buffer.from(
      rgbaToThumbHash(hashSource.info.width, hashSource.info.height, hashSource.data),
    ).toString('base64'),
    files: {
      full: await image.clone().jpeg({ quality: 82 }).toBuffer(),
      thumbnail: await shrinkImage(image.clone(), THUMBNAIL_SIZE).jpeg({ quality: 78 }).toBuffer(),
      blurred: await blurSource
        .resize(BLURRED_SIZE, BLURRED_SIZE, { fit: 'inside' })
        .blur(10)
        .jpeg()
        .toBuffer(),
    },
  };
}

/** Decodes `file`, rotates it upright and re-encodes it as sRGB JPEG variants without metadata. */
export function processImage(file: Buffer): Promise<ProcessedImage> {
  return limitConcurrency(async () => encodeVariants(await decodeImage(file)));
}
