import { and, eq, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { AccountContext } from '../core/context';
import { requireFound } from '../core/errors';
import { members } from '../db/schema';
import { nestSql } from '../db/sqlFragments';
import { isViewerApproved, viewerId } from './viewer';

/** Either of the two members has blocked the other. */
export function isBlockBetween(
  firstId: SQLWrapper | string,
  secondId: SQLWrapper | string,
): SQL<boolean> {
  return nestSql(sql<boolean>`
    exists (select from blocks block where block.blocker_id = ${firstId} and block.blocked_id = ${secondId})
    or exists (select from blocks block where block.blocker_id = ${secondId} and block.blocked_id = ${firstId})`);
}

/** `isBlockBetween` for the viewer. PostgreSQL reads the viewer's blocks once per query. */
export function isBlockedForViewer(memberId: SQLWrapper): SQL<boolean> {
  return nestSql(sql<boolean>`${memberId} in (
    select block.blocked_id from blocks block where block.blocker_id = ${viewerId}
    union all select block.blocker_id from blocks block where block.blocked_id = ${viewerId})`);
}

export function isFollowing(
  followerId: SQLWrapper | string,
  targetId: SQLWrapper | string,
): SQL<boolean> {
  // A scalar subquery is one index probe. `exists` may hash every follow of one side instead.
  return nestSql(sql<boolean>`coalesce((select true from follows follow
    where follow.follower_id = ${followerId} and follow.target_id = ${targetId}), false)`);
}

/** The row of `members` is approved and not hidden by reports. */
export const isMemberActive = nestSql(
  sql<boolean>`${members.status} = 'approved' and not ${members.isHidden}`,
);

const isVisibleToOthers = sql`${isMemberActive}
  and (${isViewerApproved} or not ${members.isProtected}) and not ${isBlockedForViewer(members.id)}`;

/** The viewer may open the profile in the row of `members`. */
export const isMemberVisible = nestSql(
  sql<boolean>`${members.id} = ${viewerId} or (${isVisibleToOthers})`,
);

/** The row of `members` may appear in the viewer's search results, map, lists and feeds. */
export const isMemberListed = nestSql(
  sql<boolean>`${isVisibleToOthers} and (not ${members.isPaused} or ${members.id} = ${viewerId})`,
);

/** Evaluates `predicate` on the member `memberId`, for a query that does not join `members`. */
export function matchesMember(
  memberId: SQLWrapper | string,
  predicate: SQL<boolean>,
): SQL<boolean> {
  return nestSql(
    sql<boolean>`coalesce((select ${predicate} from ${members} where ${members.id} = ${memberId}), false)`,
  );
}

/** The viewer gets blurred profile photos of the row of `members`. */
export const arePhotosBlurred =
  nestSql(sql<boolean>`coalesce(${members.blurPhotos}, ${members.isProtected})
  and ${members.id} <> ${viewerId} and not ${isFollowing(members.id, viewerId)}`);

/** The viewer gets only the counts of the follow lists of the row of `members`. */
export const areFollowListsHidden = nestSql(
  sql<boolean>`coalesce(${members.hideFollowLists}, ${members.isProtected}) and ${members.id} <> ${viewerId}`,
);

/** Whether the row of `members` has an open socket. Null when the member hides it. */
export const isMemberOnline = nestSql(sql<
  boolean | null
>`case when not ${members.hideOnlineState} then
  coalesce((select true from online_members online where online.member_id = ${members.id} limit 1), false) end`);

export interface VisibleMember {
  id: string;
  displayName: string;
  areFollowListsHidden: boolean;
}

export async function findVisibleMember(
  context: AccountContext,
  memberId: string,
): Promise<VisibleMember | undefined> {
  const [member] = await context.db
    .select({ id: members.id, displayName: members.displayName, areFollowListsHidden })
    .from(members)
    .where(and(eq(members.id, memberId), isMemberVisible))
    .execute(context.viewerParams);
  return member;
}

export async function requireVisibleMember(
  context: AccountContext,
  memberId: string,
): Promise<VisibleMember> {
  return requireFound(await findVisibleMember(context, memberId));
}
