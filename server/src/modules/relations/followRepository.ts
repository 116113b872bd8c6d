import type { FollowTarget, Paged, PagingQuery } from '@carnation/contract';
import { and, eq, not } from 'drizzle-orm';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { areFollowListsHidden, isMemberListed } from '../../access/memberVisibility';
import type { RequestContext, ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import { follows, members } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';

export type FollowDirection = 'followers' | 'following';

/** Serialises the follows and blocks between two members until the transaction ends. */
export async function lockMemberPair(
  { db }: ServerContext,
  firstId: string,
  secondId: string,
): Promise<void> {
  await db
    .select({ id: members.id })
    .from(members)
    .where(isAnyId(members.id, [firstId, secondId]))
    .orderBy(members.id)
    .for('no key update');
}

/** Resolves to false when the follow already exists. */
export async function insertFollow(
  { db, clock }: ServerContext,
  followerId: string,
  target: FollowTarget,
): Promise<boolean> {
  const result = await db
    .insert(follows)
    .values({ followerId, ...target, createdAt: clock.now() })
    .onConflictDoNothing();
  return result.rowCount === 1;
}

export async function deleteFollow(
  { db }: ServerContext,
  followerId: string,
  targetId: string,
): Promise<void> {
  await db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.targetId, targetId)));
}

export function findFollowList(
  { db, viewer, viewerParams }: RequestContext,
  direction: FollowDirection,
  memberId: string,
  paging: PagingQuery,
): Promise<Paged<MemberSummaryRow>> {
  const [ownerColumn, listedColumn] =
    direction === 'followers'
      ? [follows.memberId, follows.followerId]
      : [follows.followerId, follows.targetId];
  const keyset = createKeyset(follows.createdAt, listedColumn);
  // Without this, hidden follow lists could be rebuilt from the lists of other members.
  const isFollowPublic = memberId === viewer.id ? undefined : not(areFollowListsHidden);
  return keyset.readPage(paging, keysetParams =>
    db
      .select({ ...memberSummaryColumns, ...keyset.columns })
      .from(follows)
      .innerJoin(members, eq(members.id, listedColumn))
      .where(and(eq(ownerColumn, memberId), isMemberListed, isFollowPublic, keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}
