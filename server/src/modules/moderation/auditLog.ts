import type { AuditEntry, Input, Paged } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { mapPage } from '../../db/paging';
import { findAuditEntries } from './auditRepository';

export async function listAuditEntries(
  context: RequestContext,
  input: Input<'listAuditEntries'>,
): Promise<Paged<AuditEntry>> {
  return mapPage(
    await findAuditEntries(context, input),
    ({ entry, moderator, member, pageName }) => ({
      id: entry.id,
      action: entry.action,
      moderator,
      member,
      targetId: entry.targetId,
      details: pageName ?? entry.details,
      createdAt: entry.createdAt.toISOString(),
    }),
  );
}
