import { ANNOUNCED_CHANGES, POST_SCOPES } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn, selectIdOfType } from '../columns';
import { createMemberColumn, createSparseIndex } from '../references';
import { cities } from './cities';
import { events } from './events';
import { groups } from './groups';
import { pages } from './pages';
import { uploads } from './uploads';

export const postScopeEnum = pgEnum('post_scope', POST_SCOPES);
export const eventChangeEnum = pgEnum('event_change', ANNOUNCED_CHANGES);

export const posts = pgTable(
  'posts',
  {
    id: createIdColumn(),
    authorId: createMemberColumn(),
    scope: postScopeEnum().notNull(),
    /** The id of the group or page, or the author's id for the profile scope. */
    scopeId: uuid().notNull(),
    groupId: uuid()
      .generatedAlwaysAs(selectIdOfType('scope', 'group', 'scope_id'))
      .references(() => groups.id, { onDelete: 'cascade' }),
    pageId: uuid()
      .generatedAlwaysAs(selectIdOfType('scope', 'page', 'scope_id'))
      .references(() => pages.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    photoId: uuid().references(() => uploads.id),
    photoDescription: text().notNull().default(''),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    lat: doublePrecision(),
    lng: doublePrecision(),
    isComingOutStory: boolean().notNull().default(false),
    /** A row of `pinned_stories` refers to the post. Maintained by a trigger. */
    isPinned: boolean().notNull().default(false),
    /** The post's group is a support group, or was one since the post exists. Maintained by triggers. */
    isSupportPost: boolean().notNull().default(false),
    /** The author, if the post appears on their profile and in their followers' feeds. */
    profileId: uuid().generatedAlwaysAs(
      sql`case when scope <> 'page' and event_id is null and (is_pinned or not is_support_post) then author_id end`,
    ),
    /** Set on a post that announces a new, changed or cancelled event. */
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    eventChange: eventChangeEnum(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    isHidden: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
    editedAt: createTimeColumn(),
  },
  table => [
    index('posts_scope_index').on(table.scopeId, table.createdAt, table.id),
    index('posts_author_index').on(table.authorId, table.createdAt, table.id),
    index('posts_profile_index').on(table.profileId, table.createdAt, table.id),
    index('posts_city_index').on(table.cityId, table.createdAt, table.id),
    index('posts_map_index')
      .on(table.cityId, table.createdAt)
      .where(sql`${table.lat} is not null`),
    // The last three columns make the scan of the newest posts index-only.
    index('posts_newest_index').on(
      table.createdAt,
      table.id,
      table.scopeId,
      table.profileId,
      table.authorId,
    ),
    createSparseIndex('posts_group_index', table.groupId),
    createSparseIndex('posts_page_index', table.pageId),
    createSparseIndex('posts_photo_index', table.photoId),
    createSparseIndex('posts_event_index', table.eventId),
  ],
);

export const pinnedStories = pgTable('pinned_stories', {
  memberId: createMemberColumn().primaryKey(),
  postId: uuid()
    .notNull()
    .unique('pinned_stories_post_unique')
    .references(() => posts.id, { onDelete: 'cascade' }),
});

export const postLikes = pgTable(
  'post_likes',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    memberId: createMemberColumn(),
  },
  table => [
    primaryKey({ columns: [table.postId, table.memberId] }),
    index('post_likes_member_index').on(table.memberId, table.postId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: createIdColumn(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    authorId: createMemberColumn(),
    text: text().notNull(),
    isHidden: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('comments_post_index').on(table.postId, table.createdAt, table.id),
    index('comments_author_index').on(table.authorId, table.id),
  ],
);
