import { APPLICATION_ID, DAY_MS, endpoints, HOUR_MS, STORES } from '@carnation/contract';
import fc from 'fast-check';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createFakeToken } from '../../../../dev/billing/fakeReceipt';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { startAppleMock } from '../../../../dev/testing/stores/appleMock';
import { createAppleSigner } from '../../../../dev/testing/stores/appleSigner';
import { startGoogleMock } from '../../../../dev/testing/stores/googleMock';
import { createLogger } from '../../core/logger';
import { storeSubscriptions } from '../../db/schema';
import { MAX_CHECK_INTERVAL_MS } from './checkSchedule';
import { grantPremium } from './entitlement';

const mocks = { apple: await startAppleMock(), google: await startGoogleMock() };
afterAll(() => STORES.forEach(store => mocks[store].close()));
const server = await setUpTestServer({
  environment: { SANDBOX_PURCHASE_EMAILS: 'Apple@review.test, google@review.test' },
  dependencies: {
    logger: createLogger('silent'),
    receiptVerifiers: { apple: mocks.apple.verifier, google: mocks.google.verifier },
  },
});
afterEach(async () => {
  STORES.forEach(store => (mocks[store].failure.status = null));
  await server.context.db.delete(storeSubscriptions);
});

function createPurchase(store, fields = {}) {
  const subscription = {
    planId: '1w',
    status: 'active',
    expiresAtMs: server.clock.now().getTime() + 7 * DAY_MS,
    ...fields,
  };
  return {
    subscription,
    receipt: { store, planId: '12m', token: mocks[store].addSubscription(subscription) },
  };
}

async function createSubscriber(store, fields) {
  const member = await server.createMember();
  const purchase = createPurchase(store, fields);
  await member.api.call(endpoints.confirmReceipt, purchase.receipt);
  await server.waitForJobs();
  return { member, ...purchase };
}

async function advanceClock(durationMs) {
  server.clock.advance(durationMs);
  await server.runDueJobs();
}

const getStatus = member => member.api.call(endpoints.getBillingStatus);
const getExpiry = subscription => new Date(subscription.expiresAtMs).toISOString();
const submitReceipt = async (member, receipt) =>
  (await member.api.send(endpoints.confirmReceipt, receipt)).body.code ?? 'confirmed';

describe.each(STORES)('%s', store => {
  test('takes planId and premiumUntil from the store, and a replay adds nothing', async () => {
    const { member, subscription, receipt } = await createSubscriber(store);
    server.clock.advance(HOUR_MS);
    expect(
      await member.api.call(endpoints.confirmReceipt, { ...receipt, token: ` ${receipt.token}\n` }),
    ).toEqual({
      isPremium: true,
      premiumUntil: getExpiry(subscription),
      availableStores: STORES,
      subscription: {
        store,
        planId: '1w',
        expiresAt: getExpiry(subscription),
        isAutoRenewing: true,
      },
    });
  });

  test('gives a receipt that 3 accounts submit concurrently to one of them', async () => {
    const members = await Promise.all([1, 2, 3].map(() => server.createMember()));
    const { receipt, subscription } = createPurchase(store);
    const codes = await Promise.all(
      [...members, ...members].map(member => submitReceipt(member, receipt)),
    );
    expect(codes.sort()).toEqual([
      ...Array(2).fill('confirmed'),
      ...Array(4).fill('receipt_in_use'),
    ]);
    const statuses = await Promise.all(members.map(getStatus));
    expect(statuses.flatMap(status => status.premiumUntil ?? [])).toEqual([
      getExpiry(subscription),
    ]);
  });

  test.each([
    [{ status: 'refunded' }, 'receipt_expired'],
    [{ status: 'onHold' }, 'receipt_expired'],
    [{ expiresAtMs: 1000 }, 'receipt_expired'],
    [{ productId: 'other.product' }, 'receipt_refused'],
    [{ isSandbox: true }, 'receipt_refused'],
  ])('refuses %o with %s', async (fields, expectedCode) => {
    const member = await server.createMember();
    expect(await submitReceipt(member, createPurchase(store, fields).receipt)).toBe(expectedCode);
    expect(await getStatus(member)).toMatchObject({ isPremium: false, premiumUntil: null });
  });

  test('refuses fake and arbitrary tokens', async () => {
    const member = await server.createMember();
    await fc.assert(
      fc.asyncProperty(fc.string(), async token => {
        expect(await submitReceipt(member, { store, planId: '1m', token })).toMatch(
          /^(receipt_refused|invalid_input)$/,
        );
      }),
      {
        numRuns: 25,
        examples: [[createFakeToken('1m')], ['1000'], ['..'], ['a.b.c'], ['e30.e30.e30'], ['\0']],
      },
    );
  });

  test('accepts a sandbox receipt from an account in SANDBOX_PURCHASE_EMAILS', async () => {
    const member = await server.createMember({ email: `${store}@review.test` });
    expect(await submitReceipt(member, createPurchase(store, { isSandbox: true }).receipt)).toBe(
      'confirmed',
    );
    await advanceClock(MAX_CHECK_INTERVAL_MS);
    expect((await getStatus(member)).isPremium).toBe(true);
  });

  test.each(['active', 'gracePeriod'])(
    'keeps invisible mode when the period is extended at expiry with status %s',
    async status => {
      const { member, subscription } = await createSubscriber(store);
      await member.api.call(endpoints.updateMe, { invisible: true });
      Object.assign(subscription, { status, expiresAtMs: subscription.expiresAtMs + 7 * DAY_MS });
      await advanceClock(7 * DAY_MS);
      expect(await member.api.call(endpoints.getMe)).toMatchObject({
        invisible: true,
        premiumUntil: getExpiry(subscription),
      });
    },
  );

  test('keeps a cancelled subscription until its period ends', async () => {
    const { member, subscription } = await createSubscriber(store);
    subscription.status = 'cancelled';
    await advanceClock(MAX_CHECK_INTERVAL_MS);
    expect(await getStatus(member)).toMatchObject({
      isPremium: true,
      subscription: { isAutoRenewing: false },
    });
    await advanceClock(7 * DAY_MS);
    expect(await getStatus(member)).toMatchObject({ isPremium: false, subscription: null });
  });

  test('resumes premium when a failed payment is recovered', async () => {
    const { member, subscription } = await createSubscriber(store);
    subscription.status = 'onHold';
    await advanceClock(10 * DAY_MS);
    expect((await getStatus(member)).isPremium).toBe(false);
    Object.assign(subscription, {
      status: 'active',
      expiresAtMs: subscription.expiresAtMs + 10 * DAY_MS,
    });
    await advanceClock(MAX_CHECK_INTERVAL_MS);
    expect((await getStatus(member)).isPremium).toBe(true);
  });

  test('a refund ends paid premium and keeps complimentary premium', async () => {
    const paid = await createSubscriber(store);
    const complimentary = await createSubscriber(store);
    await grantPremium(server.context, complimentary.member.id, 2);
    paid.subscription.status = 'refunded';
    complimentary.subscription.status = 'refunded';
    await advanceClock(MAX_CHECK_INTERVAL_MS);
    expect(await getStatus(paid.member)).toMatchObject({ isPremium: false, subscription: null });
    expect(await getStatus(complimentary.member)).toMatchObject({
      isPremium: true,
      subscription: null,
    });
    server.clock.advance(2 * DAY_MS);
    expect((await getStatus(complimentary.member)).isPremium).toBe(false);
  });

  test.each([401, 500])(
    'a store answer of %i grants and revokes nothing, and can be retried',
    async status => {
      const { member: subscriber } = await createSubscriber(store);
      const member = await server.createMember();
      const { receipt } = createPurchase(store);
      mocks[store].failure.status = status;
      expect(await submitReceipt(member, receipt)).toBe('store_unreachable');
      await advanceClock(MAX_CHECK_INTERVAL_MS);
      expect((await getStatus(subscriber)).isPremium).toBe(true);
      expect((await getStatus(member)).isPremium).toBe(false);
      mocks[store].failure.status = null;
      expect(await submitReceipt(member, receipt)).toBe('confirmed');
    },
  );
});

