import type { androidpublisher_v3 as PublisherApi } from '@googleapis/androidpublisher';
import { APPLICATION_ID, findPlanId, getProductId } from '@carnation/contract';
import { STORE_TIMEOUT_MS } from './receiptVerifier';
import type { ReceiptVerifier, SubscriptionState } from './receiptVerifier';

export interface GoogleCredentials {
  email: string;
  key: string;
}

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A token becomes a URL path segment, so it must not be "." or "..". */
const TOKEN_PATTERN = /^[\w-][\w.-]{0,2000}$/;
/** An invalid token, an unknown one, and one that expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const STATUSES_BY_SUBSCRIPTION_STATE: Record<string, SubscriptionState['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  // Renewal is off, and the paid period lasts until expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'payment_pending',
};

function toSubscriptionState(
  token: string,
  purchase: PublisherApi.Schema$SubscriptionPurchaseV2,
): SubscriptionState | null {
  const lineItem = purchase.lineItems?.find(item => findPlanId(item.productId));
  const planId = findPlanId(lineItem?.productId);
  if (!lineItem || !planId) {
    return null;
  }
  return {
    externalId: token,
    isSandbox: Boolean(purchase.testPurchase),
    planId,
    status: STATUSES_BY_SUBSCRIPTION_STATE[purchase.subscriptionState ?? ''] ?? 'inactive',
    expiresAt: new Date(lineItem.expiryTime ?? 0),
    isAutoRenewing: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    replacedExternalId: purchase.linkedPurchaseToken ?? undefined,
  };
}

export function createGoogleVerifier(
  credentials: GoogleCredentials,
  clientOptions: Partial<PublisherApi.Options> = {},
): ReceiptVerifier {
  let client: PublisherApi.Androidpublisher | undefined;

  async function getPurchasesApi(): Promise<PublisherApi.Resource$Purchases> {
    const { androidpublisher, auth } = await import('@googleapis/androidpublisher');
    client ??= androidpublisher({
      version: 'v3',
      auth: new auth.JWT({ ...credentials, scopes: OAUTH_SCOPE }),
      timeout: STORE_TIMEOUT_MS,
      // The app and the job queue retry.
      retry: false,
      ...clientOptions,
    });
    return client.purchases;
  }

  async function verifyReceipt(token: string): Promise<SubscriptionState | null> {
    if (!TOKEN_PATTERN.test(token)) {
      return null;
    }
    const { subscriptionsv2 } = await getPurchasesApi();
    const { status, data } = await subscriptionsv2.get(
      { packageName: APPLICATION_ID, token },
      // Not a catch clause: a refused OAuth token request also rejects with status 400.
      { validateStatus: code => code === 200 || UNKNOWN_TOKEN_STATUSES.includes(code) },
    );
    return status === 200 ? toSubscriptionState(token, data) : null;
  }

  return {
    verifyReceipt,
    fetchSubscription: ({ externalId }) => verifyReceipt(externalId),
    async acknowledgePurchase({ externalId, planId }) {
      const { subscriptions } = await getPurchasesApi();
      await subscriptions.acknowledge({
        packageName: APPLICATION_ID,
        subscriptionId: getProductId(planId),
        token: externalId,
        requestBody: {},
      });
    },
  };
}
