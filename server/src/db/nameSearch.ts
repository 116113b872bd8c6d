import { like, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import {
  MAX_NGRAM_LENGTH,
  MAX_SUFFIX_LENGTH,
  nameSuffixes,
  selectNameNgrams,
} from './schema/search';
import { createContainsPattern } from './sqlFragments';

/** `searchName` contains `query`. The second condition can use the column's n-gram index. */
export function matchesName(searchName: AnyPgColumn, query: string): SQL {
  const ngramLength = Math.min([...query].length, MAX_NGRAM_LENGTH);
  return sql`${like(searchName, createContainsPattern(query))}
    and ${selectNameNgrams(searchName)} @> list_ngrams(${query}, ${ngramLength}, ${ngramLength})`;
}

const MAX_CODE_POINT = 0x10ffff;

/**
 * True for one row of `name_suffixes` of each member whose name contains the start of `query`.
 * A query longer than a suffix must also be checked against the name.
 */
export function matchesNameSuffix(query: SQL): SQL {
  const maxLength = sql.raw(String(MAX_SUFFIX_LENGTH));
  // Each subquery is evaluated once, and keeps PostgreSQL from planning again for each text.
  return sql`${nameSuffixes.suffix} between (select left(${query}, ${maxLength}))
      and (select rpad(${query}, ${maxLength}, chr(${sql.raw(String(MAX_CODE_POINT))})))
    and ${nameSuffixes.minQueryLength} <= (select length(${query}))`;
}
