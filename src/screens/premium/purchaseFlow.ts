import type { PlanId, Receipt } from '@carnation/contract';
import { create } from 'zustand';
import { submitReceipt } from '@/api/billing';
import { withSystemDialog } from '@/services/appLock/backgroundLock';
import { BillingError, type BillingErrorCode, type BillingService } from '@/services/billing';
import { registerSignOutCleanup, useSession } from '@/stores/session';
import { ApiError, type ApiErrorCode } from '@/utils/apiError';

/** In order of precedence. `unconfirmed`: the store has charged, and the server has not answered. */
const RECEIPT_RESULTS = [
  'confirmed',
  'unconfirmed',
  'paymentPending',
  'inUse',
  'refused',
  'expired',
] as const;
type ReceiptResult = (typeof RECEIPT_RESULTS)[number];

export type PurchaseResult =
  ReceiptResult | BillingErrorCode | 'nothingToRestore' | 'restoreFailed';
export type PurchasePhase = 'idle' | 'buying' | 'restoring' | 'checking' | PurchaseResult;

const RESULTS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, ReceiptResult>> = {
  receipt_refused: 'refused',
  receipt_expired: 'expired',
  receipt_in_use: 'inUse',
  payment_pending: 'paymentPending',
};

/** Outside the screen, because a purchase continues when the screen closes or the app locks. */
export const usePurchasePhase = create<PurchasePhase>(() => 'idle');

registerSignOutCleanup(() => usePurchasePhase.setState('idle'));

export function isPurchaseRunning(phase: PurchasePhase): boolean {
  return phase === 'buying' || phase === 'restoring' || phase === 'checking';
}

function isAwaitingConfirmation(phase: PurchasePhase): boolean {
  return phase === 'unconfirmed' || phase === 'paymentPending';
}

export function clearPurchaseResult(): void {
  usePurchasePhase.setState(phase =>
    isPurchaseRunning(phase) || isAwaitingConfirmation(phase) ? phase : 'idle',
  );
}

/** Reconciles the phase with a change of premium that was not the response to a receipt. */
export function applyPremiumChange(isPremium: boolean): void {
  const phase = usePurchasePhase.getState();
  if (isPremium && (isAwaitingConfirmation(phase) || phase === 'failed')) {
    usePurchasePhase.setState('confirmed');
  } else if (!isPremium && phase === 'confirmed') {
    usePurchasePhase.setState('idle');
  }
}

async function confirmReceipt(billing: BillingService, receipt: Receipt): Promise<ReceiptResult> {
  let result: ReceiptResult = 'confirmed';
  try {
    await submitReceipt(receipt);
  } catch (error) {
    result = (error instanceof ApiError && RESULTS_BY_ERROR_CODE[error.code]) || 'unconfirmed';
  }
  // An expired receipt is verified too. Left unfinished, it would be delivered at every start.
  if (result === 'confirmed' || result === 'expired') {
    // After a failure the transaction stays unfinished, and the next start repeats both steps.
    await billing.finishTransaction(receipt).catch(() => undefined);
  }
  return result;
}

async function confirmReceipts(
  billing: BillingService,
  receipts: Receipt[],
): Promise<ReceiptResult | undefined> {
  const results = await Promise.all(receipts.map(receipt => confirmReceipt(billing, receipt)));
  return RECEIPT_RESULTS.find(result => results.includes(result));
}

async function runPurchase(
  billing: BillingService,
  initialPhase: 'buying' | 'restoring',
  requestReceipts: () => Promise<Receipt[]>,
): Promise<void> {
  if (isPurchaseRunning(usePurchasePhase.getState())) {
    return;
  }
  const { token } = useSession.getState();
  const isSameSession = (): boolean => useSession.getState().token === token;
  usePurchasePhase.setState(initialPhase);
  let result: PurchaseResult;
  try {
    const receipts = await requestReceipts();
    if (!isSameSession()) {
      return;
    }
    usePurchasePhase.setState('checking');
    result = (await confirmReceipts(billing, receipts)) ?? 'nothingToRestore';
  } catch (error) {
    const errorCode = error instanceof BillingError ? error.code : 'failed';
    result = initialPhase === 'restoring' ? 'restoreFailed' : errorCode;
  }
  if (isSameSession()) {
    usePurchasePhase.setState(result);
  }
}

export function buyPlan(billing: BillingService, planId: PlanId): Promise<void> {
  return runPurchase(billing, 'buying', async () => [
    await withSystemDialog(() => billing.buy(planId)),
  ]);
}

export function restorePurchases(billing: BillingService): Promise<void> {
  return runPurchase(billing, 'restoring', () => billing.restore());
}

/** Confirms interrupted purchases without a prompt. Resolves to true when one was confirmed. */
export async function resumePurchases(billing: BillingService): Promise<boolean> {
  // A phone without a store rejects, and has nothing to resume.
  const receipts = await billing.getUnfinishedReceipts().catch(() => []);
  if (isPurchaseRunning(usePurchasePhase.getState())) {
    return false;
  }
  const result = await confirmReceipts(billing, receipts);
  if (result && isAwaitingConfirmation(usePurchasePhase.getState())) {
    usePurchasePhase.setState(result);
  }
  return result === 'confirmed';
}
