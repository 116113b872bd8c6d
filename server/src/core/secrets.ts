import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Config } from './config';

/** Returns a keyed hash of `value`. `purpose` keeps a hash made for one use invalid for any other. */
export function signValue(
  config: Pick<Config, 'secretKey'>,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', config.secretKey).update(`${purpose}\0${value}`).digest('base64url');
}

export function isSignatureValid(
  config: Pick<Config, 'secretKey'>,
  purpose: string,
  value: string,
  signature: string,
): boolean {
  const expected = Buffer.from(signValue(config, purpose, value));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
