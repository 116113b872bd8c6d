import { ATTENDANCE_STATES, HOST_TYPES } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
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
import { groups } from './groups';
import { members } from './members';
import { pages } from './pages';

export const hostTypeEnum = pgEnum('host_type', HOST_TYPES);
export const attendanceStateEnum = pgEnum('attendance_state', ATTENDANCE_STATES);

export const events = pgTable(
  'events',
  {
    id: createIdColumn(),
    /** Shared by the dates of a weekly event. */
    seriesId: uuid(),
    /** The week of this date within its series, from 0. Moving the date does not change it. */
    seriesIndex: integer().notNull().default(0),
    /** Null after the creator's account is deleted. */
    creatorId: uuid().references(() => members.id, { onDelete: 'set null' }),
    hostType: hostTypeEnum().notNull(),
    /** Null after the host is deleted. */
    hostId: uuid(),
    hostGroupId: uuid()
      .generatedAlwaysAs(selectIdOfType('host_type', 'group', 'host_id'))
      .references(() => groups.id, { onDelete: 'cascade' }),
    hostPageId: uuid()
      .generatedAlwaysAs(selectIdOfType('host_type', 'page', 'host_id'))
      .references(() => pages.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    description: text().notNull().default(''),
    startAt: createTimeColumn().notNull(),
    endAt: createTimeColumn().notNull(),
    venue: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    attendeeCount: integer().notNull().default(0),
    isCancelled: boolean().notNull().default(false),
    isHidden: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    check('events_end_follows_start', sql`${table.endAt} > ${table.startAt}`),
    index('events_city_index').on(table.cityId, table.startAt, table.id, table.endAt),
    index('events_start_index').on(table.startAt, table.id, table.endAt),
    index('events_host_index').on(table.hostId, table.startAt, table.id),
    index('events_creator_index').on(table.creatorId, table.startAt, table.id),
    createSparseIndex('events_series_index', table.seriesId),
    createSparseIndex('events_host_group_index', table.hostGroupId),
    createSparseIndex('events_host_page_index', table.hostPageId),
  ],
);

export const eventAttendees = pgTable(
  'event_attendees',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    memberId: createMemberColumn(),
    state: attendanceStateEnum().notNull(),
    /** Null without an invitation, and for an invitation by a page. */
    inviterId: uuid().references(() => members.id, { onDelete: 'set null' }),
    updatedAt: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.eventId, table.memberId] }),
    // With `state` as a column, the planner would scan a whole event here for one member's state.
    index('event_attendees_event_index')
      .on(table.eventId, table.updatedAt, table.memberId)
      .where(sql`${table.state} = 'going'`),
    index('event_attendees_member_index').on(table.memberId, table.state),
    createSparseIndex('event_attendees_inviter_index', table.inviterId),
  ],
);
