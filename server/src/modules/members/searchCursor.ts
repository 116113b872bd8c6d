import { createCipheriv, createDecipheriv } from 'node:crypto';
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
// authenticated and deterministic. The plaintext is five doubles and a UUID, so its length is fixed.
const ALGORITHM = 'id-aes256-wrap';
const INITIAL_VALUE = Buffer.alloc(8, 0xa6);
const ID_OFFSET = 5 * Float64Array.BYTES_PER_ELEMENT;
const PLAINTEXT_LENGTH = ID_OFFSET + 16;

function deriveKey({ config, viewer }: RequestContext): Buffer {
  const scope = `${viewer.id}:${viewer.cityOverrideId}`;
  return Buffer.from(signValue(config, 'member-search-cursor', scope), 'base64url');
}

export function encryptCursor(
  context: RequestContext,
  origin: Coordinates,
  { chord, lat, lng, id }: Omit<SearchCursor, 'origin'>,
): string {
  const plaintext = Buffer.alloc(PLAINTEXT_LENGTH);
  [origin.lat, origin.lng, chord, lat, lng].forEach((value, index) =>
    plaintext.writeDoubleBE(value, index * Float64Array.BYTES_PER_ELEMENT),
  );
  plaintext.write(id.replaceAll('-', ''), ID_OFFSET, 'hex');
  const cipher = createCipheriv(ALGORITHM, deriveKey(context), INITIAL_VALUE);
  return Buffer.concat([cipher.update(plaintext), cipher.final()]).toString('base64url');
}

export function decryptCursor(context: RequestContext, cursor: string): SearchCursor {
  const decipher = createDecipheriv(ALGORITHM, deriveKey(context), INITIAL_VALUE);
  try {
    const plaintext = Buffer.concat([decipher.update(cursor, 'base64url'), decipher.final()]);
    const readValue = (index: number): number =>
      plaintext.readDoubleBE(index * Float64Array.BYTES_PER_ELEMENT);
    return {
      origin: { lat: readValue(0), lng: readValue(1) },
      chord: readValue(2),
      lat: readValue(3),
      lng: readValue(4),
      // PostgreSQL accepts a UUID without hyphens.
      id: plaintext.toString('hex', ID_OFFSET),
    };
  } catch {
    throw new InvalidCursorError();
  }
}
