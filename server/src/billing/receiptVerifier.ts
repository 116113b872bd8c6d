import type { PlanId, Store } from '@carnation/contract';

/** Shorter than the app's request timeout. */
export const STORE_TIMEOUT_MS = 12_000;

export interface SubscriptionReference {
  /** Constant across renewals: Apple's original transaction id or Google's purchase token. */
  externalId: string;
  isSandbox: boolean;
}

export interface SubscriptionState extends SubscriptionReference {
  planId: PlanId;
  /** `active` includes a grace period. `inactive` is expired, refunded, paused or on hold. */
  status: 'active' | 'payment_pending' | 'inactive';
  expiresAt: Date;
  isAutoRenewing: boolean;
  needsAcknowledgement?: boolean;
  /** The `externalId` of the subscription that this one supersedes. */
  replacedExternalId?: string;
}

/**
 * The client of one store. A method resolves to null for a purchase that the store does not know
 * or that is not one of the plans, and rejects when the store gives no answer.
 */
export interface ReceiptVerifier {
  verifyReceipt(token: string): Promise<SubscriptionState | null>;
  fetchSubscription(reference: SubscriptionReference): Promise<SubscriptionState | null>;
  acknowledgePurchase?(state: SubscriptionState): Promise<void>;
}

/** A store without credentials has no entry. */
export type ReceiptVerifiers = Partial<Record<Store, ReceiptVerifier>>;
