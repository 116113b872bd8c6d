import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

/**
 * Parenthesises `expression`. Use it for every subquery in a selection: in a single-table select,
 * Drizzle drops the table name from columns that are not nested, which breaks correlation.
 */
export function nestSql<Value>(expression: SQL<Value>): SQL<Value> {
  return sql<Value>`(${expression})`;
}

/** `column = any(ids)` with one array parameter, so that the number of ids is not limited. */
export function isAnyId(column: SQLWrapper, ids: readonly string[]): SQL<boolean> {
  return sql<boolean>`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Returns a LIKE pattern that matches `text` anywhere, with `%`, `_` and `\` taken as text. */
export function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Formats a time as `Date.toISOString` does. */
export function formatIsoTime(time: SQLWrapper): SQL<string | null> {
  return sql<string | null>`to_char((${time}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
