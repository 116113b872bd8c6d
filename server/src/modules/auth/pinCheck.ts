import { scrypt, timingSafeEqual } from 'node:crypto';
import { getPinDelayMs } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import type { AccountContext, ServerContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { signValue } from '../../core/secrets';
import { withTransaction } from '../../db/transaction';
import { findPin, findPinAttempts, recordCorrectPin, upsertPinAttempts } from './pinRepository';
import type { PinAttemptKey, StoredPin } from './pinRepository';
import { lockAccount } from './repository';

const HASH_LENGTH_BYTES = 32;
const SCRYPT_OPTIONS = { cost: 2 ** 15, maxmem: 64 * 1024 * 1024 };

/** Keyed with SECRET_KEY: the PIN space is small enough to search from a database copy otherwise. */
export function hashPin({ config }: ServerContext, pin: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(signValue(config, 'pin', pin), salt, HASH_LENGTH_BYTES, SCRYPT_OPTIONS, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('base64url')),
    );
  });
}

/** Locks the account until `transaction` ends, and throws unless its PIN is still `expectedPin`. */
export async function requireUnchangedPin(
  transaction: ServerContext,
  accountId: string,
  expectedPin: StoredPin | undefined,
): Promise<void> {
  await lockAccount(transaction, accountId);
  if ((await findPin(transaction, accountId))?.pinHash !== expectedPin?.pinHash) {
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
  const { accountId, salt, pinHash, resetAt } = storedPin;
  if (pin === undefined) {
    const details = resetAt ? { resetAt: resetAt.toISOString() } : undefined;
    throw new ApiError('pin_required', 'the account has a PIN and none was sent', details);
  }
  await claimPinAttempt(context, storedPin, { accountId, scope });
  if (!timingSafeEqual(Buffer.from(await hashPin(context, pin, salt)), Buffer.from(pinHash))) {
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
