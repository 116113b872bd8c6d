import type { Store } from '@carnation/contract';
import pTimeout from 'p-timeout';
import { STORE_TIMEOUT_MS } from '../../billing/receiptVerifier';
import type { ReceiptVerifier, SubscriptionState } from '../../billing/receiptVerifier';
import type { ServerContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { getNextCheckTime } from './checkSchedule';
import type { SubscriptionValues } from './repository';

/** Throws `billing_unavailable` without credentials and `store_unreachable` without an answer. */
export async function queryStore<Result>(
  { receiptVerifiers, logger }: ServerContext,
  store: Store,
  sendRequest: (verifier: ReceiptVerifier) => Promise<Result>,
): Promise<Result> {
  const verifier = receiptVerifiers[store];
  if (!verifier) {
    throw new ApiError('billing_unavailable', `the server has no credentials for store "${store}"`);
  }
  try {
    return await pTimeout(sendRequest(verifier), { milliseconds: STORE_TIMEOUT_MS });
  } catch (error) {
    logger.error({ error, store }, 'store request failed');
    throw new ApiError('store_unreachable', `the request to store "${store}" failed; retry later`);
  }
}

export function isEnvironmentAllowed(
  { config }: ServerContext,
  isSandbox: boolean,
  email: string,
): boolean {
  return !isSandbox || config.sandboxPurchaseEmails.includes(email);
}

/** A subscription that is not active ends at `checkedAt` at the latest. */
export function toStateColumns(
  state: Pick<SubscriptionState, 'planId' | 'status' | 'expiresAt' | 'isAutoRenewing'>,
  checkedAt: Date,
): Omit<SubscriptionValues, 'memberId' | 'store' | 'externalId' | 'isSandbox'> {
  const { planId, status, isAutoRenewing } = state;
  const expiresAt =
    status !== 'active' && state.expiresAt > checkedAt ? checkedAt : state.expiresAt;
  return {
    planId,
    expiresAt,
    isAutoRenewing,
    checkedAt,
    nextCheckAt: getNextCheckTime(expiresAt, checkedAt),
  };
}
