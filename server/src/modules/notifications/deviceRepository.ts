import type { Input } from '@carnation/contract';
import type { AccountContext } from '../../core/context';
import { deviceTokens } from '../../db/schema';

export async function upsertDeviceToken(
  { db, viewer }: AccountContext,
  device: Input<'setDeviceToken'>,
): Promise<void> {
  await db
    .insert(deviceTokens)
    .values({ sessionId: viewer.sessionId, ...device })
    .onConflictDoUpdate({ target: deviceTokens.sessionId, set: device });
}
