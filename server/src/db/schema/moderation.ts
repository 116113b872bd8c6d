import { REPORT_REASONS, REPORT_STATES, REPORT_TARGET_TYPES } from '@carnation/contract';
import type { AuditAction } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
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
import { members, memberStatusEnum } from './members';
import { uploads } from './uploads';

export const reportTargetTypeEnum = pgEnum('report_target_type', REPORT_TARGET_TYPES);
export const reportReasonEnum = pgEnum('report_reason', REPORT_REASONS);
export const reportStateEnum = pgEnum('report_state', REPORT_STATES);

/** The reports of one target that a moderator decides together. */
export const reportCases = pgTable(
  'report_cases',
  {
    id: createIdColumn(),
    targetType: reportTargetTypeEnum().notNull(),
    /** Not a foreign key: a case outlives its target. */
    targetId: uuid().notNull(),
    /** The member responsible for the target. */
    ownerId: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** The target withholds its owner from members, and so from moderators too. */
    isOwnerWithheld: boolean().notNull(),
    state: reportStateEnum().notNull().default('open'),
    isUrgent: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    uniqueIndex('report_cases_open_target_index')
      .on(table.targetId, table.targetType)
      .where(sql`${table.state} = 'open'`),
    index('report_cases_queue_index')
      .on(sql`(not ${table.isUrgent})`, table.createdAt, table.id)
      .where(sql`${table.state} = 'open'`),
    index('report_cases_owner_index').on(table.ownerId, table.createdAt),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: createIdColumn(),
    caseId: uuid()
      .notNull()
      .references(() => reportCases.id, { onDelete: 'cascade' }),
    reporterId: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** What the report counts against: its target, or the sender of a reported message. */
    subjectId: uuid().notNull(),
    /** Only reports by approved members count towards auto-hiding. */
    isReporterApproved: boolean().notNull(),
    reason: reportReasonEnum().notNull(),
    /** Erased with the evidence when the report is decided. */
    note: text().notNull(),
    state: reportStateEnum().notNull().default('open'),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('reports_case_index').on(table.caseId, table.createdAt),
    index('reports_reporter_index').on(table.reporterId, table.subjectId),
    index('reports_open_subject_index')
      .on(table.subjectId)
      .where(sql`${table.state} = 'open'`),
  ],
);

/** The target as it was when reported. Rows exist only while their report is open. */
export const reportEvidence = pgTable(
  'report_evidence',
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    /** 0 is the target. Later rows are further profile photos or earlier messages. */
    sortOrder: integer().notNull(),
    title: text().notNull().default(''),
    text: text().notNull().default(''),
    photoId: uuid().references(() => uploads.id),
    publishedAt: createTimeColumn(),
  },
  table => [
    primaryKey({ columns: [table.reportId, table.sortOrder] }),
    createSparseIndex('report_evidence_photo_index', table.photoId),
  ],
);

/** The state that an unban restores, so that a ban and an unban cannot skip the profile review. */
export const bans = pgTable('bans', {
  memberId: createMemberColumn().primaryKey(),
  previousStatus: memberStatusEnum().notNull(),
  previousStatusReason: text(),
});

/** One per ban. An unban deletes it. */
export const appeals = pgTable(
  'appeals',
  {
    id: createIdColumn(),
    memberId: createMemberColumn().unique('appeals_member_unique'),
    text: text().notNull(),
    /** Null while the appeal is open. */
    declineReason: text(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('appeals_queue_index')
      .on(table.createdAt, table.id)
      .where(sql`${table.declineReason} is null`),
  ],
);

/** Holds no names: they are joined when the log is read. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: createIdColumn(),
    moderatorId: uuid().references(() => members.id, { onDelete: 'set null' }),
    action: text().$type<AuditAction>().notNull(),
    memberId: uuid().references(() => members.id, { onDelete: 'set null' }),
    targetId: text(),
    details: text().notNull().default(''),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('audit_entries_created_index').on(table.createdAt, table.id),
    index('audit_entries_member_index').on(table.memberId, table.createdAt, table.id),
    index('audit_entries_moderator_index').on(table.moderatorId),
  ],
);
