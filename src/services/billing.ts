import type { PlanId, Receipt, Store } from '@carnation/contract';

export interface Plan {
  id: PlanId;
  /** The price of one period, as the store formats it. */
  displayPrice: string;
  price: number | null;
  /** ISO 4217 code. */
  currency: string;
}

/** `paymentPending`: the store waits for an approval or for a cash payment. */
export type BillingErrorCode = 'cancelled' | 'failed' | 'paymentPending' | 'alreadyOwned';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`the store ended the purchase with code "${code}"`);
    this.name = 'BillingError';
    this.code = code;
  }
}

export interface BillingService {
  store: Store;
  /** Returns the plans that the store sells to this member, shortest first. */
  getPlans(): Promise<Plan[]>;
  /** Rejects with a `BillingError`. */
  buy(planId: PlanId): Promise<Receipt>;
  /** Returns the store account's running subscriptions. The store may ask for its password. */
  restore(): Promise<Receipt[]>;
  /** Returns the paid purchases that were not passed to `finishTransaction`. Never prompts. */
  getUnfinishedReceipts(): Promise<Receipt[]>;
  /** Call only after the server has verified `receipt`. */
  finishTransaction(receipt: Receipt): Promise<void>;
  /** Calls `listener` when the store delivers a transaction. Returns the unsubscribe function. */
  subscribeToTransactions(listener: () => void): () => void;
  openSubscriptionSettings(planId: PlanId): Promise<void>;
}
