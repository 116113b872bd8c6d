import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { PlanId } from '@carnation/contract';
import type { ReceiptVerifier } from '@carnation/server/billing/receiptVerifier';
import express from 'express';
import type { Router } from 'express';

/** A store's record. A test changes its fields to renew, cancel or refund it. */
export interface MockSubscription {
  planId: PlanId;
  /** Overrides the product of `planId`. */
  productId?: string;
  expiresAtMs: number;
  status: 'active' | 'cancelled' | 'gracePeriod' | 'onHold' | 'refunded' | 'paymentPending';
  isSandbox?: boolean;
  linkedToken?: string;
  acknowledgementCount?: number;
}

export interface MockListener {
  url: string;
  /** When set, every request is answered with this HTTP status. */
  failure: { status: number | null };
  close(): void;
}

export interface StoreMock extends MockListener {
  /** The production adapter, connected to this mock. */
  verifier: ReceiptVerifier;
  /** Returns the token that the phone would receive. */
  addSubscription(subscription: MockSubscription): string;
}

export async function startMockListener(router: Router): Promise<MockListener> {
  const failure: MockListener['failure'] = { status: null };
  const server = express()
    .use((request, response, next) => {
      const status = request.headers.authorization?.startsWith('Bearer ') ? failure.status : 401;
      return status ? response.sendStatus(status) : next();
    }, router)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    failure,
    close: () => server.close().closeAllConnections(),
  };
}
