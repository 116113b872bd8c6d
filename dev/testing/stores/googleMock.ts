import { randomUUID } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import type { androidpublisher_v3 as PublisherApi } from '@googleapis/androidpublisher';
import { APPLICATION_ID, getProductId } from '@carnation/contract';
import { createGoogleVerifier } from '@carnation/server/billing/googleVerifier';
import { Router } from 'express';
import { startMockListener } from './storeMock';
import type { MockSubscription, StoreMock } from './storeMock';

const BASE_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const STATE_SUFFIXES: Record<MockSubscription['status'], string> = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  refunded: 'EXPIRED',
  paymentPending: 'PENDING',
};

function toPurchase(subscription: MockSubscription): PublisherApi.Schema$SubscriptionPurchaseV2 {
  const { planId, productId = getProductId(planId), status, expiresAtMs } = subscription;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${STATE_SUFFIXES[status]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.acknowledgementCount ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: subscription.linkedToken,
    testPurchase: subscription.isSandbox ? {} : undefined,
    lineItems: [
      {
        productId,
        expiryTime: status === 'paymentPending' ? undefined : new Date(expiresAtMs).toISOString(),
        autoRenewingPlan:
          status === 'cancelled' || status === 'refunded' ? {} : { autoRenewEnabled: true },
      },
    ],
  };
}

/** Serves `subscriptionsv2.get` and `subscriptions.acknowledge` of the Google Play Developer API. */
export async function startGoogleMock(): Promise<StoreMock> {
  const subscriptions = new Map<string, MockSubscription>();
  const listener = await startMockListener(
    Router()
      .get(`${BASE_PATH}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
        const subscription = subscriptions.get(params.token);
        response
          .status(subscription ? 200 : 400)
          .json(
            subscription
              ? toPurchase(subscription)
              : { error: { code: 400, message: 'Invalid Value' } },
          );
      })
      .post(`${BASE_PATH}/subscriptions/:productId/tokens/:action`, ({ params }, response) => {
        const subscription = subscriptions.get(params.action.replace(/:acknowledge$/, ''));
        if (subscription && params.productId === getProductId(subscription.planId)) {
          subscription.acknowledgementCount = (subscription.acknowledgementCount ?? 0) + 1;
          response.sendStatus(204);
        } else {
          response.sendStatus(400);
        }
      }),
  );
  // A client with an access token sends no request to Google's OAuth endpoint.
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'mock-access-token' });

  return {
    ...listener,
    verifier: createGoogleVerifier(
      { email: 'billing@carnation.test', key: 'unused' },
      { rootUrl: listener.url, auth: authClient },
    ),
    addSubscription(subscription) {
      const token = `purchase.${randomUUID()}`;
      subscriptions.set(token, subscription);
      return token;
    },
  };
}
