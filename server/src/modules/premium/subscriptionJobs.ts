import { HOUR_MS } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import { withTransaction } from '../../db/transaction';
import { enqueueJob } from '../../jobs/job';
import type { Job } from '../../jobs/job';
import { refreshSubscription } from './entitlement';
import { claimDueSubscriptions, findSubscription } from './repository';

/** Stays under both stores' request quotas. */
const MAX_CHECKS_PER_MINUTE = 500;

export const checkSubscriptionJob: Job<{ subscriptionId: string }> = {
  name: 'check_subscription',
  async run(context, { subscriptionId }) {
    const subscription = await findSubscription(context, subscriptionId);
    if (subscription) {
      await refreshSubscription(context, subscription);
    }
  },
};

export function enqueueSubscriptionCheck(
  context: ServerContext,
  subscriptionId: string,
): Promise<void> {
  return enqueueJob(context, checkSubscriptionJob, { subscriptionId }, { key: subscriptionId });
}

/** Picks up renewals, cancellations and refunds while the app is closed. */
export const enqueueDueSubscriptionChecksJob: Job = {
  name: 'enqueue_due_subscription_checks',
  schedule: '* * * * *',
  run: context =>
    withTransaction(context, async transaction => {
      const retryAt = getTimeFromNow(context.clock, HOUR_MS);
      for (const id of await claimDueSubscriptions(transaction, retryAt, MAX_CHECKS_PER_MINUTE)) {
        await enqueueSubscriptionCheck(transaction, id);
      }
    }),
};
