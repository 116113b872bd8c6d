import { URGENT_REPORT_REASONS } from '@carnation/contract';
import type { Input, Report } from '@carnation/contract';
import { requireAccess } from '../../access/accountState';
import { PERSONAL_TARGET_TYPES } from '../../access/reportVisibility';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { InvalidFieldError, requireFound } from '../../core/errors';
import { getAccountRows } from '../account/repository';
import { hasBlock } from '../relations/blockRepository';
import { deleteUnusedUploads } from '../uploads/cleanup';
import { hideAtThreshold, restoreBelowThreshold } from './autoHiding';
import {
  deleteEvidence,
  findIdenticalReport,
  insertReport,
  synchronizeCases,
  updateOpenReports,
  upsertOpenCase,
  withReportLock,
} from './repository';
import type { DecidedState, ReportCaseRow, ReportFilter, ReportRow } from './repository';
import { readTargetSnapshot } from './snapshots';
import type { ReportSubject } from './targetRepository';

export function getReportSubject({ targetType, targetId, ownerId }: ReportCaseRow): ReportSubject {
  return { targetType, subjectId: (targetType === 'message' && ownerId) || targetId };
}

async function fileReport(
  transaction: RequestContext,
  { targetType, targetId, reason, note }: Input<'createReport'>,
): Promise<{ report: ReportRow; reportCase: ReportCaseRow }> {
  const { viewer } = transaction;
  // A ban can have committed while this request waited for the lock.
  const { status } = requireFound((await getAccountRows(transaction, viewer.id)).member);
  requireAccess({ ...viewer, status }, 'reader');

  const {
    ownerId,
    isOwnerWithheld = false,
    subjectId,
    evidence,
  } = await readTargetSnapshot(transaction, { targetType, targetId });
  if (ownerId === viewer.id) {
    throw new InvalidFieldError('targetId', "must not be the viewer or the viewer's content");
  }
  const createdAt = transaction.clock.now();
  const isUrgent = URGENT_REPORT_REASONS.includes(reason);
  const reportCase = await upsertOpenCase(transaction, {
    targetType,
    targetId,
    ownerId,
    isOwnerWithheld,
    isUrgent,
    createdAt,
  });
  const subject = subjectId ? { targetType, subjectId } : getReportSubject(reportCase);
  const report = await insertReport(
    transaction,
    {
      caseId: reportCase.id,
      reporterId: viewer.id,
      subjectId: subject.subjectId,
      isReporterApproved: status === 'approved',
      reason,
      note,
      createdAt,
    },
    evidence,
  );
  await hideAtThreshold(transaction, subject);
  await publishEvent(transaction, 'report.created', { caseId: reportCase.id, isUrgent, ownerId });
  return { report, reportCase };
}

async function findBlockableMemberId(
  context: RequestContext,
  { targetType, ownerId, isOwnerWithheld }: ReportCaseRow,
): Promise<string | null> {
  const isOwnerKnown =
    ownerId !== null && !isOwnerWithheld && PERSONAL_TARGET_TYPES.includes(targetType);
  return isOwnerKnown && !(await hasBlock(context, context.viewer.id, ownerId)) ? ownerId : null;
}

export async function createReport(
  context: RequestContext,
  input: Input<'createReport'>,
): Promise<Report> {
  const { report, reportCase } = await withReportLock(
    context,
    async transaction =>
      (await findIdenticalReport(transaction, input)) ?? fileReport(transaction, input),
  );
  return {
    ...input,
    id: report.id,
    reporterId: context.viewer.id,
    state: report.state,
    createdAt: report.createdAt.toISOString(),
    blockableMemberId: await findBlockableMemberId(context, reportCase),
  };
}

/**
 * Closes the open reports that match `filter`, erases their evidence, restores what they hid and
 * returns the ids of their reporters. The transaction must come from `withReportLock`.
 */
export async function closeReports(
  transaction: ServerContext,
  filter: ReportFilter,
  state: DecidedState,
): Promise<string[]> {
  const rows = await updateOpenReports(transaction, filter, state);
  await deleteUnusedUploads(
    transaction,
    await deleteEvidence(
      transaction,
      rows.map(row => row.id),
    ),
  );
  await synchronizeCases(
    transaction,
    rows.map(row => row.caseId),
    state,
  );
  for (const subject of new Map(rows.map(row => [row.subjectId, row])).values()) {
    await restoreBelowThreshold(transaction, subject);
  }
  return [...new Set(rows.flatMap(row => row.reporterId ?? []))];
}
