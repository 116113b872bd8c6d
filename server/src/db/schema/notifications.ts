import { NOTIFICATION_TYPES, PREFERENCE_TYPES } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';
import { createMemberColumn, createSparseIndex } from '../references';
import { sessions } from './accounts';
import { members } from './members';

export const notificationTypeEnum = pgEnum('notification_type', NOTIFICATION_TYPES);
export const preferenceTypeEnum = pgEnum('preference_type', PREFERENCE_TYPES);

/** Holds ids only. Names and texts are joined when a row is read, under the visibility rules. */
export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    recipientId: createMemberColumn(),
    type: notificationTypeEnum().notNull(),
    /** The conversation, event, member, comment or report case. A row without it is invisible. */
    subjectId: uuid().notNull(),
    actorId: uuid().references(() => members.id, { onDelete: 'cascade' }),
    isRead: boolean().notNull().default(false),
    /** Null when no e-mail is to be sent, or when it has been queued. */
    emailDueAt: createTimeColumn(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    uniqueIndex('notifications_subject_index').on(table.subjectId, table.recipientId, table.type),
    index('notifications_list_index').on(table.recipientId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.recipientId, table.createdAt, table.id)
      .where(sql`not ${table.isRead}`),
    index('notifications_created_index').on(table.createdAt),
    createSparseIndex('notifications_actor_index', table.actorId),
    createSparseIndex('notifications_email_index', table.emailDueAt),
  ],
);

/** A null channel, like a missing row, means that the default applies. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    memberId: createMemberColumn(),
    type: preferenceTypeEnum().notNull(),
    push: boolean(),
    email: boolean(),
    /** Random, so that an e-mail cannot be matched to a profile. */
    unsubscribeToken: uuid().notNull().defaultRandom(),
  },
  table => [
    primaryKey({ columns: [table.memberId, table.type] }),
    uniqueIndex('notification_preferences_token_index').on(table.unsubscribeToken),
  ],
);

export const deviceTokens = pgTable('device_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull(),
  platform: text().notNull(),
});
