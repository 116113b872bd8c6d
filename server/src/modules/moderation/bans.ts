import type { Input } from '@carnation/contract';
import { requireOtherMember } from '../../access/viewer';
import type { RequestContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { disconnectAccount } from '../../realtime/emit';
import { getAccountRows, lockMemberStatus } from '../account/repository';
import { withReportLock } from '../reports/repository';
import { closeReports } from '../reports/service';
import { recordAuditEntry } from './auditRepository';
import { deleteBan, upsertBan } from './banRepository';
import { findOpenProfileCaseId } from './caseRepository';
import { closeCase } from './reportCases';
import { setMemberStatus } from './reviews';

/** Replaces only the reason if the member is already banned. Requires `withReportLock`. */
export async function applyBan(
  transaction: RequestContext,
  memberId: string,
  reason: string,
): Promise<void> {
  const previousStatus = await lockMemberStatus(transaction, memberId);
  if (previousStatus !== 'banned') {
    const { member } = await getAccountRows(transaction, memberId);
    await upsertBan(transaction, {
      memberId,
      previousStatus,
      previousStatusReason: member?.statusReason ?? null,
    });
  }
  await setMemberStatus(transaction, memberId, 'banned', reason);
  disconnectAccount(transaction, memberId);
  // A moderator must not dismiss a report about themselves by banning its reporter.
  await closeReports(
    transaction,
    { reporterId: memberId, excludedOwnerId: transaction.viewer.id },
    'dismissed',
  );
  // Cases about the member's content stay open: an unban would publish that content again.
  const profileCaseId = await findOpenProfileCaseId(transaction, memberId);
  if (profileCaseId) {
    await closeCase(transaction, profileCaseId, 'actioned');
  }
  await recordAuditEntry(transaction, { action: 'member_banned', memberId, details: reason });
}

export function banMember(
  context: RequestContext,
  { memberId, reason }: Input<'banMember'>,
): Promise<void> {
  requireOtherMember(context.viewer, 'memberId', memberId);
  return withReportLock(context, async transaction => {
    if ((await lockMemberStatus(transaction, memberId)) === 'banned') {
      throw new ApiError('already_decided', `memberId ${memberId} is already banned`);
    }
    await applyBan(transaction, memberId, reason);
  });
}

export async function liftBan(
  transaction: RequestContext,
  memberId: string,
  action: 'member_unbanned' | 'appeal_accepted',
): Promise<void> {
  const status = await lockMemberStatus(transaction, memberId);
  if (status !== 'banned') {
    throw new ApiError('already_decided', `memberId ${memberId} has status "${status}"`);
  }
  const ban = await deleteBan(transaction, memberId);
  await setMemberStatus(
    transaction,
    memberId,
    ban?.previousStatus ?? 'pending',
    ban?.previousStatusReason ?? null,
  );
  await recordAuditEntry(transaction, { action, memberId });
}

export function unbanMember(
  context: RequestContext,
  { memberId }: Input<'unbanMember'>,
): Promise<void> {
  return withReportLock(context, transaction => liftBan(transaction, memberId, 'member_unbanned'));
}
