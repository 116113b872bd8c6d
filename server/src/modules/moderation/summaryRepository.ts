import type { QueueStatus, QueueSummary } from '@carnation/contract';
import { count, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { AccountContext } from '../../core/context';
import { appeals, members, profilePhotos, reportCases } from '../../db/schema';
import { isAppealQueued } from './banRepository';
import { isCaseQueued } from './caseRepository';
import { isPhotoQueued, isProfileQueued } from './reviewRepository';

type SummaryContext = Pick<AccountContext, 'db' | 'viewerParams'>;

async function getQueueStatus(
  { db, viewerParams }: SummaryContext,
  timeColumn: AnyPgColumn,
  isQueued: SQL,
): Promise<QueueStatus> {
  const [row] = await db
    .select({ itemCount: count(), oldestTime: sql<string | null>`min(${timeColumn})` })
    .from(timeColumn.table)
    .where(isQueued)
    .execute(viewerParams);
  return {
    count: row?.itemCount ?? 0,
    oldestQueuedAt: row?.oldestTime ? new Date(row.oldestTime).toISOString() : null,
  };
}

export async function getQueueSummary(context: SummaryContext): Promise<QueueSummary> {
  const urgentReports = await getQueueStatus(
    context,
    reportCases.createdAt,
    sql`${isCaseQueued} and ${reportCases.isUrgent}`,
  );
  return {
    reports: await getQueueStatus(context, reportCases.createdAt, isCaseQueued),
    profiles: await getQueueStatus(context, members.statusChangedAt, isProfileQueued),
    photos: await getQueueStatus(context, profilePhotos.createdAt, isPhotoQueued),
    appeals: await getQueueStatus(context, appeals.createdAt, isAppealQueued),
    urgentReportCount: urgentReports.count,
  };
}
