import type { ReportTargetType } from '@carnation/contract';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { AccountContext } from '../core/context';
import { reportCases, reports } from '../db/schema';
import { nestSql } from '../db/sqlFragments';
import { viewerId } from './viewer';

/** A moderator neither reads nor decides a case about themselves: it names the reporters. */
export const isReportCaseVisible = nestSql(
  sql<boolean>`${reportCases.ownerId} is distinct from ${viewerId}`,
);

/** The targets that show their owner to the reporter, unless they were published as a page. */
export const PERSONAL_TARGET_TYPES: ReportTargetType[] = [
  'user',
  'photo',
  'post',
  'comment',
  'message',
];

/** A reporter can still block the member whom the report has just hidden. */
export async function hasReportedMember(
  { db, viewer }: AccountContext,
  memberId: string,
): Promise<boolean> {
  const rows = await db
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
    .where(
      and(
        eq(reports.reporterId, viewer.id),
        eq(reports.state, 'open'),
        eq(reportCases.ownerId, memberId),
        inArray(reportCases.targetType, PERSONAL_TARGET_TYPES),
        not(reportCases.isOwnerWithheld),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
