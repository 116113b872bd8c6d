import type { Paged, PageType, PagingQuery, PostDestination } from '@carnation/contract';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isCityVisible, isPostVisible } from '../../access/contentVisibility';
import { memberSummaryColumns } from '../../access/memberSummary';
import { canDeletePost } from '../../access/postRights';
import { viewerId } from '../../access/viewer';
import type { RequestContext } from '../../core/context';
import { prepareQuery } from '../../db/database';
import { prepareListQuery } from '../../db/listQuery';
import type { ListQuery } from '../../db/listQuery';
import { createKeyset } from '../../db/paging';
import { events, groupMembers, groups, members, pages, postLikes, posts } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';
import { selectPhoto } from '../../storage/photoUrls';

interface AnnouncedEvent {
  id: string;
  title: string;
  venue: string;
  startAt: string;
  cityId: string;
  isCancelled: boolean;
}

export const postKeyset = createKeyset(posts.createdAt, posts.id);

/** The subquery hides the value from the planner, which then keeps one plan for every request. */
export const rowLimit = sql`(select ${postKeyset.limit}::integer)`;

const postColumns = {
  id: posts.id,
  scope: posts.scope,
  scopeId: posts.scopeId,
  text: posts.text,
  photo: selectPhoto(posts.photoId),
  photoDescription: posts.photoDescription,
  cityId: posts.cityId,
  lat: posts.lat,
  lng: posts.lng,
  isComingOutStory: posts.isComingOutStory,
  isPinned: posts.isPinned,
  likeCount: posts.likeCount,
  commentCount: posts.commentCount,
  isHidden: posts.isHidden,
  createdAt: posts.createdAt,
  editedAt: posts.editedAt,
  author: memberSummaryColumns,
  scopeName: sql<string>`coalesce(${groups.name}, ${pages.name}, '')`,
  pageType: sql<PageType | null>`${pages.type}`,
  isPageVerified: sql<boolean>`${pages.verified} is true`,
  canDelete: canDeletePost,
  eventChange: posts.eventChange,
  event: nestSql(sql<AnnouncedEvent | null>`
    select json_build_object('id', ${events.id}, 'title', ${events.title}, 'venue', ${events.venue},
      'startAt', ${events.startAt}, 'cityId', ${events.cityId}, 'isCancelled', ${events.isCancelled})
    from ${events} where ${events.id} = ${posts.eventId}`),
  isLiked: nestSql(sql<boolean>`coalesce((select true from ${postLikes}
    where ${postLikes.postId} = ${posts.id} and ${postLikes.memberId} = ${viewerId}), false)`),
};

export type PostRow = SelectResultFields<typeof postColumns>;

/** Prepares a query for the visible posts, newest first, among the uuid[] expression `postIds`. */
export function prepareVisiblePostQuery(name: string, postIds: SQL): ListQuery<PostRow[]> {
  return prepareListQuery(name, db =>
    db
      .select(postColumns)
      .from(posts)
      .innerJoin(members, eq(members.id, posts.authorId))
      .leftJoin(groups, eq(groups.id, posts.groupId))
      .leftJoin(pages, eq(pages.id, posts.pageId))
      .where(sql`${posts.id} = any(${postIds}) and ${isPostVisible}`)
      .orderBy(...postKeyset.order),
  );
}

const postsByIdQuery = prepareVisiblePostQuery(
  'find_posts_by_id',
  sql`(select ${sql.placeholder('postIds')}::uuid[])::uuid[]`,
);

/** Returns those of `postIds` that the viewer may see, newest first. */
export function findVisiblePosts(
  { db, viewerParams }: RequestContext,
  postIds: string[],
): Promise<PostRow[]> {
  return postsByIdQuery(db).execute({ ...viewerParams, postIds });
}

export type PostListReader = (
  context: RequestContext,
  sourceId: string,
  paging: PagingQuery,
) => Promise<Paged<PostRow>>;

/** `condition` selects the posts of the list by the placeholder `sourceId`. */
function createPostListReader(queryName: string, condition: SQL | undefined): PostListReader {
  const idQuery = prepareQuery(queryName, db =>
    db
      .select(postKeyset.columns)
      .from(
        sql`(
      select ${posts.id}, ${posts.createdAt} from ${posts}
      where ${and(condition, postKeyset.condition, isPostVisible)}
      order by ${sql.join(postKeyset.order, sql`, `)} limit ${rowLimit}) ${posts}`,
      )
      .orderBy(...postKeyset.order),
  );
  return async (context, sourceId, paging) => {
    const { items, nextCursor } = await postKeyset.readPage(paging, keysetParams =>
      idQuery(context.db).execute({ ...context.viewerParams, ...keysetParams, sourceId }),
    );
    const postIds = items.map(item => item.cursorId);
    return { items: await findVisiblePosts(context, postIds), nextCursor };
  };
}

const sourcePlaceholder = sql.placeholder('sourceId');

export const findScopePosts = createPostListReader(
  'find_scope_posts',
  eq(posts.scopeId, sourcePlaceholder),
);
export const findProfilePosts = createPostListReader(
  'find_profile_posts',
  eq(posts.profileId, sourcePlaceholder),
);
export const findCityPosts = createPostListReader(
  'find_city_posts',
  and(
    eq(posts.cityId, sourcePlaceholder),
    isCityVisible(sourcePlaceholder),
    not(posts.isSupportPost),
  ),
);

export async function findPostDestinations({
  db,
  viewer,
}: RequestContext): Promise<PostDestination[]> {
  const ownedPages = await db
    .select({ id: pages.id, name: pages.name })
    .from(pages)
    .where(and(eq(pages.ownerId, viewer.id), not(pages.isDeleted)))
    .orderBy(pages.searchName);
  const joinedGroups = await db
    .select({
      id: groups.id,
      name: groups.name,
      isSupportGroup: sql<boolean>`${groups.category} = 'support'`,
    })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(and(eq(groupMembers.memberId, viewer.id), not(groups.isHidden), not(groups.isDeleted)))
    .orderBy(desc(groupMembers.joinedAt));
  return [
    ...ownedPages.map(page => ({ ...page, scope: 'page' as const, isSupportGroup: false })),
    ...joinedGroups.map(group => ({ ...group, scope: 'group' as const })),
  ];
}
