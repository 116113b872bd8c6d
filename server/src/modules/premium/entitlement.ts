import { DAY_MS, MINUTE_MS } from '@carnation/contract';
import { isPremiumActive } from '../../access/premium';
import { getTimeFromNow, systemClock } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { enqueueJob } from '../../jobs/job';
import type { Job } from '../../jobs/job';
import { emitToAccount } from '../../realtime/emit';
import { relocateMember } from '../account/location';
import { lockAccount, updateAccount } from '../account/repository';
import { findLatestSubscription, updateSubscription } from './repository';
import type { SubscriptionRow } from './repository';
import { isEnvironmentAllowed, queryStore, toStateColumns } from './storeState';

/** Resets the stored extras. The member's own requests lose them at `premiumUntil` without this job. */
export const endExpiredPremiumJob: Job<{ accountId: string }> = {
  name: 'end_expired_premium',
  async run(context, { accountId }) {
    // A renewal at the end of the period must not switch invisible mode off.
    const subscription = await findLatestSubscription(context, accountId);
    if (subscription?.isAutoRenewing && subscription.checkedAt < subscription.expiresAt) {
      await refreshSubscription(context, subscription).catch(error =>
        context.logger.warn({ error }, 'renewal check at expiry failed'),
      );
    }
    await withTransaction(context, async transaction => {
      const account = await lockAccount(transaction, accountId);
      if (account?.premiumUntil && isPremiumActive(account.premiumUntil, context.clock.now())) {
        // The queue follows the database's clock, which can be ahead of this instance's.
        const retryAt = getTimeFromNow(systemClock, MINUTE_MS);
        await scheduleExpiry(
          transaction,
          accountId,
          account.premiumUntil > retryAt ? account.premiumUntil : retryAt,
        );
      } else if (account) {
        await relocateMember(transaction, accountId, { cityOverrideId: null, invisible: false });
        emitToAccount(transaction, accountId, 'account.changed');
      }
    });
  },
};

function scheduleExpiry(context: ServerContext, accountId: string, runAt: Date): Promise<void> {
  return enqueueJob(context, endExpiredPremiumJob, { accountId }, { runAt, key: accountId });
}

/** Sets `premiumUntil` to the later of the complimentary period's and the subscriptions' ends. */
export async function recalculatePremium(
  transaction: ServerContext,
  accountId: string,
): Promise<Date> {
  const account = requireFound(await lockAccount(transaction, accountId));
  const subscription = await findLatestSubscription(transaction, accountId);
  const endTimes = [account.complimentaryUntil, subscription?.expiresAt].flatMap(
    end => end?.getTime() ?? [],
  );
  const premiumUntil =
    endTimes.length > 0 ? new Date(Math.max(...endTimes)) : transaction.clock.now();
  if (premiumUntil.getTime() !== account.premiumUntil?.getTime()) {
    await updateAccount(transaction, accountId, { premiumUntil });
    await scheduleExpiry(transaction, accountId, premiumUntil);
    emitToAccount(transaction, accountId, 'account.changed');
  }
  return premiumUntil;
}

/** Applies the store's current state of `subscription`, and acknowledges a new purchase. */
export async function refreshSubscription(
  context: ServerContext,
  subscription: SubscriptionRow,
): Promise<void> {
  const { id, memberId, store } = subscription;
  const checkedAt = context.clock.now();
  const state = await queryStore(context, store, verifier =>
    verifier.fetchSubscription(subscription),
  );
  await withTransaction(context, async transaction => {
    const account = await lockAccount(transaction, memberId);
    if (!account) {
      return;
    }
    const isActive =
      state?.status === 'active' && isEnvironmentAllowed(context, state.isSandbox, account.email);
    const inactiveState = {
      ...subscription,
      status: 'inactive',
      isAutoRenewing: state?.isAutoRenewing ?? false,
    } as const;
    await updateSubscription(
      transaction,
      id,
      toStateColumns(isActive ? state : inactiveState, checkedAt),
    );
    await recalculatePremium(transaction, memberId);
  });
  if (state?.status === 'active' && state.needsAcknowledgement) {
    await queryStore(context, store, async verifier => verifier.acknowledgePurchase?.(state));
  }
}

/** Adds `dayCount` days of complimentary premium, independent of any subscription. Returns `premiumUntil`. */
export function grantPremium(
  context: ServerContext,
  accountId: string,
  dayCount: number,
): Promise<Date> {
  return withTransaction(context, async transaction => {
    const { complimentaryUntil } = requireFound(await lockAccount(transaction, accountId));
    const startMs = Math.max(context.clock.now().getTime(), complimentaryUntil?.getTime() ?? 0);
    await updateAccount(transaction, accountId, {
      complimentaryUntil: new Date(startMs + dayCount * DAY_MS),
    });
    return recalculatePremium(transaction, accountId);
  });
}