test('apple: refuses a known transaction that another root has signed', async () => {
  const { receipt } = createPurchase('apple');
  const payload = JSON.parse(Buffer.from(receipt.token.split('.')[1], 'base64url').toString());
  expect(payload.bundleId).toBe(APPLICATION_ID);
  const token = createAppleSigner().signPayload(payload);
  expect(await submitReceipt(await server.createMember(), { ...receipt, token })).toBe(
    'receipt_refused',
  );
});

test('apple: a new purchase after the subscription has ended can belong to another account', async () => {
  const { member, subscription, receipt } = await createSubscriber('apple', {
    status: 'cancelled',
  });
  await advanceClock(8 * DAY_MS);
  Object.assign(subscription, {
    status: 'active',
    expiresAtMs: subscription.expiresAtMs + 8 * DAY_MS,
  });
  expect(await submitReceipt(await server.createMember(), receipt)).toBe('confirmed');
  expect(await submitReceipt(member, receipt)).toBe('receipt_in_use');
  expect((await getStatus(member)).isPremium).toBe(false);
});

test('google: acknowledges a purchase once, and only after its payment', async () => {
  const member = await server.createMember();
  const { receipt, subscription } = createPurchase('google', { status: 'paymentPending' });
  expect(await submitReceipt(member, receipt)).toBe('payment_pending');
  await server.waitForJobs();
  expect(subscription.acknowledgementCount).toBeUndefined();
  subscription.status = 'active';
  expect(await submitReceipt(member, receipt)).toBe('confirmed');
  await server.waitForJobs();
  expect(subscription.acknowledgementCount).toBe(1);
  await advanceClock(MAX_CHECK_INTERVAL_MS);
  expect(subscription.acknowledgementCount).toBe(1);
});

test('google: a purchase ends the subscription named by linkedPurchaseToken', async () => {
  const replaced = await createSubscriber('google');
  const { member } = await createSubscriber('google', { linkedToken: replaced.receipt.token });
  expect((await getStatus(member)).isPremium).toBe(true);
  expect((await getStatus(replaced.member)).isPremium).toBe(false);
});

test('refuses the receipt of a pending member', async () => {
  const member = await server.createMember({ status: 'pending' });
  expect(await submitReceipt(member, createPurchase('google').receipt)).toBe(
    'profile_under_review',
  );
});

test('counts refused receipts against the limit of 60 an hour', async () => {
  const member = await server.createMember();
  const receipt = { store: 'google', planId: '1m', token: 'unknown' };
  const codes = await Promise.all(Array.from({ length: 61 }, () => submitReceipt(member, receipt)));
  expect(codes.filter(code => code === 'rate_limited')).toHaveLength(1);
});

test('refuses with billing_unavailable for a store without credentials', async ({
  onTestFinished,
}) => {
  const { receiptVerifiers } = server.context;
  delete receiptVerifiers.apple;
  onTestFinished(() => {
    receiptVerifiers.apple = mocks.apple.verifier;
  });
  const member = await server.createMember();
  expect(await submitReceipt(member, createPurchase('apple').receipt)).toBe('billing_unavailable');
  expect((await getStatus(member)).availableStores).toEqual(['google']);
});
