import { sql } from 'drizzle-orm';
import type { NotNull } from 'drizzle-orm';
import { index, uuid } from 'drizzle-orm/pg-core';
import type { ExtraConfigColumn, IndexBuilder, PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { members } from './schema/members';

/** A required reference to a member. The row is deleted with the member. */
export function createMemberColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });
}

/** Indexes the rows in which the optional foreign key `column` is set. */
export function createSparseIndex(name: string, column: ExtraConfigColumn): IndexBuilder {
  return index(name)
    .on(column)
    .where(sql`${column} is not null`);
}
