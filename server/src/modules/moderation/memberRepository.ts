import { idSchema } from '@carnation/contract';
import type { Input, Paged, PagingQuery } from '@carnation/contract';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AccountContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { matchesNameSuffix } from '../../db/nameSearch';
import { createKeyset, createPage, decodeCursor, NIL_UUID } from '../../db/paging';
import { MAX_SUFFIX_LENGTH, members, nameSuffixes } from '../../db/schema';
import { moderatedMemberColumns } from './moderatedMember';
import type { ModeratedMemberRow } from './moderatedMember';

const suffixCursorSchema = z.tuple([z.string().regex(/^[^\0]*$/), idSchema]);

/** Names that end with `query` come first. */
async function findMembersByName(
  { db, viewerParams }: AccountContext,
  query: string,
  { cursor, limit }: PagingQuery,
): Promise<Paged<ModeratedMemberRow>> {
  // PostgreSQL starts the index scan at the cursor, so the first page's cursor is the query.
  const [cursorSuffix, cursorId] = cursor
    ? decodeCursor(cursor, suffixCursorSchema)
    : [[...query].slice(0, MAX_SUFFIX_LENGTH).join(''), NIL_UUID];
  const { suffix, memberId } = nameSuffixes;
  const rows = await db
    .select({ ...moderatedMemberColumns, suffix, cursorId: memberId })
    .from(nameSuffixes)
    .innerJoin(members, eq(members.id, memberId))
    .where(
      sql`${matchesNameSuffix(sql`${query}::text`)} and strpos(${members.searchName}, ${query}) > 0
        and (${suffix}, ${memberId}) > (${cursorSuffix}, ${cursorId})`,
    )
    .orderBy(suffix, memberId)
    .limit(limit + 1)
    .execute(viewerParams);
  return createPage(rows, limit, row => [row.suffix, row.cursorId]);
}

const memberKeyset = createKeyset(members.statusChangedAt, members.id);

/** Finds members by name or id, and the banned ones without a query. */
export function findModeratedMembers(
  context: AccountContext,
  { query, ...paging }: Input<'lookUpMembers'>,
): Promise<Paged<ModeratedMemberRow>> {
  if (query && !idSchema.safeParse(query).success) {
    return findMembersByName(context, query, paging);
  }
  const condition = query ? eq(members.id, query) : eq(members.status, 'banned');
  return memberKeyset.readPage(paging, keysetParams =>
    context.db
      .select({ ...moderatedMemberColumns, ...memberKeyset.columns })
      .from(members)
      .where(and(condition, memberKeyset.condition))
      .orderBy(...memberKeyset.order)
      .limit(memberKeyset.limit)
      .execute({ ...context.viewerParams, ...keysetParams }),
  );
}

export async function requireModeratedMember(
  { db, viewerParams }: AccountContext,
  memberId: string,
): Promise<ModeratedMemberRow> {
  const [row] = await db
    .select(moderatedMemberColumns)
    .from(members)
    .where(eq(members.id, memberId))
    .execute(viewerParams);
  return requireFound(row);
}
