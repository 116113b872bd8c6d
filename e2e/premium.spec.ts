import { DAY_MS, endpoints } from '@carnation/contract';
import type { Page } from '@playwright/test';
import {
  advancePageClock,
  getVisibleText,
  openDrawerEntry,
  openTab,
  selectRadio,
  setPreviewControls,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/pickPhoto';

const BUY_MONTH_LABEL = 'Get 1 month for €8.99';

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
  await expect(getVisibleText(page, 'Welcome to Premium')).toBeVisible();
  await expect(getVisibleText(page, /^Renews on/)).toBeVisible();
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
  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible();
  for (const [billingOutcome, expectedTitle] of [
    ['cancel', 'Purchase cancelled'],
    ['fail', 'Purchase failed'],
    ['refused', 'Purchase not confirmed'],
  ] as const) {
    await setPreviewControls(page, { billingOutcome });
    await tapButton(page, BUY_MONTH_LABEL);
    await expect(getVisibleText(page, expectedTitle)).toBeVisible();
  }
  expect((await member.api.call(endpoints.getMe)).isPremium).toBe(false);
  expect(await readStorePurchase(page)).toMatchObject({ isFinished: false });
});

test('a slow confirmation shows "Checking purchase"', async ({ openApp, server }) => {
  const member = await server.createMember();
  const page = await openApp(member, { link: 'premium' });
  let resumeRequest;
  const resumption = new Promise(resolve => (resumeRequest = resolve));
  await page.route('**/billing/receipts', route => resumption.then(() => route.continue()));
  await selectRadio(page, /^12 months/);
  await tapButton(page, 'Get 12 months for €59.99');
  await expect(getVisibleText(page, 'Checking purchase')).toBeVisible();
  resumeRequest();
  await expect(getVisibleText(page, 'You have Premium')).toBeVisible();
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
    await expect(getVisibleText(page, 'Still checking your purchase')).toBeVisible();
    await expect(page.getByRole('button', { name: BUY_MONTH_LABEL })).toBeHidden();
    expect(await readStorePurchase(page)).toMatchObject({ isFinished: false });

    await page.unrouteAll();
    await resumePurchase(page);
    await expect(getVisibleText(page, /Welcome to Premium/)).toBeVisible();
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
  await expect(
    getVisibleText(page, /^Your profile is under review\. You can do this/),
  ).toBeVisible();
  expect(await readStorePurchase(page)).toBeNull();
});

test('no plan is offered while the server lacks the store’s credentials', async ({
  openApp,
  server,
}) => {
  delete server.context.receiptVerifiers.google;
  const page = await openApp(await server.createMember(), { link: 'premium' });
  await expect(getVisibleText(page, /^Premium can’t be bought/)).toBeVisible();
  await expect(page.getByRole('button', { name: BUY_MONTH_LABEL })).toBeHidden();
});

test('an open app ends premium at premiumUntil while offline', async ({ openApp, server }) => {
  const member = await server.createMember();
  const page = await openApp(member, { link: 'premium', hasFakeClock: true });
  await selectRadio(page, /^1 week/);
  await tapButton(page, 'Get 1 week for €3.99');
  await expect(getVisibleText(page, 'You have Premium')).toBeVisible();

  await setPreviewControls(page, { isOffline: true });
  await advancePageClock(page, 6.9 * DAY_MS);
  await expect(getVisibleText(page, 'You have Premium')).toBeVisible();
  await advancePageClock(page, 0.2 * DAY_MS);
  await expect(getVisibleText(page, 'Go further')).toBeVisible();
  await expect(getVisibleText(page, 'Welcome to Premium')).toBeHidden();
});
