import { not, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { AccountContext } from '../core/context';
import { requireFound } from '../core/errors';
import { comments, events, groups, pages, posts } from '../db/schema';
import { nestSql } from '../db/sqlFragments';
import { isBlockBetween, isMemberActive, isMemberListed, matchesMember } from './memberVisibility';
import { isViewerApproved, viewerId } from './viewer';

type ContentTable = typeof groups | typeof pages | typeof events | typeof posts | typeof comments;

/** Evaluates `predicate` on the row `id` of `table`. True when `id` is null. */
function matchesParent(table: ContentTable, id: SQLWrapper, predicate: SQL): SQL {
  return sql`(${id} is null or coalesce((select ${predicate} from ${table} where ${table.id} = ${id}), false))`;
}

/** Anyone with an e-mail address can become pending, so high-risk countries need an approved viewer. */
export function isCityVisible(cityId: SQLWrapper | string): SQL<boolean> {
  return nestSql(sql<boolean>`${isViewerApproved}
    or not coalesce((select city.is_high_risk from cities city where city.id = ${cityId}), false)`);
}

export function isViewerInGroup(groupId: SQLWrapper | string): SQL<boolean> {
  return nestSql(sql<boolean>`exists (select from group_members membership
    where membership.group_id = ${groupId} and membership.member_id = ${viewerId})`);
}

export const isGroupVisible = nestSql(sql<boolean>`not ${groups.isDeleted} and (
  ${groups.ownerId} is not distinct from ${viewerId}
  or (not ${groups.isHidden} and ${isCityVisible(groups.cityId)}))`);

/** Blocks do not apply: hiding a page after a block would reveal its owner. */
export const isPageVisible = nestSql(sql<boolean>`not ${pages.isDeleted} and (
  ${pages.ownerId} = ${viewerId}
  or (not ${pages.isHidden} and ${isCityVisible(pages.cityId)} and ${matchesMember(pages.ownerId, isMemberActive)}))`);

/** Content that withholds its author must stay visible after a block: hiding it would identify the author. */
function isAuthorAdmitted(authorId: SQLWrapper, isAuthorWithheld: SQL): SQL<boolean> {
  return matchesMember(
    authorId,
    sql`${isMemberListed} or (${isMemberActive} and ${isAuthorWithheld})`,
  );
}

/**
 * A block keeps `ownerId` from deleting what `authorId` wrote, so that content is hidden from every
 * other member too. It must not apply to a page, where the effect would reveal the owner.
 */
function canOwnerModerate(ownerId: SQLWrapper, authorId: SQLWrapper): SQL {
  return not(isBlockBetween(ownerId, authorId));
}

/** A deleted host may have been a support group. */
const isEventCreatorWithheld = sql`(${events.hostId} is null or exists (select from groups host
  where host.id = ${events.hostGroupId} and host.category = 'support'))`;
const isSupportAnnouncement = sql`${posts.isSupportPost} and ${posts.eventId} is not null`;

const isGroupEventVisible = sql`${isGroupVisible}
  and (${groups.category} = 'support' or ${canOwnerModerate(groups.ownerId, events.creatorId)})`;

export const isEventVisible =
  nestSql(sql<boolean>`${events.creatorId} is not distinct from ${viewerId} or (
  not ${events.isHidden} and ${isCityVisible(events.cityId)}
  and (${events.hostType} = 'page' or ${events.creatorId} is null or ${isAuthorAdmitted(events.creatorId, isEventCreatorWithheld)})
  and ${matchesParent(groups, events.hostGroupId, isGroupEventVisible)}
  and ${matchesParent(pages, events.hostPageId, isPageVisible)})`);

const isGroupPostVisible = sql`${isGroupVisible} and (${isViewerApproved} or ${groups.category} <> 'support')
  and (${isSupportAnnouncement} or ${canOwnerModerate(groups.ownerId, posts.authorId)})`;

export const isPostVisible = nestSql(sql<boolean>`${posts.authorId} = ${viewerId} or (
  not ${posts.isHidden} and ${isCityVisible(posts.cityId)}
  and (${posts.scope} = 'page' or ${isAuthorAdmitted(posts.authorId, isSupportAnnouncement)})
  and ${matchesParent(groups, posts.groupId, isGroupPostVisible)}
  and ${matchesParent(pages, posts.pageId, isPageVisible)}
  and ${matchesParent(events, posts.eventId, sql`not ${events.isHidden} and ${isCityVisible(events.cityId)}`)})`);

const canOwnersModerateComment = sql`(${posts.scope} = 'page' or ${posts.eventId} is not null
    or ${canOwnerModerate(posts.authorId, comments.authorId)})
  and ${matchesParent(groups, posts.groupId, canOwnerModerate(groups.ownerId, comments.authorId))}`;

/** For the comments of a post that the viewer is known to see. */
export const isCommentListed = nestSql(sql<boolean>`${comments.authorId} = ${viewerId}
  or (not ${comments.isHidden} and ${matchesMember(comments.authorId, isMemberListed)}
    and ${matchesParent(posts, comments.postId, canOwnersModerateComment)})`);

export const isCommentVisible = nestSql(
  sql<boolean>`${isCommentListed} and ${matchesParent(posts, comments.postId, isPostVisible)}`,
);

/** Creates a function that returns the row `id` of `table`, or throws 404 when `isVisible` is false. */
function createVisibleRowReader<Table extends ContentTable>(
  table: Table,
  isVisible: SQL<boolean>,
): (context: AccountContext, id: string) => Promise<Table['$inferSelect']> {
  return async ({ db, viewerParams }, id) => {
    const [row] = await db
      .select()
      .from(table as ContentTable)
      .where(sql`${table.id} = ${id} and ${isVisible}`)
      .execute(viewerParams);
    return requireFound(row) as Table['$inferSelect'];
  };
}

export const requireVisibleGroup = createVisibleRowReader(groups, isGroupVisible);
export const requireVisiblePage = createVisibleRowReader(pages, isPageVisible);
export const requireVisibleEvent = createVisibleRowReader(events, isEventVisible);
export const requireVisiblePost = createVisibleRowReader(posts, isPostVisible);
export const requireVisibleComment = createVisibleRowReader(comments, isCommentVisible);
