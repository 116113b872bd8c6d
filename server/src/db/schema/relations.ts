import { FOLLOW_TARGET_TYPES } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimeColumn, selectIdOfType } from '../columns';
import { createMemberColumn, createSparseIndex } from '../references';
import { groups } from './groups';
import { members } from './members';
import { pages } from './pages';

export const followTargetTypeEnum = pgEnum('follow_target_type', FOLLOW_TARGET_TYPES);

export const follows = pgTable(
  'follows',
  {
    followerId: createMemberColumn(),
    targetType: followTargetTypeEnum().notNull(),
    targetId: uuid().notNull(),
    memberId: uuid()
      .generatedAlwaysAs(selectIdOfType('target_type', 'user', 'target_id'))
      .references(() => members.id, { onDelete: 'cascade' }),
    pageId: uuid()
      .generatedAlwaysAs(selectIdOfType('target_type', 'page', 'target_id'))
      .references(() => pages.id, { onDelete: 'cascade' }),
    groupId: uuid()
      .generatedAlwaysAs(selectIdOfType('target_type', 'group', 'target_id'))
      .references(() => groups.id, { onDelete: 'cascade' }),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.followerId, table.targetId] }),
    check('follows_distinct_members', sql`${table.followerId} <> ${table.targetId}`),
    index('follows_follower_index').on(table.followerId, table.createdAt, table.targetId),
    index('follows_member_index').on(table.memberId, table.createdAt, table.followerId),
    index('follows_page_index')
      .on(table.pageId, table.createdAt, table.followerId)
      .where(sql`${table.pageId} is not null`),
    createSparseIndex('follows_group_index', table.groupId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: createMemberColumn(),
    blockedId: createMemberColumn(),
    /** The name that the blocker could see when blocking. Empty if the profile was hidden from them. */
    blockedName: text().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    check('blocks_distinct_members', sql`${table.blockerId} <> ${table.blockedId}`),
    index('blocks_blocked_index').on(table.blockedId, table.blockerId),
  ],
);
