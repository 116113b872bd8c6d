import { randomBytes } from 'node:crypto';
import { DAY_MS, PIN_RESET_DELAY_DAYS, SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { Input, Output } from '@carnation/contract';
import { hashToken } from '../../access/authenticate';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import { ApiError, requireFound } from '../../core/errors';
import { signValue } from '../../core/secrets';
import { withTransaction } from '../../db/transaction';
import type { PublicContext } from '../../http/route';
import { consumeCode, hashEmail, requireCorrectCode, sendCode } from './codes';
import { requireCorrectPin, requireUnchangedPin } from './pinCheck';
import { deletePin, findPinByEmail, schedulePinReset } from './pinRepository';
import { isAddressBanned, upsertAccount } from './repository';
import { getNetworkPrefix } from './networkPrefix';
import { insertSession } from './sessionRepository';
import { revokeAllSessions } from './sessions';

export async function requestCode(
  context: PublicContext,
  { email, language }: Input<'requestCode'>,
): Promise<Output<'requestCode'>> {
  const emailHash = hashEmail(context, email);
  await context.rateLimiter.consume(
    'codesPerIp',
    signValue(context.config, 'ip-address', getNetworkPrefix(context.ipAddress)),
  );
  await sendCode(context, { email, emailHash, language });
  return { expiresInSeconds: SIGN_IN_CODE_LIFETIME_MINUTES * 60 };
}

/** Returns the token of a new session. Only its hash is stored. */
export async function createSession(
  context: ServerContext,
  accountId: string,
  deviceName: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(context, { accountId, tokenHash: hashToken(token), deviceName });
  return token;
}

export async function verifyCode(
  context: PublicContext,
  { email, code, pin, deviceName }: Input<'verifyCode'>,
): Promise<Output<'verifyCode'>> {
  const storedCode = await requireCorrectCode(context, hashEmail(context, email), code);
  if (await isAddressBanned(context, email)) {
    await consumeCode(context, storedCode);
    throw new ApiError('account_banned', 'email belongs to a banned account that was deleted');
  }
  const storedPin = await findPinByEmail(context, email);
  const isResetDue = !!storedPin?.resetAt && storedPin.resetAt <= context.clock.now();
  const isPinReset = isResetDue && pin === undefined;
  if (storedPin && !isPinReset) {
    await requireCorrectPin(context, storedPin, pin, 'signIn');
  }
  return withTransaction(context, async transaction => {
    await consumeCode(transaction, storedCode);
    const accountId = await upsertAccount(transaction, email, storedCode.language);
    await requireUnchangedPin(transaction, accountId, storedPin);
    if (isPinReset) {
      await deletePin(transaction, accountId);
      await revokeAllSessions(transaction, accountId);
    }
    return { token: await createSession(transaction, accountId, deviceName) };
  });
}

export async function requestPinReset(
  context: PublicContext,
  { email, code }: Input<'requestPinReset'>,
): Promise<Output<'requestPinReset'>> {
  await requireCorrectCode(context, hashEmail(context, email), code);
  const { accountId } = requireFound(await findPinByEmail(context, email));
  const resetAt = getTimeFromNow(context.clock, PIN_RESET_DELAY_DAYS * DAY_MS);
  return { resetAt: (await schedulePinReset(context, accountId, resetAt)).toISOString() };
}
