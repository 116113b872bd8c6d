import type { AuditEntry, Input, ModeratedMember, Paged } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { mapPage } from '../../db/paging';
import { toModeratedMember } from './moderatedMember';
import { findAuditEntries, findModeratedMembers, requireModeratedMember } from './recordRepository';

export async function lookUpMembers(
  context: RequestContext,
  input: Input<'lookUpMembers'>,
): Promise<Paged<ModeratedMember>> {
  return mapPage(await findModeratedMembers(context, input), row =>
    toModeratedMember(context, row),
  );
}

export async function getModeratedMember(
  context: RequestContext,
  { memberId }: Input<'getModeratedMember'>,
): Promise<ModeratedMember> {
  return toModeratedMember(context, await requireModeratedMember(context, memberId));
}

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
