import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Config } from './config';

type SecretKeys = Pick<Config, 'secretKey' | 'previousSecretKeys'>;

/** Returns a keyed hash of `value`. `purpose` keeps a hash made for one use invalid for any other. */
export function signValue(
  config: Pick<Config, 'secretKey'>,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', config.secretKey).update(`${purpose}\0${value}`).digest('base64url');
}

/** Returns `signValue` under the current key and then each previous key, for matching a stored hash. */
export function signWithAllKeys(config: SecretKeys, purpose: string, value: string): string[] {
  return [config.secretKey, ...config.previousSecretKeys].map(secretKey =>
    signValue({ secretKey }, purpose, value),
  );
}

/** Accepts a signature made with the current key or a previous one. */
export function isSignatureValid(
  config: SecretKeys,
  purpose: string,
  value: string,
  signature: string,
): boolean {
  const actual = Buffer.from(signature);
  return signWithAllKeys(config, purpose, value).some(
    expected => actual.length === expected.length && timingSafeEqual(actual, Buffer.from(expected)),
  );
}
