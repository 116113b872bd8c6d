import { scrypt, timingSafeEqual } from 'node:crypto';
import { getPinDelayMs } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import type { AccountContext, ServerContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { signValue, signWithAllKeys } from '../../core/secrets';
import { withTransaction } from '../../db/transaction';
import { lockAccount } from '../account/repository';
import {
  findPin,
  findPinAttempts,
  recordCorrectPin,
  updatePinHash,
  upsertPinAttempts,
} from './pinRepository';
import type { PinAttemptKey, StoredPin } from './pinRepository';

const PIN_PURPOSE = 'pin';
const HASH_LENGTH_BYTES = 32;
const SCRYPT_OPTIONS = { cost: 2 ** 15, maxmem: 64 * 1024 * 1024 };

function deriveHash(signedPin: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(signedPin, salt, HASH_LENGTH_BYTES, SCRYPT_OPTIONS, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('base64url')),
    );
  });
}

/** Keyed with SECRET_KEY: the PIN space is small enough to search from a database copy otherwise. */
export function hashPin({ config }: ServerContext, pin: string, salt: string): Promise<string> {
  return deriveHash(signValue(config, PIN_PURPOSE, pin), salt);
}

/** Also accepts a hash that was made with a previous SECRET_KEY, and renews it with the current one. */
async function comparePin(
  context: ServerContext,
  storedPin: StoredPin,
  pin: string,
): Promise<boolean> {
  const { salt, pinHash } = storedPin;
  const hashes = await Promise.all(
    signWithAllKeys(context.config, PIN_PURPOSE, pin).map(signedPin => deriveHash(signedPin, salt)),
  );
  const keyIndex = hashes.findIndex(hash =>
    timingSafeEqual(Buffer.from(hash), Buffer.from(pinHash)),
  );
  if (keyIndex > 0) {
    await updatePinHash(context, { ...storedPin, pinHash: await hashPin(context, pin, salt) });
  }
  return keyIndex >= 0;
}

/** Locks the account until `transaction` ends, and throws unless its PIN is still `expectedPin`. */
export async function requireUnchangedPin(
  transaction: ServerContext,
  accountId: string,
  expectedPin: StoredPin | undefined,
): Promise<void> {
  await lockAccount(transaction, accountId);
  if ((await findPin(transaction, accountId))?.salt !== expectedPin?.salt) {
    throw new ApiError('conflict', 'the PIN changed during the request');
  }
}

/** Counts a failure before the PIN is compared, so that concurrent attempts share the limit. */
function claimPinAttempt(
  context: ServerContext,
  storedPin: StoredPin,
  key: PinAttemptKey,
): Promise<void> {
  return withTransaction(context, async transaction => {
    const { clock } = transaction;
    await requireUnchangedPin(transaction, key.accountId, storedPin);
    const attempts = await findPinAttempts(transaction, key);
    const remainingMs = (attempts?.lockedUntil?.getTime() ?? 0) - clock.now().getTime();
    if (remainingMs > 0) {
      const retryAfterSeconds = Math.ceil(remainingMs / 1000);
      throw new ApiError('pin_locked', `pin is not checked for ${retryAfterSeconds} s`, {
        retryAfterSeconds,
      });
    }
    const failureCount = (attempts?.failureCount ?? 0) + 1;
    const delayMs = getPinDelayMs(failureCount);
    const lockedUntil = delayMs > 0 ? getTimeFromNow(clock, delayMs) : null;
    await upsertPinAttempts(transaction, { ...key, failureCount, lockedUntil });
  });
}

/** `context` must be outside a transaction, because a rollback would discard the counted failure. */
export async function requireCorrectPin(
  context: ServerContext,
  storedPin: StoredPin,
  pin: string | undefined,
  scope: PinAttemptKey['scope'],
): Promise<void> {
  const { accountId, resetAt } = storedPin;
  if (pin === undefined) {
    const details = resetAt ? { resetAt: resetAt.toISOString() } : undefined;
    throw new ApiError('pin_required', 'the account has a PIN and none was sent', details);
  }
  await claimPinAttempt(context, storedPin, { accountId, scope });
  if (!(await comparePin(context, storedPin, pin))) {
    throw new ApiError('invalid_pin', 'pin is wrong');
  }
  await recordCorrectPin(context, { accountId, scope });
}

/** Checks `pin` if the viewer's account has one, and returns the stored PIN. */
export async function requireViewerPin(
  context: AccountContext,
  pin: string | undefined,
): Promise<StoredPin | undefined> {
  const storedPin = await findPin(context, context.viewer.id);
  if (storedPin) {
    await requireCorrectPin(context, storedPin, pin, 'session');
  }
  return storedPin;
}
