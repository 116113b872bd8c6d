import { DAY_MS, VISIT_RETENTION_DAY_COUNT } from '@carnation/contract';
import type { Paged, PagingQuery, Visitor } from '@carnation/contract';
import { toMemberSummary } from '../../access/memberSummary';
import { getTimeFromNow } from '../../core/clock';
import type { RequestContext, ServerContext } from '../../core/context';
import { mapPage } from '../../db/paging';
import type { Job } from '../../jobs/job';
import { deleteVisitsUntil, findVisitors, upsertVisit } from './visitRepository';

function getRetentionStart({ clock }: ServerContext): Date {
  return getTimeFromNow(clock, -VISIT_RETENTION_DAY_COUNT * DAY_MS);
}

export async function recordVisit(context: RequestContext, viewedId: string): Promise<void> {
  const { viewer } = context;
  if (viewer.status === 'approved' && !viewer.isInvisible && viewer.id !== viewedId) {
    await upsertVisit(context, viewedId);
  }
}

export async function listVisitors(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<Visitor>> {
  return mapPage(await findVisitors(context, getRetentionStart(context), paging), row => ({
    ...toMemberSummary(context, row),
    viewerId: row.id,
    at: row.cursorTime.toISOString(),
  }));
}

export const deleteExpiredVisitsJob: Job = {
  name: 'delete_expired_visits',
  schedule: '23 * * * *',
  run: context => deleteVisitsUntil(context, getRetentionStart(context)),
};
