import { splitCharacters, URGENT_REPORT_REASONS } from '@carnation/contract';
import type {
  Evidence,
  Input,
  Paged,
  PagingQuery,
  ReportCase,
  ReportCaseDetail,
  ReportReason,
} from '@carnation/contract';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { mapPage } from '../../db/paging';
import { toPhoto } from '../../storage/photoUrls';
import type { DecidedState } from '../reports/repository';
import { closeReports, getReportSubject } from '../reports/service';
import { isSubjectHidden } from '../reports/targetRepository';
import {
  findEvidence,
  findMemberCases,
  findOpenReports,
  findQueuedCases,
  requireVisibleCase,
} from './caseRepository';
import type { CaseRows, EvidenceRows } from './caseRepository';

const EXCERPT_LENGTH = 140;

function getPriority(reason: ReportReason): number {
  return Number(URGENT_REPORT_REASONS.includes(reason));
}

function toReportCase({
  reportCase,
  owner,
  reportCount,
  reasons,
  firstText,
}: CaseRows): ReportCase {
  const { id, targetType, targetId, state, isUrgent, createdAt } = reportCase;
  return {
    id,
    targetType,
    targetId,
    state,
    isUrgent,
    owner,
    reportCount,
    reasons: reasons.sort((first, second) => getPriority(second) - getPriority(first)),
    excerpt: splitCharacters(firstText ?? '')
      .slice(0, EXCERPT_LENGTH)
      .join(''),
    queuedAt: createdAt.toISOString(),
  };
}

function toEvidence(context: ServerContext, { evidence, upload }: EvidenceRows): Evidence {
  return {
    title: evidence.title,
    text: evidence.text,
    photo: upload && toPhoto(context, upload),
    publishedAt: evidence.publishedAt?.toISOString() ?? null,
  };
}

export async function listReportCases(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<ReportCase>> {
  return mapPage(await findQueuedCases(context, paging), toReportCase);
}

export async function listMemberReportCases(
  context: RequestContext,
  { memberId, ...paging }: Input<'listMemberReportCases'>,
): Promise<Paged<ReportCase>> {
  return mapPage(await findMemberCases(context, memberId, paging), toReportCase);
}

export async function getReportCase(
  context: RequestContext,
  { id }: Input<'getReportCase'>,
): Promise<ReportCaseDetail> {
  const rows = await requireVisibleCase(context, id);
  const reports = await findOpenReports(context, id);
  const evidenceRows = await findEvidence(
    context,
    reports.map(report => report.id),
  );
  return {
    ...toReportCase(rows),
    hidden: await isSubjectHidden(context, getReportSubject(rows.reportCase)),
    hasOwner: rows.reportCase.ownerId !== null,
    reports: reports.map(report => ({
      ...report,
      createdAt: report.createdAt.toISOString(),
      evidence: evidenceRows
        .filter(({ evidence }) => evidence.reportId === report.id)
        .map(row => toEvidence(context, row)),
    })),
  };
}

export async function closeCase(
  transaction: ServerContext,
  caseId: string,
  state: DecidedState,
): Promise<void> {
  const reporterIds = await closeReports(transaction, { caseId }, state);
  await publishEvent(transaction, 'report.decided', { caseId, reporterIds, state });
}
