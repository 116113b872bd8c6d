import { DAY_MS, endpoints } from '@carnation/contract';
import type { Page } from '@playwright/test';
import { CITY_IDS } from '../dev/seed/cityIds';
import { PREMIUM_DAY_COUNT } from '../dev/testing/memberFactory';
import {
  confirmDialog,
  openDrawerEntry,
  openTab,
  sendSpamReport,
  setPreviewControls,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { togglePrivacySwitch } from './support/safetyActions';

function getMemberButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

async function searchMembers(page: Page, query: string) {
  await openTab(page, 'Members');
  await page.getByRole('searchbox', { name: 'Search by name' }).fill(query);
}

test('acceptance 6: an invisible premium visit adds no entry to Visitors', async ({
  openApp,
  server,
}) => {
  const viewer = await server.createMember({ displayName: 'Ignatius', isPremium: true });
  const owner = await server.createMember({ displayName: 'Bartholomew' });
  const visitor = await server.createMember({ displayName: 'Valentino' });
  const viewerPage = await openApp(viewer);
  await togglePrivacySwitch(viewerPage, 'Invisible visits');
  await openDrawerEntry(viewerPage, 'Visitors');
  await expect(viewerPage.getByRole('switch', { name: 'Invisible visits' })).toBeChecked();
  await tapButton(viewerPage, 'Back');
  await searchMembers(viewerPage, owner.displayName);
  await getMemberButton(viewerPage, owner.displayName).click();
  await expect(viewerPage.getByRole('heading', { name: owner.displayName })).toBeVisible();
  await visitor.api.call(endpoints.getMember, { id: owner.id });

  const ownerPage = await openApp(owner);
  await openDrawerEntry(ownerPage, 'Visitors');
  await expect(ownerPage.getByRole('heading', { name: 'Visitors' })).toBeVisible();
  await expect(getMemberButton(ownerPage, visitor.displayName)).toBeVisible();
  await expect(getMemberButton(ownerPage, viewer.displayName)).toHaveCount(0);
});

test('searches, filters, follows, blocks and unblocks a member', async ({ openApp, server }) => {
  const viewer = await server.createMember({ displayName: 'Ferdinand', blurPhotos: true });
  await server.createMember({ displayName: 'Zoë Quill', position: { lat: 41.86, lng: -87.65 } });
  await server.createMember({ displayName: 'Zoe Quinn', cityId: CITY_IDS.berlin });
  const page = await openApp(viewer);
  await searchMembers(page, ' ZOE qui');
  await expect(page.getByRole('button', { name: /^Zo. Qui/ })).toHaveCount(2);
  await tapButton(page, 'Filters');
  await page.getByRole('radio', { name: '5 mi', exact: true }).click();
  await tapButton(page, 'Show members');
  await expect(page.getByRole('button', { name: 'Within 5 mi' })).toBeVisible();
  await expect(getMemberButton(page, 'Zoe Quinn')).toHaveCount(0);

  await getMemberButton(page, 'Zoë Quill').click();
  await expect(page.locator('body[data-screenshots-blocked]')).toBeAttached();
  await tapButton(page, 'Follow');
  await confirmDialog(page, /^Show your photos/, 'Follow and show photos');
  await tapButton(page, 'Followers: 1');
  await expect(getMemberButton(page, viewer.displayName)).toBeVisible();
  await tapButton(page, 'Back');

  await tapButton(page, 'More options');
  await sendSpamReport(page, 'Report profile');
  await tapButton(page, 'More options');
  await tapButton(page, 'Block');
  await confirmDialog(page, /^Block/, 'Block');
  await expect(page.getByRole('heading', { name: 'No members found' })).toBeVisible();
  await expect(page.locator('body[data-screenshots-blocked]')).not.toBeAttached();

  await openDrawerEntry(page, 'Settings');
  await tapButton(page, /^Blocked/);
  await tapButton(page, 'Unblock Zoë Quill');
  await confirmDialog(page, /^Unblock/, 'Unblock');
  await expect(page.getByRole('heading', { name: 'You haven’t blocked anyone' })).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await openTab(page, 'Members');
  await getMemberButton(page, 'Zoë Quill').click();
  await expect(page.getByRole('button', { name: 'Followers: 0' })).toBeVisible();
});

test('premium filters switch off and lock at expiry', async ({ openApp, server }) => {
  await server.createMember({ displayName: 'Yusuf Bianchi', identity: 'bi' });
  await server.createMember({ displayName: 'Yusuf Grant' });
  const page = await openApp(await server.createMember({ isPremium: true }));
  await searchMembers(page, 'yusuf');
  await expect(getMemberButton(page, 'Yusuf')).toHaveCount(2);
  await tapButton(page, 'Identity');
  await page.getByRole('checkbox', { name: 'Bi', exact: true }).click();
  await tapButton(page, 'Show members');
  await expect(getMemberButton(page, 'Yusuf')).toHaveCount(1);

  server.clock.advance(PREMIUM_DAY_COUNT * DAY_MS);
  await server.runDueJobs();
  await expect(getMemberButton(page, 'Yusuf')).toHaveCount(2);
  await tapButton(page, 'Identity, Premium');
  await expect(page.getByRole('heading', { name: 'Go further' })).toBeVisible();
});

test('offline, a follow rolls back and search shows a notice', async ({ openApp, server }) => {
  const member = await server.createMember({ displayName: 'Oleander' });
  const page = await openApp(await server.createMember());
  await searchMembers(page, member.displayName);
  await getMemberButton(page, member.displayName).click();
  await expect(page.getByText('Photo reviewed')).toBeVisible();

  await setPreviewControls(page, { isOffline: true });
  await tapButton(page, 'Follow');
  await expect(page.getByText(/Try again when you’re connected/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Followers: 0' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByText('You’re offline. Reconnect to search.')).toBeVisible();
});

test('applies an interest that was typed but not added', async ({ openApp, server }) => {
  await server.createMember({ displayName: 'Octavian', interests: ['Pottery'] });
  await server.createMember({ displayName: 'Leopold' });
  const page = await openApp(await server.createMember({ isPremium: true }));
  await openTab(page, 'Members');
  await expect(getMemberButton(page, 'Leopold')).toBeVisible();
  await tapButton(page, 'Filters');
  await page.getByRole('textbox', { name: 'Type an interest' }).fill('pottery ');
  await tapButton(page, 'Show members');

  await expect(getMemberButton(page, 'Leopold')).toHaveCount(0);
  await expect(getMemberButton(page, 'Octavian')).toBeVisible();
});
