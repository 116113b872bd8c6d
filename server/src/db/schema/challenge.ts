import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';
import { createMemberColumn } from '../references';

/** A moderator's own text, or the template of the built-in bank that words it in each language. */
export type ChallengePrompt =
  | { kind: 'custom'; text: string }
  | { kind: 'task'; taskIndex: number }
  | { kind: 'marriage' | 'decriminalised' | 'civil_union'; countryCode: string };

export const challenges = pgTable('challenges', {
  id: createIdColumn(),
  date: date({ mode: 'string' }).notNull().unique(),
  prompt: jsonb().$type<ChallengePrompt>().notNull(),
  /** Null for a text answer. */
  choices: text().array(),
  correctAnswer: text(),
  points: integer().notNull(),
});

export const challengeEntries = pgTable(
  'challenge_entries',
  {
    memberId: createMemberColumn(),
    date: date({ mode: 'string' }).notNull(),
    challengeId: uuid()
      .notNull()
      .references(() => challenges.id),
    answer: text().notNull(),
    points: integer().notNull(),
    /** Consecutive days with an entry, this one included. */
    streak: integer().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.memberId, table.date] }),
    index('challenge_entries_challenge_index').on(table.challengeId, table.createdAt),
  ],
);

/** A run of consecutive scores with equal points. A rank sums these instead of counting every higher score. */
export const scoreBuckets = pgTable(
  'score_buckets',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    board: text().notNull(),
    points: integer().notNull(),
    scoreCount: integer().notNull().default(0),
  },
  table => [index('score_buckets_board_index').on(table.board, table.points, table.id)],
);

export const scores = pgTable(
  'scores',
  {
    memberId: createMemberColumn(),
    /** `allTime`, or the date of a daily list. */
    board: text().notNull(),
    points: integer().notNull(),
    /** Ascends with the rank, so that one row comparison pages the list. */
    negatedPoints: integer()
      .notNull()
      .generatedAlwaysAs(sql`-points`),
    /** Orders equal points by who reached them first. */
    sequence: bigserial({ mode: 'number' }),
    bucketId: bigint({ mode: 'number' })
      .notNull()
      .references(() => scoreBuckets.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.memberId, table.board] }),
    index('scores_rank_index').on(table.board, table.negatedPoints, table.sequence),
    index('scores_bucket_index').on(table.bucketId, table.sequence),
  ],
);
