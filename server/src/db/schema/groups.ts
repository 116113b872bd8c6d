import { GROUP_CATEGORIES } from '@carnation/contract';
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
import { createIdColumn, createTimeColumn } from '../columns';
import { createMemberColumn } from '../references';
import { cities } from './cities';
import { members } from './members';
import { selectNameNgrams } from './search';

export const groupCategoryEnum = pgEnum('group_category', GROUP_CATEGORIES);

export const groups = pgTable(
  'groups',
  {
    id: createIdColumn(),
    name: text().notNull(),
    searchName: text().notNull(),
    category: groupCategoryEnum().notNull(),
    description: text().notNull().default(''),
    // The fixed coming-out group has no city and no owner.
    cityId: text().references(() => cities.id),
    ownerId: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** Optional meeting point. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    memberCount: integer().notNull().default(0),
    isHidden: boolean().notNull().default(false),
    /** Set while the job purge_group deletes the dependent rows. */
    isDeleted: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('groups_owner_index').on(table.ownerId),
    index('groups_city_index').on(table.cityId, table.createdAt, table.id),
    index('groups_category_index').on(table.category, table.createdAt, table.id),
    index('groups_newest_index').on(table.createdAt, table.id),
    index('groups_name_index')
      .using('gin', selectNameNgrams(sql`search_name`))
      .with({ fastupdate: false }),
  ],
);

export const groupMembers = pgTable(
  'group_members',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    memberId: createMemberColumn(),
    joinedAt: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.groupId, table.memberId] }),
    index('group_members_group_index').on(table.groupId, table.joinedAt, table.memberId),
    index('group_members_member_index').on(table.memberId, table.joinedAt, table.groupId),
  ],
);

/** Members whom the owner removed. They cannot join while their row exists. */
export const groupRemovals = pgTable(
  'group_removals',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    memberId: createMemberColumn(),
    removedAt: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.memberId, table.groupId] }),
    index('group_removals_group_index').on(table.groupId, table.removedAt, table.memberId),
  ],
);
