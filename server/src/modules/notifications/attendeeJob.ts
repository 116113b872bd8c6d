import { BATCH_SIZE } from '../../db/batches';
import { defineBatchedJob } from '../../jobs/batchedJob';
import { createNotifications } from './delivery';
import { findEventRecipients } from './recipientRepository';

interface AttendeeBatch {
  type: 'event_updated' | 'event_cancelled';
  eventIds: string[];
  actorId: string | null;
  changedAtMs: number;
  afterMemberId?: string;
}

export const notifyAttendeesJob = defineBatchedJob<AttendeeBatch>(
  'notify_attendees',
  async (transaction, batch) => {
    const items = await findEventRecipients(transaction, batch.eventIds, batch.afterMemberId);
    await createNotifications(
      transaction,
      batch.type,
      items.filter(item => item.recipientId !== batch.actorId),
      new Date(batch.changedAtMs),
    );
    const lastItem = items[BATCH_SIZE - 1];
    return lastItem ? { ...batch, afterMemberId: lastItem.recipientId } : null;
  },
);
