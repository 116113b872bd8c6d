import type { AuditAction, Input, Paged } from '@carnation/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { AccountContext, ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import { auditEntries } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';
import { selectNamedMember } from './moderatedMember';

export interface NewAuditEntry {
  action: AuditAction;
  /** The id or code of what was changed. */
  targetId?: string;
  /** The affected member. Deleting that account erases `details`. */
  memberId?: string | null;
  /** A reason or a title, shown as it is. */
  details?: string;
}

/** Records an action of the viewer. Call it in the transaction of the action. */
export async function recordAuditEntry(
  { db, clock, viewer }: AccountContext,
  entry: NewAuditEntry,
): Promise<void> {
  await db
    .insert(auditEntries)
    .values({ ...entry, moderatorId: viewer.id, createdAt: clock.now() });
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
