import type { Feedback, Input, Paged } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { recordAuditEntry } from '../moderation/auditRepository';
import { findFeedback, insertFeedback, lockFeedback, setFeedbackResolved } from './repository';
import type { FeedbackRow } from './repository';

function toFeedback({ memberId, createdAt, ...fields }: FeedbackRow): Feedback {
  return { ...fields, userId: memberId, createdAt: createdAt.toISOString() };
}

export async function createFeedback(
  context: RequestContext,
  input: Input<'createFeedback'>,
): Promise<Feedback> {
  return toFeedback(await insertFeedback(context, input));
}

export async function listFeedback(
  context: RequestContext,
  input: Input<'listFeedback'>,
): Promise<Paged<Feedback>> {
  return mapPage(await findFeedback(context, input), toFeedback);
}

export function updateFeedback(
  context: RequestContext,
  { id, isResolved }: Input<'updateFeedback'>,
): Promise<Feedback> {
  return withTransaction(context, async transaction => {
    const row = await lockFeedback(transaction, id);
    if (row.isResolved !== isResolved) {
      await setFeedbackResolved(transaction, id, isResolved);
      await recordAuditEntry(transaction, {
        action: isResolved ? 'feedback_resolved' : 'feedback_reopened',
        targetId: id,
      });
    }
    return toFeedback({ ...row, isResolved });
  });
}
