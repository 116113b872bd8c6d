import { like, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { MAX_NGRAM_LENGTH, selectNameNgrams } from './schema/search';
import { createContainsPattern } from './sqlFragments';

/** `searchName` contains `query`. The second condition can use the column's n-gram index. */
export function matchesName(searchName: AnyPgColumn, query: string): SQL {
  const ngramLength = Math.min([...query].length, MAX_NGRAM_LENGTH);
  return sql`${like(searchName, createContainsPattern(query))}
    and ${selectNameNgrams(searchName)} @> list_ngrams(${query}, ${ngramLength}, ${ngramLength})`;
}
