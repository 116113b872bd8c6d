import { randomBytes, randomInt } from 'node:crypto';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { Input, Output } from '@carnation/contract';
import { hashToken } from '../../access/authenticate';
import { getTimeFromNow } from '../../core/clock';
import type { AccountContext, ServerContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { isSignatureValid, signValue } from '../../core/secrets';
import type { PublicContext } from '../../http/route';
import { getMailTexts } from '../../mail/mailTexts';
import { disconnectSession } from '../../realtime/emit';
import {
  claimSignInAttempt,
  deleteSession,
  deleteSignInCode,
  insertSession,
  isAddressBanned,
  upsertAccount,
  upsertSignInCode,
} from './repository';

const CODE_PURPOSE = 'sign-in-code';

export function hashEmail({ config }: ServerContext, email: string): string {
  return signValue(config, 'email', email);
}

/** The code is mailed directly and not through the job queue, so that it is never stored in clear. */
export async function requestCode(
  context: PublicContext,
  { email, language }: Input<'requestCode'>,
): Promise<Output<'requestCode'>> {
  const emailHash = hashEmail(context, email);
  await context.rateLimiter.consume(
    'codesPerIp',
    signValue(context.config, 'ip-address', context.ipAddress),
  );
  await context.rateLimiter.consume('codesPerAddress', emailHash);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(context, {
    emailHash,
    codeHash: signValue(context.config, CODE_PURPOSE, emailHash + code),
    language,
    attemptCount: 0,
    expiresAt: getTimeFromNow(context.clock, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  try {
    await context.mailer.send({ to: email, ...getMailTexts(language).formatCode(code) });
  } catch (error) {
    context.logger.error({ error }, 'sign-in code was not sent');
    await context.rateLimiter.refund('codesPerAddress', emailHash);
    throw new ApiError('service_unavailable', 'the mail server did not accept the message');
  }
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
  { email, code, deviceName }: Input<'verifyCode'>,
): Promise<Output<'verifyCode'>> {
  const emailHash = hashEmail(context, email);
  const storedCode = await claimSignInAttempt(context, emailHash);
  const isCorrect =
    storedCode &&
    isSignatureValid(context.config, CODE_PURPOSE, emailHash + code, storedCode.codeHash);
  if (!isCorrect || !(await deleteSignInCode(context, storedCode))) {
    throw new ApiError('invalid_code', 'code is wrong, expired or already used');
  }
  if (await isAddressBanned(context, emailHash)) {
    throw new ApiError('account_banned', 'email belongs to a banned account that was deleted');
  }
  const accountId = await upsertAccount(context, email, storedCode.language);
  return { token: await createSession(context, accountId, deviceName) };
}

export async function signOut(context: AccountContext): Promise<void> {
  await deleteSession(context, context.viewer.sessionId);
  disconnectSession(context, context.viewer.sessionId);
}
