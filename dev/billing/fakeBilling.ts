import { PLAN_IDS, type PlanId, type Receipt, type Store } from '@carnation/contract';
import { showNotice } from '@/components/notices';
import { BillingError, type BillingService } from '@/services/billing';
import type { KeyValueStorage } from '@/services/storage';
import { createFakeToken, type BillingOutcome } from './fakeReceipt';

const STORAGE_KEY = 'fakeStorePurchase';
const PRICES: Record<PlanId, number> = { '1w': 3.99, '1m': 8.99, '3m': 20.99, '12m': 59.99 };

interface FakePurchase {
  receipt: Receipt;
  isFinished: boolean;
}

/** `storage` holds the store account's latest purchase, which survives a restart and a sign-out. */
export function createFakeBilling(
  store: Store,
  storage: KeyValueStorage,
  getOutcome: () => BillingOutcome,
): BillingService {
  const readPurchase = async (): Promise<FakePurchase | null> =>
    JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null');
  const writePurchase = (purchase: FakePurchase): Promise<void> =>
    storage.setItem(STORAGE_KEY, JSON.stringify(purchase));

  return {
    store,
    getPlans: async () =>
      PLAN_IDS.map(id => ({
        id,
        price: PRICES[id],
        currency: 'EUR',
        displayPrice: PRICES[id].toLocaleString(undefined, { style: 'currency', currency: 'EUR' }),
      })),
    async buy(planId) {
      const outcome = getOutcome();
      if (outcome === 'cancel' || outcome === 'fail') {
        throw new BillingError(outcome === 'cancel' ? 'cancelled' : 'failed');
      }
      const receipt = { store, planId, token: createFakeToken(planId, outcome) };
      await writePurchase({ receipt, isFinished: false });
      return receipt;
    },
    async restore() {
      const purchase = await readPurchase();
      return purchase ? [purchase.receipt] : [];
    },
    async getUnfinishedReceipts() {
      const purchase = await readPurchase();
      return purchase && !purchase.isFinished ? [purchase.receipt] : [];
    },
    finishTransaction: receipt => writePurchase({ receipt, isFinished: true }),
    subscribeToTransactions: () => () => undefined,
    async openSubscriptionSettings() {
      showNotice('Test store: a release build opens the store’s subscription page here.');
    },
  };
}
