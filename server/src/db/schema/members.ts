import { IDENTITIES, MEMBER_STATUSES, REVIEW_STATES } from '@carnation/contract';
import type { MessageLifetimeHours } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../columns';
import { accounts } from './accounts';
import { cities } from './cities';
import { searchPoints } from './search';
import { uploads } from './uploads';

export const memberStatusEnum = pgEnum('member_status', MEMBER_STATUSES);
export const identityEnum = pgEnum('member_identity', IDENTITIES);
export const reviewStateEnum = pgEnum('review_state', REVIEW_STATES);

export const members = pgTable(
  'members',
  {
    id: uuid()
      .primaryKey()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    status: memberStatusEnum().notNull().default('pending'),
    statusReason: text(),
    statusChangedAt: createTimeColumn().notNull(),
    /** Hidden by reports until a moderator decides. */
    isHidden: boolean().notNull().default(false),

    displayName: text().notNull(),
    searchName: text().notNull(),
    birthDate: date({ mode: 'string' }).notNull(),
    identity: identityEnum().notNull(),
    pronouns: text().notNull().default(''),
    bio: text().notNull().default(''),
    interests: text().array().notNull().default([]),
    searchInterests: text().array().notNull().default([]),
    /** The first approved profile photo. Maintained by a trigger. */
    avatarId: uuid().references(() => uploads.id),

    homeCityId: text()
      .notNull()
      .references(() => cities.id),
    /** The nearest city within 50 km of the device's grid cell. */
    deviceCityId: text().references(() => cities.id),
    /** The city nearest to the device's grid cell, at any distance. */
    nearestCityId: text().references(() => cities.id),
    cityOverrideId: text().references(() => cities.id),
    currentCityId: text()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(city_override_id, device_city_id, home_city_id)`),
    /** Centre of the device's grid cell. The exact position is never stored. */
    cellLat: doublePrecision(),
    cellLng: doublePrecision(),

    // The trigger derive_member_location maintains these four columns.
    isProtected: boolean().notNull().default(true),
    /** Whether the search position is the grid cell. If not, `distanceKm` is null. */
    hasDistance: boolean().notNull().default(false),
    /** Where others find the member: the grid cell, or the centre of the current city. */
    searchLat: doublePrecision().notNull().default(0),
    searchLng: doublePrecision().notNull().default(0),

    // Null in these three means that the member has not chosen, and isProtected decides.
    hideDistance: boolean(),
    blurPhotos: boolean(),
    hideFollowLists: boolean(),
    hideOnlineState: boolean().notNull().default(false),
    isPaused: boolean().notNull().default(false),
    invisible: boolean().notNull().default(false),
    shareReadReceipts: boolean().notNull().default(true),
    showNotificationPreviews: boolean().notNull().default(false),
    defaultMessageLifetimeHours: integer().$type<MessageLifetimeHours>(),
    /** Notifications up to this time are read, whatever their `isRead` says. */
    notificationsReadUntil: createTimeColumn(),

    followerCount: integer().notNull().default(0),
    followingCount: integer().notNull().default(0),
    consentedAt: createTimeColumn().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('members_review_queue_index')
      .on(table.statusChangedAt, table.id)
      .where(sql`${table.status} = 'pending'`),
    foreignKey({
      name: 'members_search_point_fk',
      columns: [table.searchLat, table.searchLng],
      foreignColumns: [searchPoints.lat, searchPoints.lng],
    }),
    index('members_search_point_index').on(table.searchLat, table.searchLng, table.id),
    index('members_search_interests_index')
      .using('gin', table.searchInterests)
      .with({ fastupdate: false }),
    index('members_birth_date_index').on(table.birthDate),
    index('members_identity_index').on(table.identity),
    index('members_newest_index').on(table.createdAt),
    index('members_banned_index')
      .on(table.statusChangedAt, table.id)
      .where(sql`${table.status} = 'banned'`),
    index('members_status_change_index').on(table.statusChangedAt, table.id),
    index('members_avatar_index').on(table.avatarId),
    check('members_cell_complete', sql`(${table.cellLat} is null) = (${table.cellLng} is null)`),
  ],
);

export const profilePhotos = pgTable(
  'profile_photos',
  {
    id: uuid()
      .primaryKey()
      .references(() => uploads.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    /** A replacement has the order of the photo that it replaces. */
    sortOrder: integer().notNull(),
    review: reviewStateEnum().notNull().default('pending'),
    rejectionReason: text(),
    /** Hidden by reports until a moderator decides. */
    isHidden: boolean().notNull().default(false),
    replacesPhotoId: uuid().references((): AnyPgColumn => profilePhotos.id, {
      onDelete: 'set null',
    }),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('profile_photos_member_index').on(table.memberId, table.sortOrder),
    index('profile_photos_replaced_index')
      .on(table.replacesPhotoId)
      .where(sql`${table.replacesPhotoId} is not null`),
    index('profile_photos_review_queue_index')
      .on(table.createdAt, table.id)
      .where(sql`${table.review} = 'pending'`),
  ],
);

/** One row per member and server instance that holds an open socket of that member. */
export const onlineMembers = pgTable(
  'online_members',
  {
    memberId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    instanceId: uuid().notNull(),
    seenAt: createTimeColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.memberId, table.instanceId] })],
);
