import { randomBytes } from 'node:crypto';
import type { Input, Output } from '@carnation/contract';
import type { AccountContext } from '../../core/context';
import { withTransaction } from '../../db/transaction';
import { hashPin, requireUnchangedPin, requireViewerPin } from './pinCheck';
import { deletePin, findPin, insertPin } from './pinRepository';
import type { StoredPin } from './pinRepository';
import { revokeAllSessions } from './sessions';

/** Other sessions end, because their devices lock with the previous PIN or with none. */
function replacePin(
  context: AccountContext,
  previousPin: StoredPin | undefined,
  nextPin: Pick<StoredPin, 'salt' | 'pinHash'> | null,
): Promise<void> {
  const { id: accountId, sessionId } = context.viewer;
  return withTransaction(context, async transaction => {
    await requireUnchangedPin(transaction, accountId, previousPin);
    await deletePin(transaction, accountId);
    if (nextPin) {
      await insertPin(transaction, { accountId, ...nextPin });
    }
    await revokeAllSessions(transaction, accountId, sessionId);
  });
}

export async function getPinStatus(context: AccountContext): Promise<Output<'getPinStatus'>> {
  const storedPin = await findPin(context, context.viewer.id);
  return { hasPin: !!storedPin, resetAt: storedPin?.resetAt?.toISOString() ?? null };
}

export async function setPin(
  context: AccountContext,
  { pin, currentPin }: Input<'setPin'>,
): Promise<void> {
  // Defaulting to `pin` makes a repeated request for the first PIN succeed.
  const previousPin = await requireViewerPin(context, currentPin ?? pin);
  const salt = randomBytes(16).toString('base64url');
  await replacePin(context, previousPin, { salt, pinHash: await hashPin(context, pin, salt) });
}

export async function verifyPin(
  context: AccountContext,
  { pin }: Input<'verifyPin'>,
): Promise<void> {
  await requireViewerPin(context, pin);
}

export async function removePin(
  context: AccountContext,
  { pin }: Input<'removePin'>,
): Promise<void> {
  const previousPin = await requireViewerPin(context, pin);
  if (previousPin) {
    await replacePin(context, previousPin, null);
  }
}
