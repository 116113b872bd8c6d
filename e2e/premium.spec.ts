import { DAY_MS, endpoints } from '@carnation/contract';
import type { Page } from '@playwright/test';
import {
  advancePageClock,
  openDrawerEntry,
  openTab,
  setPreviewControls,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/pickPhoto';

const BUY_MONTH_LABEL = 'Get 1 month for €8.99';

const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const readStorePurchase = (page: Page) =>
  page.evaluate(() => JSON.parse(sessionStorage.getItem('store:fakeStorePurchase') ?? 'null'));

test('acceptance 12: buying the 1-month plan allows 9 photos and removes the ads', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  for (let index = 0; index < 9; index += 1) {
    await member.api.call(endpoints.createPost, { scope: 'profile', text: `Post ${index}` });
  }
  const page = await openApp(member, { size: { width: 390, height: 2400 } });
  const ads = page.getByRole('complementary', { name: 'Ad' });
  await expect(ads).toHaveCount(1);

  await openDrawerEntry(page, 'Premium');
  await expect(page.getByRole('radio')).toHaveText([
    /1 week€3.99/,
    /1 month€8.99/,
    /3 months€20.99€7.00 a month/,
    /12 months€59.99€5.00 a month/,
  ]);
  await tapButton(page, BUY_MONTH_LABEL);
  await expect(getText(page, 'Welcome to Premium')).toBeVisible();
  await expect(getText(page, /^Renews on/)).toBeVisible();
  await expect(page.getByRole('button', { name: BUY_MONTH_LABEL })).toBeHidden();
  expect(await readStorePurchase(page)).toMatchObject({ isFinished: true });

  await tapButton(page, 'Back');
  await expect(page.getByRole('article')).toHaveCount(9);
  await expect(ads).toHaveCount(0);
  await openTab(page, 'Profile');
  await tapButton(page, 'Edit profile');
  const emptyTiles = page.getByRole('button', { name: /^Add photo \d$/ });
  await expect(emptyTiles).toHaveCount(8);
  await tapButton(page, 'Add photo 2');
  await pickPhoto(page, 'faces/no-face.jpg');
  await expect(emptyTiles).toHaveCount(7);
});

test('a cancelled, failed or refused purchase leaves the member free', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, { link: 'premium' });
  await tapButton(page, 'Restore');
  await expect(getText(page, 'Nothing to restore')).toBeVisible();
  for (const [billingOutcome, expectedTitle] of [
    ['cancel', 'Purchase cancelled'],
    ['fail', 'Purchase failed'],
    ['refused', 'Purchase not confirmed'],
  ] as const) {
    await setPreviewControls(page, { billingOutcome });
    await tapButton(page, BUY_MONTH_LABEL);
    await expect(getText(page, expectedTitle)).toBeVisible();
  }
  expect((await member.api.call(endpoints.getMe)).isPremium).toBe(false);
  expect(await readStorePurchase(page)).toMatchObject({ isFinished: false });
});

test('a slow confirmation shows "Checking purchase"', async ({ openApp, server }) => {
  const member = await server.createMember();
  const page = await openApp(member, { link: 'premium', billingOutcome: 'slow' });
  await page.getByRole('radio', { name: /^12 months/ }).click();
  await tapButton(page, 'Get 12 months for €59.99');
  await expect(getText(page, 'Checking purchase')).toBeVisible();
  await expect(getText(page, 'You have Premium')).toBeVisible({ timeout: 15_000 });
  expect((await member.api.call(endpoints.getBillingStatus)).subscription?.planId).toBe('12m');
});

for (const [trigger, resumePurchase] of Object.entries({
  'the next start': (page: Page) => page.reload(),
  '"Check again"': (page: Page) => tapButton(page, 'Check again'),
})) {
  test(`${trigger} confirms an interrupted purchase`, async ({ openApp, server }) => {
    const member = await server.createMember();
    const page = await openApp(member, { link: 'premium' });
    await page.route('**/billing/receipts', route => route.abort('aborted'));
    await tapButton(page, BUY_MONTH_LABEL);
    await expect(getText(page, 'Still checking your purchase')).toBeVisible();
    await expect(page.getByRole('button', { name: BUY_MONTH_LABEL })).toBeHidden();
    expect(await readStorePurchase(page)).toMatchObject({ isFinished: false });

    await page.unrouteAll();
    await resumePurchase(page);
    await expect(getText(page, /Welcome to Premium/)).toBeVisible();
    expect(await readStorePurchase(page)).toMatchObject({ isFinished: true });
    expect((await member.api.call(endpoints.getMe)).isPremium).toBe(true);
  });
}

test('a pending member can read the terms and is not charged', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ status: 'pending' }), { link: 'premium' });
  for (const name of ['Terms', 'Privacy notice']) {
    await tapButton(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await tapButton(page, 'Back');
  }
  await tapButton(page, BUY_MONTH_LABEL);
  await expect(getText(page, /^Your profile is under review\. You can do this/)).toBeVisible();
  expect(await readStorePurchase(page)).toBeNull();
});

test('no plan is offered while the server lacks the store’s credentials', async ({
  openApp,
  server,
}) => {
  const { receiptVerifiers } = server.context;
  const { google } = receiptVerifiers;
  delete receiptVerifiers.google;
  try {
    const page = await openApp(await server.createMember(), { link: 'premium' });
    await expect(getText(page, /^Premium can’t be bought/)).toBeVisible();
    await expect(page.getByRole('button', { name: BUY_MONTH_LABEL })).toBeHidden();
  } finally {
    receiptVerifiers.google = google;
  }
});

test('an open app ends premium at premiumUntil while offline', async ({ openApp, server }) => {
  const member = await server.createMember();
  const page = await openApp(member, { link: 'premium' });
  await page.clock.install({ time: server.clock.now() });
  await page.getByRole('radio', { name: /^1 week/ }).click();
  await tapButton(page, 'Get 1 week for €3.99');
  await expect(getText(page, 'You have Premium')).toBeVisible();

  await setPreviewControls(page, { isOffline: true });
  await advancePageClock(page, 6.9 * DAY_MS);
  await expect(getText(page, 'You have Premium')).toBeVisible();
  await advancePageClock(page, 0.2 * DAY_MS);
  await expect(getText(page, 'Go further')).toBeVisible();
  await expect(getText(page, 'Welcome to Premium')).toBeHidden();
});
