import type { FollowTarget, Paged, PagingQuery } from '@carnation/contract';
import { and, eq, not } from 'drizzle-orm';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { areFollowListsHidden, isMemberListed } from '../../access/memberVisibility';
import type { RequestContext, ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import { blocks, follows, members } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';

export type FollowDirection = 'followers' | 'following';
type BlockRow = typeof blocks.$inferSelect;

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

export async function hasBlock(
  { db }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  return (
    (await db.$count(
      blocks,
      and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)),
    )) > 0
  );
}

export async function insertBlock(
  { db, clock }: ServerContext,
  block: Omit<BlockRow, 'createdAt'>,
): Promise<void> {
  await db.insert(blocks).values({ ...block, createdAt: clock.now() });
}

/** Resolves to false when there was no such block. */
export async function deleteBlock(
  { db }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  return (
    (
      await db
        .delete(blocks)
        .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    ).rowCount === 1
  );
}

const blockKeyset = createKeyset(blocks.createdAt, blocks.blockedId);

export function findBlocks(
  { db, viewer }: RequestContext,
  paging: PagingQuery,
): Promise<Paged<{ block: BlockRow }>> {
  return blockKeyset.readPage(paging, keysetParams =>
    db
      .select({ block: blocks, ...blockKeyset.columns })
      .from(blocks)
      .where(and(eq(blocks.blockerId, viewer.id), blockKeyset.condition))
      .orderBy(...blockKeyset.order)
      .limit(blockKeyset.limit)
      .execute(keysetParams),
  );
}
