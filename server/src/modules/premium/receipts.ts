import { STORES } from '@carnation/contract';
import type { BillingStatus, Receipt } from '@carnation/contract';
import { isPremiumActive } from '../../access/premium';
import type { SubscriptionState } from '../../billing/receiptVerifier';
import type { RequestContext } from '../../core/context';
import { ApiError, requireFound } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { getAccountRows, lockAccount } from '../account/repository';
import { recalculatePremium } from './entitlement';
import {
  endSubscription,
  findLatestSubscription,
  insertOrLockSubscription,
  updateSubscription,
} from './repository';
import type { SubscriptionValues } from './repository';
import { isEnvironmentAllowed, queryStore, toStateColumns } from './storeState';
import { enqueueSubscriptionCheck } from './subscriptionJobs';

export async function getBillingStatus(context: RequestContext): Promise<BillingStatus> {
  const { account } = await getAccountRows(context, context.viewer.id);
  const subscription = await findLatestSubscription(context, context.viewer.id);
  const now = context.clock.now();
  return {
    isPremium: isPremiumActive(account.premiumUntil, now),
    premiumUntil: account.premiumUntil?.toISOString() ?? null,
    availableStores: STORES.filter(store => context.receiptVerifiers[store]),
    subscription:
      subscription && subscription.expiresAt > now
        ? {
            store: subscription.store,
            planId: subscription.planId,
            expiresAt: subscription.expiresAt.toISOString(),
            isAutoRenewing: subscription.isAutoRenewing,
          }
        : null,
  };
}

function requireActiveState(state: SubscriptionState | null, now: Date): SubscriptionState {
  if (!state) {
    throw new ApiError('receipt_refused', 'the store does not confirm token as a premium purchase');
  }
  if (state.status === 'payment_pending') {
    throw new ApiError('payment_pending', 'the store has not received the payment for token');
  }
  if (state.status === 'inactive' || state.expiresAt <= now) {
    throw new ApiError(
      'receipt_expired',
      'the subscription of token is expired, suspended or refunded',
    );
  }
  return state;
}

/**
 * Assigns the subscription to `values.memberId` and returns its id. Apple reuses `externalId` for
 * a new purchase, so a subscription that the store had reported as ended can change its owner.
 */
async function claimSubscription(
  transaction: RequestContext,
  values: SubscriptionValues,
): Promise<string> {
  const row = requireFound(await insertOrLockSubscription(transaction, values));
  const hasOtherOwner = row.memberId !== values.memberId;
  const hasEnded = !row.isAutoRenewing && row.expiresAt <= row.checkedAt;
  if (hasOtherOwner && !(values.store === 'apple' && hasEnded)) {
    throw new ApiError('receipt_in_use', 'token belongs to another account');
  }
  await updateSubscription(transaction, row.id, values);
  if (hasOtherOwner) {
    await recalculatePremium(transaction, row.memberId);
  }
  return row.id;
}

export async function confirmReceipt(
  context: RequestContext,
  { store, token }: Receipt,
): Promise<BillingStatus> {
  const memberId = context.viewer.id;
  // Not declared on the endpoint, because a refused receipt also uses the store's request quota.
  await context.rateLimiter.consume('receipts', memberId);
  const checkedAt = context.clock.now();
  const state = requireActiveState(
    await queryStore(context, store, verifier => verifier.verifyReceipt(token)),
    checkedAt,
  );
  const { externalId, isSandbox, replacedExternalId } = state;

  await withTransaction(context, async transaction => {
    const { email } = requireFound(await lockAccount(transaction, memberId));
    if (!isEnvironmentAllowed(context, isSandbox, email)) {
      throw new ApiError(
        'receipt_refused',
        'token is a sandbox purchase and the account is not in SANDBOX_PURCHASE_EMAILS',
      );
    }
    const id = await claimSubscription(transaction, {
      memberId,
      store,
      externalId,
      isSandbox,
      ...toStateColumns(state, checkedAt),
    });
    const replacedOwnerId =
      replacedExternalId && (await endSubscription(transaction, store, replacedExternalId));
    if (replacedOwnerId) {
      await recalculatePremium(transaction, replacedOwnerId);
    }
    await recalculatePremium(transaction, memberId);
    if (state.needsAcknowledgement) {
      await enqueueSubscriptionCheck(transaction, id);
    }
  });
  return getBillingStatus(context);
}
