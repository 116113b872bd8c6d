import type * as AppleLibrary from '@apple/app-store-server-library';
import { APPLICATION_ID, findPlanId } from '@carnation/contract';
import type { ReceiptVerifier, SubscriptionReference, SubscriptionState } from './receiptVerifier';

export interface AppleCredentials {
  issuerId: string;
  keyId: string;
  privateKey: string;
  appId: number;
  rootCertificate: Buffer;
}

export function createAppleVerifier(
  { issuerId, keyId, privateKey, appId, rootCertificate }: AppleCredentials,
  loadLibrary: () => Promise<typeof AppleLibrary>,
): ReceiptVerifier {
  async function createClients(isSandbox: boolean): Promise<{
    api: AppleLibrary.AppStoreServerAPIClient;
    decoder: AppleLibrary.SignedDataVerifier;
  }> {
    const { AppStoreServerAPIClient, Environment, SignedDataVerifier } = await loadLibrary();
    const environment = isSandbox ? Environment.SANDBOX : Environment.PRODUCTION;
    return {
      api: new AppStoreServerAPIClient(privateKey, keyId, issuerId, APPLICATION_ID, environment),
      // Online checks would refuse a restored transaction whose signing certificate has since expired.
      decoder: new SignedDataVerifier([rootCertificate], false, environment, APPLICATION_ID, appId),
    };
  }

  /** Requires Apple's signature, because a bare transaction id can be guessed. */
  async function decodeReference(
    token: string,
    isSandbox: boolean,
  ): Promise<SubscriptionReference | null> {
    const { VerificationException } = await loadLibrary();
    const { decoder } = await createClients(isSandbox);
    try {
      const { originalTransactionId } = await decoder.verifyAndDecodeTransaction(token);
      return originalTransactionId ? { externalId: originalTransactionId, isSandbox } : null;
    } catch (error) {
      if (error instanceof VerificationException) {
        return null;
      }
      throw error;
    }
  }

  async function fetchLatestTransaction(
    api: AppleLibrary.AppStoreServerAPIClient,
    externalId: string,
  ): Promise<AppleLibrary.LastTransactionsItem | undefined> {
    const { APIError, APIException } = await loadLibrary();
    const notFoundErrors: unknown[] = [
      APIError.TRANSACTION_ID_NOT_FOUND,
      APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
      APIError.ACCOUNT_NOT_FOUND,
    ];
    try {
      const { data = [] } = await api.getAllSubscriptionStatuses(externalId);
      return data
        .flatMap(group => group.lastTransactions ?? [])
        .find(item => item.originalTransactionId === externalId);
    } catch (error) {
      if (error instanceof APIException && notFoundErrors.includes(error.apiError)) {
        return undefined;
      }
      throw error;
    }
  }

  async function fetchSubscription({
    externalId,
    isSandbox,
  }: SubscriptionReference): Promise<SubscriptionState | null> {
    const { AutoRenewStatus, Status } = await loadLibrary();
    const { api, decoder } = await createClients(isSandbox);
    const item = await fetchLatestTransaction(api, externalId);
    if (!item) {
      return null;
    }
    const transaction = await decoder.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '');
    const renewal = await decoder.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '');
    const planId = findPlanId(transaction.productId);
    const isInGracePeriod = item.status === Status.BILLING_GRACE_PERIOD;
    const expiresAtMs = isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
    if (!planId || expiresAtMs === undefined) {
      return null;
    }
    const isActive =
      (item.status === Status.ACTIVE || isInGracePeriod) && !transaction.revocationDate;
    return {
      externalId,
      isSandbox,
      planId,
      status: isActive ? 'active' : 'inactive',
      expiresAt: new Date(expiresAtMs),
      isAutoRenewing: renewal.autoRenewStatus === AutoRenewStatus.ON,
    };
  }

  return {
    fetchSubscription,
    async verifyReceipt(token) {
      const reference =
        (await decodeReference(token, false)) ?? (await decodeReference(token, true));
      return reference && fetchSubscription(reference);
    },
  };
}
