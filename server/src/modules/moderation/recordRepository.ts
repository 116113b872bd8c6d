import { idSchema } from '@carnation/contract';
import type { Input, Paged, PagingQuery } from '@carnation/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { z } from 'zod';
import { isPageVisible } from '../../access/contentVisibility';
import type { AccountContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { matchesName, matchesNameSuffix } from '../../db/nameSearch';
import { createKeyset, createPage, decodeCursor, NIL_UUID } from '../../db/paging';
import { auditEntries, MAX_SUFFIX_LENGTH, members, nameSuffixes, pages } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';
import { moderatedMemberColumns, selectNamedMember } from './moderatedMember';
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

const auditKeyset = createKeyset(auditEntries.createdAt, auditEntries.id);
const auditColumns = {
  ...auditKeyset.columns,
  entry: auditEntries,
  moderator: selectNamedMember(auditEntries.moderatorId),
  member: selectNamedMember(auditEntries.memberId),
  pageName: nestSql(sql<string | null>`select page.name from pages page where page.id = case
    when ${auditEntries.action} in ('page_verified', 'page_unverified') then ${auditEntries.targetId}::uuid end`),
};

export function findAuditEntries(
  { db }: ServerContext,
  { memberId, ...paging }: Input<'listAuditEntries'>,
): Promise<Paged<SelectResultFields<typeof auditColumns>>> {
  const concernsMember = memberId ? eq(auditEntries.memberId, memberId) : undefined;
  return auditKeyset.readPage(paging, keysetParams =>
    db
      .select(auditColumns)
      .from(auditEntries)
      .where(and(concernsMember, auditKeyset.condition))
      .orderBy(...auditKeyset.order)
      .limit(auditKeyset.limit)
      .execute(keysetParams),
  );
}

const pageKeyset = createKeyset(pages.createdAt, pages.id);

export function findModeratedPages(
  { db, viewerParams }: AccountContext,
  { query, ...paging }: Input<'listModeratedPages'>,
): Promise<Paged<{ page: typeof pages.$inferSelect }>> {
  const matchesQuery = query ? matchesName(pages.searchName, query) : undefined;
  return pageKeyset.readPage(paging, keysetParams =>
    db
      .select({ page: pages, ...pageKeyset.columns })
      .from(pages)
      .where(and(isPageVisible, matchesQuery, pageKeyset.condition))
      .orderBy(...pageKeyset.order)
      .limit(pageKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

/** Resolves to false when the page already has that value. */
export async function updatePageVerified(
  { db }: ServerContext,
  pageId: string,
  verified: boolean,
): Promise<boolean> {
  const result = await db
    .update(pages)
    .set({ verified })
    .where(and(eq(pages.id, pageId), eq(pages.verified, !verified)));
  return result.rowCount === 1;
}
