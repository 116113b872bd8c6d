import type { Paged, PagingQuery } from '@carnation/contract';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { isMemberListed } from '../../access/memberVisibility';
import type { RequestContext, ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import type { KeysetRow } from '../../db/paging';
import { members, visits } from '../../db/schema';

/** Inserts nothing when the member `viewedId` has been deleted in the meantime. */
export async function upsertVisit(
  { db, clock, viewer }: RequestContext,
  viewedId: string,
): Promise<void> {
  const at = clock.now();
  await db
    .insert(visits)
    .select(
      sql`select ${viewer.id}::uuid, ${members.id}, ${at.toISOString()}::timestamptz
      from ${members} where ${members.id} = ${viewedId} for key share`,
    )
    .onConflictDoUpdate({ target: [visits.viewerId, visits.viewedId], set: { at } });
}

const visitKeyset = createKeyset(visits.at, visits.viewerId);

export function findVisitors(
  { db, viewer, viewerParams }: RequestContext,
  visitedAfter: Date,
  paging: PagingQuery,
): Promise<Paged<MemberSummaryRow & KeysetRow>> {
  return visitKeyset.readPage(paging, keysetParams =>
    db
      .select({ ...memberSummaryColumns, ...visitKeyset.columns })
      .from(visits)
      .innerJoin(members, eq(members.id, visits.viewerId))
      .where(
        and(
          eq(visits.viewedId, viewer.id),
          gt(visits.at, visitedAfter),
          isMemberListed,
          visitKeyset.condition,
        ),
      )
      .orderBy(...visitKeyset.order)
      .limit(visitKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

export async function deleteVisitsUntil({ db }: ServerContext, time: Date): Promise<void> {
  await db.delete(visits).where(lte(visits.at, time));
}
