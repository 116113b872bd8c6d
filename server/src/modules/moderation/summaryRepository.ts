import { MAX_QUEUE_COUNT } from '@carnation/contract';
import type { QueueStatus, QueueSummary } from '@carnation/contract';
import { count, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { AccountContext } from '../../core/context';
import { appeals, members, profilePhotos, reportCases } from '../../db/schema';
import { isAppealQueued } from './banRepository';
import { isCaseQueued, queueOrder } from './caseRepository';
import { isPhotoQueued, isProfileQueued } from './reviewRepository';

type SummaryContext = Pick<AccountContext, 'db' | 'viewerParams'>;

/** Reads the first `rowLimit` items. An index must hold the queued rows in `order`. */
async function getQueueStatus(
  { db, viewerParams }: SummaryContext,
  timeColumn: AnyPgColumn,
  isQueued: SQL,
  order: SQL | AnyPgColumn = timeColumn,
  rowLimit: number = MAX_QUEUE_COUNT,
): Promise<QueueStatus> {
  const queue = db
    .select({ queuedAt: timeColumn })
    .from(timeColumn.table)
    .where(isQueued)
    .orderBy(order)
    .limit(rowLimit)
    .as('queue');
  const [row] = await db
    .select({ itemCount: count(), oldestTime: sql<string | null>`min(${queue.queuedAt})` })
    .from(queue)
    .execute(viewerParams);
  return {
    count: row?.itemCount ?? 0,
    oldestQueuedAt: row?.oldestTime ? new Date(row.oldestTime).toISOString() : null,
  };
}

async function countUrgentCases({ db, viewerParams }: SummaryContext): Promise<number> {
  const [row] = await db
    .select({ caseCount: count() })
    .from(reportCases)
    // Only this form of "is urgent" matches the expression in report_cases_queue_index.
    .where(sql`${isCaseQueued} and (not ${reportCases.isUrgent}) < true`)
    .execute(viewerParams);
  return row?.caseCount ?? 0;
}

export async function getQueueSummary(context: SummaryContext): Promise<QueueSummary> {
  const urgentReportCount = await countUrgentCases(context);
  // Urgent cases come first in the queue, and the oldest case can be the one after them.
  const reports = await getQueueStatus(
    context,
    reportCases.createdAt,
    isCaseQueued,
    queueOrder,
    Math.max(MAX_QUEUE_COUNT, urgentReportCount + 1),
  );
  return {
    reports: { ...reports, count: Math.min(reports.count, MAX_QUEUE_COUNT) },
    profiles: await getQueueStatus(context, members.statusChangedAt, isProfileQueued),
    photos: await getQueueStatus(context, profilePhotos.createdAt, isPhotoQueued),
    appeals: await getQueueStatus(context, appeals.createdAt, isAppealQueued),
    urgentReportCount,
  };
}
