import {
  APPLICATION_ID,
  findPlanId,
  getProductId,
  PLAN_IDS,
  type PlanId,
  type Receipt,
  type Store,
} from '@carnation/contract';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
  type SubscriptionOffer,
} from 'expo-iap';
import { Platform } from 'react-native';
import { BillingError, type BillingErrorCode, type BillingService } from '../billing';
import { memoizeAsync } from '../memoizeAsync';

const ERROR_CODES = new Map<unknown, BillingErrorCode>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'paymentPending'],
  [ErrorCode.Pending, 'paymentPending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
]);

const store: Store = Platform.OS === 'ios' ? 'apple' : 'google';
/** expo-iap finishes a transaction by its purchase object. */
const purchasesByReceipt = new WeakMap<Receipt, Purchase>();

const connectToStore = memoizeAsync(async () => {
  if (!(await initConnection())) {
    throw new BillingError('failed');
  }
});

function toReceipts(purchases: Purchase[]): Receipt[] {
  return purchases.flatMap(purchase => {
    const planId = findPlanId(purchase.productId);
    if (!planId || !purchase.purchaseToken || purchase.purchaseState !== 'purchased') {
      return [];
    }
    const receipt = { store, planId, token: purchase.purchaseToken };
    purchasesByReceipt.set(receipt, purchase);
    return receipt;
  });
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

async function fetchSubscriptions(planIds: readonly PlanId[]): Promise<ProductSubscription[]> {
  await connectToStore();
  const products = await fetchProducts({ skus: planIds.map(getProductId), type: 'subs' });
  return (products ?? []).flatMap(product => (product.type === 'subs' ? product : []));
}

/** Google lists the base plan among the offers. It has no trial or introductory pricing phase. */
function findBasePlan(product: ProductSubscription | undefined): SubscriptionOffer | undefined {
  return product?.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

async function requestSubscription(planId: PlanId): Promise<Purchase[]> {
  const sku = getProductId(planId);
  const [product] = await fetchSubscriptions([planId]);
  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  // No account id is passed, so the store cannot link its customer to a profile.
  const result = await requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, andDangerouslyFinishTransactionAutomatically: false },
      google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] },
    },
  });
  return [result ?? []].flat();
}

export const billing: BillingService = {
  store,
  async getPlans() {
    const products = await fetchSubscriptions(PLAN_IDS);
    return PLAN_IDS.flatMap(id => {
      const product = products.find(candidate => candidate.id === getProductId(id));
      const pricing = store === 'apple' ? product : findBasePlan(product);
      return product && pricing
        ? {
            id,
            displayPrice: pricing.displayPrice,
            price: pricing.price ?? null,
            currency: pricing.currency ?? product.currency,
          }
        : [];
    });
  },
  async buy(planId) {
    const purchases = await requestSubscription(planId).catch((error: { code?: unknown }) => {
      throw new BillingError(ERROR_CODES.get(error.code) ?? 'failed');
    });
    const [receipt] = toReceipts(purchases);
    if (receipt) {
      return receipt;
    }
    throw new BillingError(purchases.length === 0 ? 'failed' : 'paymentPending');
  },
  async restore() {
    await connectToStore();
    await restorePurchases();
    return toReceipts(await getAvailablePurchases());
  },
  async getUnfinishedReceipts() {
    await connectToStore();
    const purchases: Purchase[] =
      store === 'apple' ? await getPendingTransactionsIOS() : await getAvailablePurchases();
    return toReceipts(purchases.filter(purchase => !isAcknowledged(purchase)));
  },
  async finishTransaction(receipt) {
    const purchase = purchasesByReceipt.get(receipt);
    if (purchase && !isAcknowledged(purchase)) {
      await finishTransaction({ purchase, isConsumable: false });
    }
  },
  subscribeToTransactions(listener) {
    const subscription = purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  },
  async openSubscriptionSettings(planId) {
    await connectToStore();
    await deepLinkToSubscriptions({
      skuAndroid: getProductId(planId),
      packageNameAndroid: APPLICATION_ID,
    });
  },
};
