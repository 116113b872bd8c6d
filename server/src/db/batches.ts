import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../core/context';

/** The most rows of one kind that a transaction writes for an action with an unbounded effect. */
export const BATCH_SIZE = 1000;

/** Processes a full batch of the rows that belong to `id`. Does nothing, and resolves to false, when fewer are left. */
export type BatchStep = (transaction: ServerContext, id: string) => Promise<boolean>;

/**
 * Matches `BATCH_SIZE` of the rows in which `column` is `id`, or none when fewer exist. `column`
 * must be the first of an index.
 */
export function isInFullBatch(column: AnyPgColumn, id: string): SQL<boolean> {
  // With `=`, the planner would drop the ordering and scan the table for a frequent `id`.
  return sql`ctid = any((select array_agg(ctid) from (select ctid from ${column.table}
      where ${column} between ${id} and ${id} order by ${column} limit ${BATCH_SIZE}) batch
    having count(*) = ${BATCH_SIZE})::tid[])`;
}

export function createDeletionStep(column: AnyPgColumn): BatchStep {
  return async ({ db }, id) =>
    Boolean((await db.delete(column.table).where(isInFullBatch(column, id))).rowCount);
}
