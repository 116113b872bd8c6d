import { mapWatchSchema } from '@carnation/contract';
import type { MemberSummaryRow } from '../../access/memberSummary';
import type { ServerContext } from '../../core/context';
import { runAfterCommit } from '../../db/transaction';
import type { MemberSocket } from '../../realtime/types';
import { getNearbyCityIds } from '../cities/directory';
import { toMemberPin } from './pins';
import { findAudience } from './presenceRepository';
import type { PresenceRow } from './presenceRepository';

const ROOM_PREFIX = 'map:';

/** A map's room only records interest. Events go to account rooms, after the visibility check. */
export function handleMapWatch(this: MemberSocket, payload: unknown): void {
  const { data } = mapWatchSchema.safeParse(payload);
  if (!data) {
    this.emit('error', {
      code: 'invalid_input',
      message: 'cityId must be a city id or null',
      clientId: null,
      retryAfterMs: null,
    });
    return;
  }
  [...this.rooms].filter(room => room.startsWith(ROOM_PREFIX)).forEach(room => this.leave(room));
  if (data.cityId) {
    void this.join(ROOM_PREFIX + data.cityId);
  }
}

/** Returns the accounts that show a map on which the pins of `cityId` appear. */
export async function findWatcherIds({ io }: ServerContext, cityId: string): Promise<string[]> {
  const rooms = getNearbyCityIds(cityId).map(id => ROOM_PREFIX + id);
  // An unreachable instance must not fail the request: open maps also refetch periodically.
  const sockets = await io
    .in(rooms)
    .fetchSockets()
    .catch(() => []);
  return sockets.map(socket => socket.data.accountId);
}

/** Sends `presence.changed` after the commit: the pin of `owner`, or its removal when `owner` is null. */
export async function broadcastPresence(
  context: ServerContext,
  presence: PresenceRow,
  owner: MemberSummaryRow | null,
): Promise<void> {
  const { memberId: userId, cityId } = presence;
  const cityIds = getNearbyCityIds(cityId);
  const audience = await findAudience(
    context,
    userId,
    cityIds,
    await findWatcherIds(context, cityId),
  );

  for (const isTrusted of [true, false]) {
    const accountIds = audience
      .filter(({ id, isFollowedByOwner }) => (isFollowedByOwner || id === userId) === isTrusted)
      .map(({ id }) => id);
    const pin =
      owner &&
      toMemberPin(context, presence, { ...owner, isBlurred: owner.isBlurred && !isTrusted });
    // Socket.IO sends to every socket when the list of rooms is empty.
    if (accountIds.length > 0) {
      runAfterCommit(context, ({ io }) => {
        io.to(accountIds).emit('presence.changed', { userId, cityId, pin });
      });
    }
  }
}
