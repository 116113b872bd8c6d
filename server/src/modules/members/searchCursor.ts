import { createCipheriv, createDecipheriv, hash } from 'node:crypto';
import type { Coordinates } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { signValue } from '../../core/secrets';
import { InvalidCursorError } from '../../db/paging';

/** The sort key of a page's last member. `origin` keeps the order stable while the viewer moves. */
export interface SearchCursor extends Coordinates {
  origin: Coordinates;
  chord: number;
  id: string;
}

// A cursor holds another member's grid cell, so it is encrypted. AES key wrap (RFC 3394) is
// authenticated and deterministic, and the fixed length hides the number of digits.
const ALGORITHM = 'id-aes256-wrap';
const INITIAL_VALUE = Buffer.alloc(8, 0xa6);
const PLAINTEXT_LENGTH = 224;

function deriveKey({ config, viewer }: RequestContext): Buffer {
  const scope = `${viewer.id}:${viewer.cityOverrideId}`;
  return hash('sha256', signValue(config, 'member-search-cursor', scope), 'buffer');
}

export function encryptCursor(
  context: RequestContext,
  origin: Coordinates,
  { chord, lat, lng, id }: Omit<SearchCursor, 'origin'>,
): string {
  const cursor = { origin: { lat: origin.lat, lng: origin.lng }, chord, lat, lng, id };
  const cipher = createCipheriv(ALGORITHM, deriveKey(context), INITIAL_VALUE);
  const plaintext = JSON.stringify(cursor).padEnd(PLAINTEXT_LENGTH);
  return Buffer.concat([cipher.update(plaintext), cipher.final()]).toString('base64url');
}

export function decryptCursor(context: RequestContext, cursor: string): SearchCursor {
  const decipher = createDecipheriv(ALGORITHM, deriveKey(context), INITIAL_VALUE);
  try {
    const plaintext = Buffer.concat([decipher.update(cursor, 'base64url'), decipher.final()]);
    return JSON.parse(plaintext.toString()) as SearchCursor;
  } catch {
    throw new InvalidCursorError();
  }
}
