import { and, eq, inArray, lte, not, or } from 'drizzle-orm';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { isFollowing, isMemberActive } from '../../access/memberVisibility';
import { canSeePresenceOf } from '../../access/presenceVisibility';
import { createViewerParams } from '../../access/viewer';
import type { ServerContext } from '../../core/context';
import { NIL_UUID } from '../../db/paging';
import { members, onlineMembers, presences } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';

export type PresenceRow = typeof presences.$inferSelect;

export interface PresenceOwner {
  /** As seen by a member whom the owner does not follow. */
  summary: MemberSummaryRow;
  allowedCityIds: string[];
}

/** Locks the member's row. Resolves to undefined for a member who may not appear on the map. */
export async function lockPresenceOwner(
  { db }: ServerContext,
  memberId: string,
): Promise<PresenceOwner | undefined> {
  const [row] = await db
    .select({
      summary: memberSummaryColumns,
      cityIds: {
        chosen: members.cityOverrideId,
        device: members.deviceCityId,
        home: members.homeCityId,
      },
    })
    .from(members)
    .where(and(eq(members.id, memberId), isMemberActive, not(members.isPaused)))
    .for('no key update')
    .execute(createViewerParams({ id: NIL_UUID, status: 'approved' }));
  return (
    row && {
      summary: row.summary,
      allowedCityIds: Object.values(row.cityIds).filter(id => id !== null),
    }
  );
}

export async function findPresence(
  { db }: ServerContext,
  memberId: string,
): Promise<PresenceRow | undefined> {
  const [presence] = await db.select().from(presences).where(eq(presences.memberId, memberId));
  return presence;
}

export async function upsertPresence({ db }: ServerContext, presence: PresenceRow): Promise<void> {
  await db
    .insert(presences)
    .values(presence)
    .onConflictDoUpdate({ target: presences.memberId, set: presence });
}

export function deletePresence({ db }: ServerContext, memberId: string): Promise<PresenceRow[]> {
  return db.delete(presences).where(eq(presences.memberId, memberId)).returning();
}

export async function deleteExpiredPresences({ db, clock }: ServerContext): Promise<void> {
  await db.delete(presences).where(lte(presences.expiresAt, clock.now()));
}

/** Returns the online members in `cityIds` or among `watcherIds` who may see the pin of `ownerId`. */
export function findAudience(
  { db }: ServerContext,
  ownerId: string,
  cityIds: string[],
  watcherIds: string[],
): Promise<{ id: string; isFollowedByOwner: boolean }[]> {
  return db
    .select({ id: members.id, isFollowedByOwner: isFollowing(ownerId, members.id) })
    .from(onlineMembers)
    .innerJoin(members, eq(members.id, onlineMembers.memberId))
    .where(
      and(
        or(inArray(members.currentCityId, cityIds), isAnyId(members.id, watcherIds)),
        canSeePresenceOf(ownerId),
      ),
    );
}
