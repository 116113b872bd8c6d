import type { Paged, PagingQuery } from '@carnation/contract';
import { and, eq, ne, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { isMemberListed } from '../../access/memberVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext, ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import { groupMembers, groupRemovals, members } from '../../db/schema';

export interface MembershipKey {
  groupId: string;
  memberId: string;
}

const MEMBER_LISTS = {
  current: {
    table: groupMembers,
    keyset: createKeyset(groupMembers.joinedAt, groupMembers.memberId, 'oldestFirst'),
  },
  removed: {
    table: groupRemovals,
    keyset: createKeyset(groupRemovals.removedAt, groupRemovals.memberId),
  },
};

function matchesKey(
  table: typeof groupMembers | typeof groupRemovals,
  key: MembershipKey,
): SQL | undefined {
  return and(eq(table.groupId, key.groupId), eq(table.memberId, key.memberId));
}

export function findGroupMembers(
  { db, viewerParams }: RequestContext,
  listName: keyof typeof MEMBER_LISTS,
  groupId: string,
  paging: PagingQuery,
): Promise<Paged<MemberSummaryRow>> {
  const { table, keyset } = MEMBER_LISTS[listName];
  const isListed = or(eq(members.id, viewerId), isMemberListed);
  return keyset.readPage(paging, keysetParams =>
    db
      .select({ ...memberSummaryColumns, ...keyset.columns })
      .from(members)
      .innerJoin(table, eq(members.id, table.memberId))
      .where(and(eq(table.groupId, groupId), isListed, keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

export async function isListedGroupMember(
  { db, viewerParams }: RequestContext,
  key: MembershipKey,
): Promise<boolean> {
  const rows = await db
    .select({ id: members.id })
    .from(groupMembers)
    .innerJoin(members, eq(members.id, groupMembers.memberId))
    .where(and(matchesKey(groupMembers, key), isMemberListed))
    .execute(viewerParams);
  return rows.length > 0;
}

/** Returns the longest-standing approved member other than `memberId`. */
export async function findSuccessorId(
  { db }: ServerContext,
  { groupId, memberId }: MembershipKey,
): Promise<string | undefined> {
  const [successor] = await db
    .select({ id: members.id })
    .from(groupMembers)
    .innerJoin(members, eq(members.id, groupMembers.memberId))
    .where(
      and(
        eq(groupMembers.groupId, groupId),
        ne(members.id, memberId),
        eq(members.status, 'approved'),
      ),
    )
    .orderBy(...MEMBER_LISTS.current.keyset.order)
    .limit(1);
  return successor?.id;
}

export async function insertMembership(
  { db, clock }: ServerContext,
  key: MembershipKey,
): Promise<void> {
  await db
    .insert(groupMembers)
    .values({ ...key, joinedAt: clock.now() })
    .onConflictDoNothing();
}

/** Resolves to false when there was no such membership. */
export async function deleteMembership(
  { db }: ServerContext,
  key: MembershipKey,
): Promise<boolean> {
  const result = await db.delete(groupMembers).where(matchesKey(groupMembers, key));
  return result.rowCount === 1;
}

export async function insertRemoval(
  { db, clock }: ServerContext,
  key: MembershipKey,
): Promise<void> {
  await db.insert(groupRemovals).values({ ...key, removedAt: clock.now() });
}

export async function deleteRemoval({ db }: ServerContext, key: MembershipKey): Promise<void> {
  await db.delete(groupRemovals).where(matchesKey(groupRemovals, key));
}
