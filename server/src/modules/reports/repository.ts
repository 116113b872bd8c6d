import { URGENT_REPORT_REASONS } from '@carnation/contract';
import type { Input } from '@carnation/contract';
import { and, countDistinct, eq, inArray, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AccountContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { acquireAdvisoryLock } from '../../db/advisoryLocks';
import { reportCases, reportEvidence, reports } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';
import { withTransaction } from '../../db/transaction';
import type { ReportSubject } from './targetRepository';

export type ReportRow = typeof reports.$inferSelect;
export type ReportCaseRow = typeof reportCases.$inferSelect;
export type DecidedState = Exclude<ReportRow['state'], 'open'>;
export type NewEvidence = Omit<typeof reportEvidence.$inferInsert, 'reportId' | 'sortOrder'>;

export const isReportUrgent = inArray(reports.reason, URGENT_REPORT_REASONS);

/**
 * Runs `operation` in a transaction that excludes every other report, report decision and ban. One
 * lock serves them all, because a ban changes the reports of any number of targets.
 */
export function withReportLock<Context extends ServerContext, Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return withTransaction(context, async transaction => {
    await acquireAdvisoryLock(transaction, 'reports');
    return operation(transaction);
  });
}

export async function findIdenticalReport(
  { db, viewer }: AccountContext,
  { targetType, targetId, reason, note }: Input<'createReport'>,
): Promise<{ report: ReportRow; reportCase: ReportCaseRow } | undefined> {
  const [rows] = await db
    .select({ report: reports, reportCase: reportCases })
    .from(reportCases)
    .innerJoin(reports, eq(reports.caseId, reportCases.id))
    .where(
      and(
        eq(reportCases.targetId, targetId),
        eq(reportCases.targetType, targetType),
        eq(reportCases.state, 'open'),
        eq(reports.state, 'open'),
        eq(reports.reporterId, viewer.id),
        eq(reports.isReporterApproved, viewer.status === 'approved'),
        eq(reports.reason, reason),
        eq(reports.note, note),
      ),
    );
  return rows;
}

/** Returns the open case of the target, which it creates if there is none. */
export async function upsertOpenCase(
  { db }: ServerContext,
  values: Omit<ReportCaseRow, 'id' | 'state'>,
): Promise<ReportCaseRow> {
  const [reportCase] = await db
    .insert(reportCases)
    .values(values)
    .onConflictDoUpdate({
      target: [reportCases.targetId, reportCases.targetType],
      targetWhere: sql`${reportCases.state} = 'open'`,
      set: { isUrgent: sql`${reportCases.isUrgent} or ${values.isUrgent}` },
    })
    .returning();
  return requireFound(reportCase);
}

export async function insertReport(
  { db }: ServerContext,
  values: Omit<ReportRow, 'id' | 'state'>,
  evidence: NewEvidence[],
): Promise<ReportRow> {
  const rows = await db.insert(reports).values(values).returning();
  const report = requireFound(rows[0]);
  await db
    .insert(reportEvidence)
    .values(evidence.map((item, sortOrder) => ({ ...item, reportId: report.id, sortOrder })));
  return report;
}

/** Counts the approved members with an open report, except those whose earlier report was dismissed. */
export async function countEffectiveReporters(
  { db }: ServerContext,
  subjectId: string,
): Promise<number> {
  const wasNeverDismissed = sql`not exists (select from reports earlier where earlier.state = 'dismissed'
    and earlier.reporter_id = ${reports.reporterId} and earlier.subject_id = ${subjectId})`;
  const [row] = await db
    .select({ reporterCount: countDistinct(reports.reporterId) })
    .from(reports)
    .where(
      and(
        eq(reports.subjectId, subjectId),
        eq(reports.state, 'open'),
        eq(reports.isReporterApproved, true),
        wasNeverDismissed,
      ),
    );
  return row?.reporterCount ?? 0;
}

export type ReportFilter = { caseId: string } | { reporterId: string; excludedOwnerId: string };

/** Closes the open reports that match `filter` and erases their notes. */
export function updateOpenReports(
  { db }: ServerContext,
  filter: ReportFilter,
  state: DecidedState,
): Promise<(ReportSubject & Pick<ReportRow, 'id' | 'caseId' | 'reporterId'>)[]> {
  const condition =
    'caseId' in filter
      ? eq(reports.caseId, filter.caseId)
      : sql`${reports.reporterId} = ${filter.reporterId}
          and ${reportCases.ownerId} is distinct from ${filter.excludedOwnerId}`;
  return db
    .update(reports)
    .set({ state, note: '' })
    .from(reportCases)
    .where(and(condition, eq(reports.state, 'open'), eq(reportCases.id, reports.caseId)))
    .returning({
      id: reports.id,
      caseId: reports.caseId,
      reporterId: reports.reporterId,
      subjectId: reports.subjectId,
      targetType: reportCases.targetType,
    });
}

/** Returns the ids of the photos that the deleted evidence referred to. */
export async function deleteEvidence(
  { db }: ServerContext,
  reportIds: string[],
): Promise<(string | null)[]> {
  const rows = await db
    .delete(reportEvidence)
    .where(isAnyId(reportEvidence.reportId, reportIds))
    .returning({ photoId: reportEvidence.photoId });
  return rows.map(row => row.photoId);
}

function hasOpenReport(condition: SQL = sql`true`): SQL {
  return sql`exists (select from ${reports}
    where ${reports.caseId} = ${reportCases.id} and ${reports.state} = 'open' and ${condition})`;
}

/** Gives `state` to the cases without an open report, and recomputes the urgency of the others. */
export async function synchronizeCases(
  { db }: ServerContext,
  caseIds: string[],
  state: DecidedState,
): Promise<void> {
  await db
    .update(reportCases)
    .set({
      state: sql`case when ${hasOpenReport()} then ${reportCases.state} else ${state} end`,
      isUrgent: hasOpenReport(isReportUrgent),
    })
    .where(isAnyId(reportCases.id, caseIds));
}
