import { idSchema } from '@carnation/contract';
import type { Paged, PagingQuery } from '@carnation/contract';
import { asc, desc, sql } from 'drizzle-orm';
import type { Placeholder, SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { InvalidFieldError } from '../core/errors';

export class InvalidCursorError extends InvalidFieldError {
  constructor() {
    super('cursor', 'must be the nextCursor of an earlier page of this list');
  }
}

export function encodeCursor(values: unknown): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export function decodeCursor<Values>(cursor: string, schema: z.ZodType<Values>): Values {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidCursorError();
  }
}

/** `rows` is the result of a query for `limit + 1` rows: the extra row shows that a next page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursorValues: (row: Row) => unknown,
): Paged<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor(getCursorValues(lastRow)) : null,
  };
}

export function mapPage<Row, Item>(page: Paged<Row>, toItem: (row: Row) => Item): Paged<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

export const EMPTY_PAGE: Paged<never> = { items: [], nextCursor: null };

export interface KeysetRow {
  cursorTime: Date;
  cursorId: string;
}

export type KeysetParams = { cursorTime: string; cursorId: string; rowLimit: number };

/** The parts of a query that is paged by a time and a unique id. */
export interface Keyset {
  columns: { cursorTime: SQL<Date>; cursorId: SQL<string> };
  condition: SQL;
  order: SQL[];
  limit: Placeholder;
  /** `findRows` must pass `params` to `.execute()`. */
  readPage<Row extends KeysetRow>(
    paging: PagingQuery,
    findRows: (params: KeysetParams) => Promise<Row[]>,
  ): Promise<Paged<Row>>;
}

export const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const keysetCursorSchema = z.tuple([z.int().min(0).max(Date.UTC(9999)), idSchema]);

export function createKeyset(
  timeColumn: AnyPgColumn,
  idColumn: AnyPgColumn,
  direction: 'newestFirst' | 'oldestFirst' = 'newestFirst',
): Keyset {
  const isNewestFirst = direction === 'newestFirst';

  function getParams({ cursor, limit }: PagingQuery): KeysetParams {
    if (!cursor) {
      return {
        cursorTime: isNewestFirst ? 'infinity' : '-infinity',
        cursorId: NIL_UUID,
        rowLimit: limit + 1,
      };
    }
    const [timeMs, cursorId] = decodeCursor(cursor, keysetCursorSchema);
    return { cursorTime: new Date(timeMs).toISOString(), cursorId, rowLimit: limit + 1 };
  }

  return {
    columns: {
      cursorTime: sql`${timeColumn}`.mapWith((time: string) => new Date(time)),
      cursorId: sql<string>`${idColumn}`,
    },
    condition: sql`(${timeColumn}, ${idColumn}) ${sql.raw(isNewestFirst ? '<' : '>')}
      (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`,
    order: [timeColumn, idColumn].map(isNewestFirst ? desc : asc),
    limit: sql.placeholder('rowLimit'),
    async readPage(paging, findRows) {
      return createPage(await findRows(getParams(paging)), paging.limit, row => [
        row.cursorTime.getTime(),
        row.cursorId,
      ]);
    },
  };
}
