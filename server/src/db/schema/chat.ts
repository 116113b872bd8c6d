import { MESSAGE_STATES } from '@carnation/contract';
import type { MessageLifetimeHours } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';
import { createMemberColumn, createSparseIndex } from '../references';
import { members } from './members';
import { uploads } from './uploads';

export const messageStateEnum = pgEnum('message_state', MESSAGE_STATES);

/** Every write to a conversation, its participants or its messages locks and rewrites this row. */
export const conversations = pgTable(
  'conversations',
  {
    id: createIdColumn(),
    firstMemberId: uuid().references(() => members.id, { onDelete: 'set null' }),
    secondMemberId: uuid().references(() => members.id, { onDelete: 'set null' }),
    lastSequence: integer().notNull().default(0),
    lifetimeHours: integer().$type<MessageLifetimeHours>(),
  },
  table => [
    uniqueIndex('conversations_pair_index').on(table.firstMemberId, table.secondMemberId),
    index('conversations_second_member_index').on(table.secondMemberId, table.firstMemberId),
    check('conversations_pair_order', sql`${table.firstMemberId} < ${table.secondMemberId}`),
  ],
);

/** One member's side of a conversation. */
export const participants = pgTable(
  'participants',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    memberId: createMemberColumn(),
    /** The sort key of the member's conversation list. Null keeps the conversation out of it. */
    listedAt: createTimeColumn(),
    unreadCount: integer().notNull().default(0),
    readSequence: integer().notNull().default(0),
    clearedSequence: integer().notNull().default(0),
    hasWritten: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.conversationId, table.memberId] }),
    index('participants_list_index').on(table.memberId, table.listedAt, table.conversationId),
    index('participants_unread_index')
      .on(table.memberId)
      .where(sql`${table.unreadCount} > 0`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: createIdColumn(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** 0 once the message has expired, so that history scans never pass over it. */
    sequence: integer().notNull(),
    /** The sequence number of the latest change. Null while the message is unchanged. */
    changeSequence: integer(),
    senderId: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** Numbers the sender's messages across conversations, for the sliding rate limit. */
    senderSequence: integer().notNull(),
    clientId: uuid().notNull(),
    state: messageStateEnum().notNull().default('sent'),
    text: text().notNull(),
    photoId: uuid().references(() => uploads.id),
    sentAt: createTimeColumn().notNull(),
    readAt: createTimeColumn(),
    /** The reader shared read receipts at `readAt`. */
    isReadShared: boolean().notNull().default(false),
    expiresAt: createTimeColumn(),
  },
  table => [
    index('messages_sequence_index').on(table.conversationId, table.sequence),
    index('messages_change_index')
      .on(table.conversationId, table.changeSequence)
      .where(sql`${table.changeSequence} is not null`),
    // clientId leads, so that the planner cannot choose this index for a scan by sender.
    uniqueIndex('messages_client_index').on(table.clientId, table.senderId),
    uniqueIndex('messages_sender_index').on(table.senderId, table.senderSequence),
    // For the daily totals. Unlike a B-tree, BRIN adds no index entry per message.
    index('messages_sent_index').using('brin', table.sentAt).with({ autosummarize: true }),
    index('messages_expiry_index')
      .on(table.state, table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
    createSparseIndex('messages_photo_index', table.photoId),
  ],
);

/** Keyed hashes of the texts sent to conversations without a reply. Kept for an hour. */
export const unansweredTexts = pgTable(
  'unanswered_texts',
  {
    senderId: createMemberColumn(),
    textHash: text().notNull(),
    conversationId: uuid().notNull(),
    sentAt: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.senderId, table.textHash, table.conversationId] }),
    index('unanswered_texts_sent_index').on(table.sentAt),
  ],
);
