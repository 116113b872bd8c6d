import { idSchema } from '@carnation/contract';
import type { Paged, PagingQuery, ReportReason } from '@carnation/contract';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { z } from 'zod';
import { isReportCaseVisible } from '../../access/reportVisibility';
import type { AccountContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { createKeyset, createPage, decodeCursor } from '../../db/paging';
import { reportCases, reportEvidence, reports } from '../../db/schema';
import { isAnyId, nestSql } from '../../db/sqlFragments';
import { selectPhoto } from '../../storage/photoUrls';
import { isReportUrgent } from '../reports/repository';
import { selectNamedMember } from './moderatedMember';

const MAX_LISTED_REPORT_COUNT = 100;

/** Leaves out the reports that were dismissed separately, when their reporter was banned. */
const caseReports = sql`reports report
  where report.case_id = ${reportCases.id} and report.state = ${reportCases.state}`;

const caseColumns = {
  reportCase: reportCases,
  owner: selectNamedMember(
    sql`case when not ${reportCases.isOwnerWithheld} then ${reportCases.ownerId} end`,
  ),
  reportCount: nestSql(sql<number>`select count(*)::int from ${caseReports}`),
  reasons: nestSql(
    sql<
      ReportReason[]
    >`select coalesce(jsonb_agg(distinct report.reason), '[]') from ${caseReports}`,
  ),
  firstText: nestSql(sql<string | null>`select coalesce(nullif(evidence.title, ''), evidence.text)
    from report_evidence evidence where evidence.sort_order = 0
      and evidence.report_id = (select report.id from ${caseReports} order by report.created_at limit 1)`),
};
export type CaseRows = SelectResultFields<typeof caseColumns>;

export const queueOrder = sql`(not ${reportCases.isUrgent}), ${reportCases.createdAt}, ${reportCases.id}`;
const queueCursorSchema = z.tuple([z.boolean(), z.int().min(0).max(Date.UTC(9999)), idSchema]);

export const isCaseQueued = sql`${reportCases.state} = 'open' and ${isReportCaseVisible}`;

export async function findQueuedCases(
  { db, viewerParams }: AccountContext,
  { cursor, limit }: PagingQuery,
): Promise<Paged<CaseRows>> {
  const [isUrgent, timeMs = 0, id] = cursor ? decodeCursor(cursor, queueCursorSchema) : [];
  const followsCursor = id
    ? sql`(${queueOrder}) > (${!isUrgent}, ${new Date(timeMs).toISOString()}, ${id})`
    : undefined;
  const rows = await db
    .select(caseColumns)
    .from(reportCases)
    .where(and(isCaseQueued, followsCursor))
    .orderBy(queueOrder)
    .limit(limit + 1)
    .execute(viewerParams);
  return createPage(rows, limit, ({ reportCase }) => [
    reportCase.isUrgent,
    reportCase.createdAt.getTime(),
    reportCase.id,
  ]);
}

const historyKeyset = createKeyset(reportCases.createdAt, reportCases.id);

export function findMemberCases(
  { db, viewerParams }: AccountContext,
  memberId: string,
  paging: PagingQuery,
): Promise<Paged<CaseRows>> {
  return historyKeyset.readPage(paging, keysetParams =>
    db
      .select({ ...caseColumns, ...historyKeyset.columns })
      .from(reportCases)
      .where(
        and(
          eq(reportCases.ownerId, memberId),
          not(reportCases.isOwnerWithheld),
          isReportCaseVisible,
          historyKeyset.condition,
        ),
      )
      .orderBy(...historyKeyset.order)
      .limit(historyKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

export async function requireVisibleCase(
  { db, viewerParams }: AccountContext,
  caseId: string,
): Promise<CaseRows> {
  const [rows] = await db
    .select(caseColumns)
    .from(reportCases)
    .where(and(eq(reportCases.id, caseId), isReportCaseVisible))
    .execute(viewerParams);
  return requireFound(rows);
}

export async function findOpenProfileCaseId(
  { db }: ServerContext,
  memberId: string,
): Promise<string | undefined> {
  const [row] = await db
    .select({ id: reportCases.id })
    .from(reportCases)
    .where(
      and(
        eq(reportCases.targetId, memberId),
        eq(reportCases.targetType, 'user'),
        eq(reportCases.state, 'open'),
      ),
    );
  return row?.id;
}

const reportColumns = {
  id: reports.id,
  reporter: selectNamedMember(reports.reporterId),
  reason: reports.reason,
  note: reports.note,
  createdAt: reports.createdAt,
};

export function findOpenReports(
  { db }: ServerContext,
  caseId: string,
): Promise<SelectResultFields<typeof reportColumns>[]> {
  return db
    .select(reportColumns)
    .from(reports)
    .where(and(eq(reports.caseId, caseId), eq(reports.state, 'open')))
    .orderBy(desc(isReportUrgent), reports.createdAt, reports.id)
    .limit(MAX_LISTED_REPORT_COUNT);
}

const evidenceColumns = { evidence: reportEvidence, upload: selectPhoto(reportEvidence.photoId) };
export type EvidenceRows = SelectResultFields<typeof evidenceColumns>;

export function findEvidence({ db }: ServerContext, reportIds: string[]): Promise<EvidenceRows[]> {
  return db
    .select(evidenceColumns)
    .from(reportEvidence)
    .where(isAnyId(reportEvidence.reportId, reportIds))
    .orderBy(reportEvidence.sortOrder);
}
