import type { Input, Paged } from '@carnation/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { createKeyset } from '../../db/paging';
import { feedback, members } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';

export type FeedbackRow = typeof feedback.$inferSelect & { displayName: string };

const keyset = createKeyset(feedback.createdAt, feedback.id);

const feedbackColumns = {
  ...getTableColumns(feedback),
  displayName: nestSql(
    sql<string>`select ${members.displayName} from ${members} where ${members.id} = ${feedback.memberId}`,
  ),
};

export async function insertFeedback(
  { db, clock, viewer }: RequestContext,
  input: Input<'createFeedback'>,
): Promise<FeedbackRow> {
  const [row] = await db
    .insert(feedback)
    .values({ ...input, memberId: viewer.id, createdAt: clock.now() })
    .returning(feedbackColumns);
  return requireFound(row);
}

export function findFeedback(
  { db }: ServerContext,
  { isResolved, ...paging }: Input<'listFeedback'>,
): Promise<Paged<FeedbackRow>> {
  return keyset.readPage(paging, params =>
    db
      .select({ ...feedbackColumns, ...keyset.columns })
      .from(feedback)
      .where(and(eq(feedback.isResolved, isResolved), keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.limit)
      .execute(params),
  );
}

export async function lockFeedback({ db }: ServerContext, id: string): Promise<FeedbackRow> {
  const [row] = await db
    .select(feedbackColumns)
    .from(feedback)
    .where(eq(feedback.id, id))
    .for('update');
  return requireFound(row);
}

export async function setFeedbackResolved(
  { db }: ServerContext,
  id: string,
  isResolved: boolean,
): Promise<void> {
  await db.update(feedback).set({ isResolved }).where(eq(feedback.id, id));
}
