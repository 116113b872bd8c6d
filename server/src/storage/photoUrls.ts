import { DAY_MS, HOUR_MS } from '@carnation/contract';
import type { Photo } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../core/context';
import { isSignatureValid, signValue } from '../core/secrets';
import { nestSql } from '../db/sqlFragments';

export const PHOTO_VARIANTS = ['full', 'thumbnail', 'blurred'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export interface StoredPhoto {
  id: string;
  width: number;
  height: number;
  thumbhash: string;
}

type SigningContext = Pick<ServerContext, 'config' | 'clock'>;

interface CachedSignature {
  secretKey: string;
  expiresSeconds: number;
  signature: string;
}

const SIGNATURE_PURPOSE = 'photo-url';
const signatureCache = new LRUCache<string, CachedSignature>({ max: 50_000 });

/** A selection of the upload with the id `uploadId`, for `toPhoto`. */
export function selectPhoto(uploadId: SQLWrapper): SQL<StoredPhoto | null> {
  return nestSql(sql<StoredPhoto | null>`
    select json_build_object('id', upload.id, 'width', upload.width, 'height', upload.height, 'thumbhash', upload.thumbhash)
    from uploads upload where upload.id = ${uploadId}`);
}

/** A signature for the blurred variant is not valid for the other two. */
function getSignedValue(id: string, isBlurred: boolean, expiresSeconds: number): string {
  return `${id}:${isBlurred}:${expiresSeconds}`;
}

function getSignature(
  config: SigningContext['config'],
  id: string,
  isBlurred: boolean,
  expiresSeconds: number,
): string {
  const { secretKey } = config;
  const cacheKey = isBlurred ? `${id}:blurred` : id;
  const cached = signatureCache.get(cacheKey);
  if (cached?.expiresSeconds === expiresSeconds && cached.secretKey === secretKey) {
    return cached.signature;
  }
  const signature = signValue(
    config,
    SIGNATURE_PURPOSE,
    getSignedValue(id, isBlurred, expiresSeconds),
  );
  signatureCache.set(cacheKey, { secretKey, expiresSeconds, signature });
  return signature;
}

/** URLs last 23 to 24 hours and are identical within an hour, so that HTTP caches work. */
export function toPhoto(
  { config, clock }: SigningContext,
  { id, width, height, thumbhash }: StoredPhoto,
  isBlurred = false,
): Photo {
  const expiresSeconds = (Math.floor(clock.now().getTime() / HOUR_MS) * HOUR_MS + DAY_MS) / 1000;
  const signature = getSignature(config, id, isBlurred, expiresSeconds);
  const getUrl = (variant: PhotoVariant): string =>
    `${config.publicUrl}/media/${id}/${isBlurred ? 'blurred' : variant}?expires=${expiresSeconds}&signature=${signature}`;
  return {
    id,
    url: getUrl('full'),
    thumbnailUrl: getUrl('thumbnail'),
    thumbhash,
    width,
    height,
    isBlurred,
  };
}

export interface PhotoRequest {
  id: string;
  variant: PhotoVariant;
  expires: number;
  signature: string;
}

export function isPhotoRequestValid(
  { config, clock }: SigningContext,
  { id, variant, expires, signature }: PhotoRequest,
): boolean {
  const signedValue = getSignedValue(id, variant === 'blurred', expires);
  return (
    expires * 1000 > clock.now().getTime() &&
    isSignatureValid(config, SIGNATURE_PURPOSE, signedValue, signature)
  );
}

/** Returns the upload id in one of this server's photo URLs, or null for any other text. */
export function parsePhotoUrl({ config }: SigningContext, url: string): string | null {
  const prefix = `${config.publicUrl}/media/`;
  const match =
    url.startsWith(prefix) &&
    /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?=\/)/.exec(url.slice(prefix.length));
  return match ? match[0] : null;
}

export function getPhotoKey(id: string, variant: PhotoVariant): string {
  return `${id}-${variant}.jpg`;
}
