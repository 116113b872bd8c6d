import * as appleLibrary from '@apple/app-store-server-library';
import { APPLICATION_ID, DAY_MS, getProductId } from '@carnation/contract';
import { createAppleVerifier } from '@carnation/server/billing/appleVerifier';
import { Router } from 'express';
import { createAppleSigner } from './appleSigner';
import { startMockListener } from './storeMock';
import type { MockSubscription, StoreMock } from './storeMock';

const { APIError, AppStoreServerAPIClient, Environment, Status } = appleLibrary;
type FetchMethod = appleLibrary.AppStoreServerAPIClient['makeFetchRequest'];

const STATUSES: Partial<Record<MockSubscription['status'], appleLibrary.Status>> = {
  gracePeriod: Status.BILLING_GRACE_PERIOD,
  onHold: Status.BILLING_RETRY,
  refunded: Status.REVOKED,
};

function getEnvironment({ isSandbox }: MockSubscription): appleLibrary.Environment {
  return isSandbox ? Environment.SANDBOX : Environment.PRODUCTION;
}

/** Serves "Get All Subscription Statuses" of the App Store Server API. */
export async function startAppleMock(): Promise<StoreMock> {
  const { root, signPayload } = createAppleSigner();
  const subscriptions = new Map<string, MockSubscription>();

  function toStatusItem(
    originalTransactionId: string,
    subscription: MockSubscription,
  ): Required<appleLibrary.LastTransactionsItem> {
    const { planId, productId = getProductId(planId), status, expiresAtMs } = subscription;
    const common = {
      originalTransactionId,
      productId,
      environment: getEnvironment(subscription),
      signedDate: Date.now(),
    };
    return {
      originalTransactionId,
      status: STATUSES[status] ?? Status.ACTIVE,
      signedTransactionInfo: signPayload({
        ...common,
        bundleId: APPLICATION_ID,
        expiresDate: status === 'gracePeriod' ? expiresAtMs - 16 * DAY_MS : expiresAtMs,
        revocationDate: status === 'refunded' ? Date.now() : undefined,
      } satisfies appleLibrary.JWSTransactionDecodedPayload),
      signedRenewalInfo: signPayload({
        ...common,
        autoRenewStatus: status === 'cancelled' || status === 'refunded' ? 0 : 1,
        gracePeriodExpiresDate: status === 'gracePeriod' ? expiresAtMs : undefined,
      } satisfies appleLibrary.JWSRenewalInfoDecodedPayload),
    };
  }

  const listener = await startMockListener(
    Router().get('/:environment/inApps/v1/subscriptions/:id', ({ params }, response) => {
      const subscription = subscriptions.get(params.id);
      if (subscription && params.environment === getEnvironment(subscription)) {
        response.json({ data: [{ lastTransactions: [toStatusItem(params.id, subscription)] }] });
      } else {
        response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
      }
    }),
  );

  class MockApiClient extends AppStoreServerAPIClient {
    private readonly mockUrl: string;

    constructor(
      key: string,
      keyId: string,
      issuerId: string,
      bundleId: string,
      environment: appleLibrary.Environment,
    ) {
      super(key, keyId, issuerId, bundleId, environment);
      this.mockUrl = `${listener.url}/${environment}`;
    }

    protected override makeFetchRequest(
      ...[path, , method, , headers]: Parameters<FetchMethod>
    ): ReturnType<FetchMethod> {
      return fetch(this.mockUrl + path, { method, headers }) as unknown as ReturnType<FetchMethod>;
    }
  }

  return {
    ...listener,
    verifier: createAppleVerifier(
      {
        issuerId: 'issuer',
        keyId: 'key',
        appId: 1,
        privateKey: root.privateKey,
        rootCertificate: root.certificate,
      },
      async () => ({ ...appleLibrary, AppStoreServerAPIClient: MockApiClient }),
    ),
    addSubscription(subscription) {
      const id = String(1000 + subscriptions.size);
      subscriptions.set(id, subscription);
      return toStatusItem(id, subscription).signedTransactionInfo;
    },
  };
}
