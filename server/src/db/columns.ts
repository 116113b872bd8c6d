import { sql } from 'drizzle-orm';
import { timestamp, uuid } from 'drizzle-orm/pg-core';
import type { HasDefault, IsPrimaryKey, NotNull, SQL } from 'drizzle-orm';
import type { PgTimestampBuilderInitial, PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';

export function createIdColumn(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

/** Has the precision of a JavaScript Date, and no default: values come from the injected clock. */
export function createTimeColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/**
 * The expression of a generated column that holds `idColumn` only when `typeColumn` equals `type`.
 * It gives a (type, id) pair a real foreign key.
 */
export function selectIdOfType(typeColumn: string, type: string, idColumn: string): SQL {
  return sql.raw(`case when ${typeColumn} = '${type}' then ${idColumn} end`);
}
