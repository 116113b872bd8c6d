import type { Input, Me } from '@carnation/contract';
import type { AccountContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { withRateLimit } from '../../core/rateLimiter';
import { signValue } from '../../core/secrets';
import { emitToAccount } from '../../realtime/emit';
import { getMe } from '../account/me';
import { getAccountRows } from '../account/repository';
import { consumeCode, requireCorrectCode, sendCode } from './codes';
import { requireViewerPin } from './pinCheck';
import { isAddressBanned, updateEmail } from './repository';

/** Binds a code to the session that passed the PIN check, and keeps it invalid for sign-in. */
function getCodeKey({ config, viewer }: AccountContext, email: string): string {
  return signValue(config, 'email-change', viewer.sessionId + email);
}

/** Does not look `email` up, so neither the response nor its timing depends on who uses it. */
export async function requestEmailChange(
  context: AccountContext,
  { email, pin }: Input<'requestEmailChange'>,
): Promise<void> {
  await requireViewerPin(context, pin);
  const { id, language } = (await getAccountRows(context, context.viewer.id)).account;
  // The same limit also applies per account, which could otherwise mail any number of addresses.
  await withRateLimit(context.rateLimiter, 'codesPerAddress', id, () =>
    sendCode(context, { email, emailHash: getCodeKey(context, email), language }),
  );
}

/** Only the holder of the mailbox learns that `email` is unavailable, as signing in would show. */
export async function confirmEmailChange(
  context: AccountContext,
  { email, code }: Input<'confirmEmailChange'>,
): Promise<Me> {
  await consumeCode(context, await requireCorrectCode(context, getCodeKey(context, email), code));
  const isBanned = await isAddressBanned(context, email);
  if (isBanned || !(await updateEmail(context, context.viewer.id, email))) {
    throw new ApiError('email_unavailable', 'email cannot be used for this account');
  }
  emitToAccount(context, context.viewer.id, 'account.changed');
  return getMe(context);
}
