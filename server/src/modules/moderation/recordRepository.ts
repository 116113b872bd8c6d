import { idSchema } from '@carnation/contract';
import type { Input, Paged } from '@carnation/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isPageVisible } from '../../access/contentVisibility';
import type { AccountContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { matchesName } from '../../db/nameSearch';
import { createKeyset } from '../../db/paging';
import { auditEntries, members, pages } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';
import { moderatedMemberColumns, selectNamedMember } from './moderatedMember';
import type { ModeratedMemberRow } from './moderatedMember';

function matchesLookUp(query: string | undefined): SQL {
  if (!query) {
    return eq(members.status, 'banned');
  }
  if (idSchema.safeParse(query).success) {
    return eq(members.id, query);
  }
  return matchesName(members.searchName, query);
}

const memberKeyset = createKeyset(members.statusChangedAt, members.id);

export function findModeratedMembers(
  { db, viewerParams }: AccountContext,
  { query, ...paging }: Input<'lookUpMembers'>,
): Promise<Paged<ModeratedMemberRow>> {
  return memberKeyset.readPage(paging, keysetParams =>
    db
      .select({ ...moderatedMemberColumns, ...memberKeyset.columns })
      .from(members)
      .where(and(matchesLookUp(query), memberKeyset.condition))
      .orderBy(...memberKeyset.order)
      .limit(memberKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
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
