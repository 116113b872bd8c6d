import type { DeviceSession, Input, Paged, PagingQuery } from '@carnation/contract';
import type { AccountContext, ServerContext } from '../../core/context';
import { mapPage } from '../../db/paging';
import { disconnectSession } from '../../realtime/emit';
import { deleteAllSessions, deleteOwnSession, findSessionPage } from './sessionRepository';

export async function listSessions(
  context: AccountContext,
  paging: PagingQuery,
): Promise<Paged<DeviceSession>> {
  return mapPage(await findSessionPage(context, paging), session => ({
    id: session.id,
    deviceName: session.deviceName,
    isCurrent: session.id === context.viewer.sessionId,
    createdAt: session.createdAt.toISOString(),
    lastUsedAt: session.lastUsedAt.toISOString(),
  }));
}

export async function revokeSession(
  context: AccountContext,
  { id }: Input<'revokeSession'>,
): Promise<void> {
  if (await deleteOwnSession(context, id)) {
    disconnectSession(context, id);
  }
}

export function signOut(context: AccountContext): Promise<void> {
  return revokeSession(context, { id: context.viewer.sessionId });
}

export async function revokeAllSessions(
  context: ServerContext,
  accountId: string,
  excludedId?: string,
): Promise<void> {
  for (const { id } of await deleteAllSessions(context, accountId, excludedId)) {
    disconnectSession(context, id);
  }
}
