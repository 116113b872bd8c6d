import type { Input } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { ApiError, requireFound } from '../../core/errors';
import { withReportLock } from '../reports/repository';
import type { DecidedState, ReportCaseRow } from '../reports/repository';
import { recordAuditEntry } from './auditRepository';
import { applyBan } from './bans';
import { requireVisibleCase } from './caseRepository';
import { removeTarget } from './removal';
import { closeCase } from './reportCases';

/** Closes the case, unless it is decided or has other reports than the moderator saw. */
async function decideCase(
  transaction: RequestContext,
  { id, reportCount }: Input<'dismissReportCase'>,
  state: DecidedState,
): Promise<ReportCaseRow> {
  const { reportCase, reportCount: currentCount } = await requireVisibleCase(transaction, id);
  if (reportCase.state !== 'open') {
    throw new ApiError('already_decided', `case ${id} has state "${reportCase.state}"`);
  }
  if (reportCount !== undefined && reportCount !== currentCount) {
    throw new ApiError(
      'review_outdated',
      `reportCount is ${currentCount}, received ${reportCount}`,
    );
  }
  await closeCase(transaction, id, state);
  return reportCase;
}

function recordCaseEntry(
  transaction: RequestContext,
  action: 'reports_dismissed' | 'content_removed',
  { id, ownerId, isOwnerWithheld }: ReportCaseRow,
  reason?: string,
): Promise<void> {
  const memberId = isOwnerWithheld ? null : ownerId;
  // A reason can name the owner, and account deletion finds it only by `memberId`.
  return recordAuditEntry(transaction, {
    action,
    targetId: id,
    memberId,
    details: memberId ? reason : undefined,
  });
}

export function dismissReportCase(
  context: RequestContext,
  input: Input<'dismissReportCase'>,
): Promise<void> {
  return withReportLock(context, async transaction => {
    await recordCaseEntry(
      transaction,
      'reports_dismissed',
      await decideCase(transaction, input, 'dismissed'),
    );
  });
}

export function removeReportedTarget(
  context: RequestContext,
  input: Input<'removeReportedTarget'>,
): Promise<void> {
  return withReportLock(context, async transaction => {
    const reportCase = await decideCase(transaction, input, 'actioned');
    await removeTarget(transaction, reportCase, input.reason);
    await recordCaseEntry(transaction, 'content_removed', reportCase, input.reason);
  });
}

export function banReportedMember(
  context: RequestContext,
  input: Input<'banReportedMember'>,
): Promise<void> {
  return withReportLock(context, async transaction => {
    const reportCase = await decideCase(transaction, input, 'actioned');
    if (reportCase.targetType !== 'user') {
      await removeTarget(transaction, reportCase, input.reason);
      await recordCaseEntry(transaction, 'content_removed', reportCase);
    }
    await applyBan(transaction, requireFound(reportCase.ownerId), input.reason);
  });
}
