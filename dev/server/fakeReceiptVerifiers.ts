import { setTimeout } from 'node:timers/promises';
import { DAY_MS } from '@carnation/contract';
import type { PlanId } from '@carnation/contract';
import type {
  ReceiptVerifier,
  ReceiptVerifiers,
  SubscriptionState,
} from '@carnation/server/billing/receiptVerifier';
import type { Clock } from '@carnation/server/core/clock';
import { parseFakeToken } from '../billing/fakeReceipt';

const SLOW_CONFIRMATION_DELAY_MS = 4000;
const DAY_COUNTS: Record<PlanId, number> = { '1w': 7, '1m': 30, '3m': 91, '12m': 365 };

/** Accepts the tokens of the fake billing service. A subscription lasts for one period. */
export function createFakeReceiptVerifiers(clock: Clock): ReceiptVerifiers {
  /** A token holds system time. Its offset converts that to the time of `clock` at the purchase. */
  const clockOffsetsByToken = new Map<string, number>();

  function getState(token: string): SubscriptionState | null {
    const receipt = parseFakeToken(token);
    if (!receipt || receipt.outcome === 'refused') {
      return null;
    }
    const offsetMs = clockOffsetsByToken.get(token) ?? clock.now().getTime() - Date.now();
    clockOffsetsByToken.set(token, offsetMs);
    const { planId, purchasedAtMs } = receipt;
    const expiresAt = new Date(purchasedAtMs + offsetMs + DAY_COUNTS[planId] * DAY_MS);
    const isActive = expiresAt > clock.now();
    return {
      externalId: token,
      isSandbox: false,
      planId,
      expiresAt,
      status: isActive ? 'active' : 'inactive',
      isAutoRenewing: isActive,
    };
  }

  const verifier: ReceiptVerifier = {
    async verifyReceipt(token) {
      if (parseFakeToken(token)?.outcome === 'slow') {
        await setTimeout(SLOW_CONFIRMATION_DELAY_MS);
      }
      return getState(token);
    },
    fetchSubscription: async ({ externalId }) => getState(externalId),
  };
  return { apple: verifier, google: verifier };
}
