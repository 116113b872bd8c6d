import { readFileSync } from 'node:fs';
import { endpoints } from '@carnation/contract';
import type { Page } from '@playwright/test';
import { readExport } from '../dev/testing/readExport';
import {
  openDrawerEntry,
  readStorage,
  selectRadio,
  setPreviewControls,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function downloadExport(page: Page) {
  const download = page.waitForEvent('download');
  await tapButton(page, 'Download my data');
  const archive = readExport(readFileSync(await (await download).path()));
  await tapButton(page, 'Back');
  return archive;
}

async function confirmDeletion(page: Page) {
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
}

test('a member changes the theme, sends feedback, exports and deletes the account', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember({ isPremium: true });
  const page = await openApp(member);
  await openDrawerEntry(page, 'Settings');
  await tapButton(page, /^Theme/);
  await selectRadio(page, 'Dark');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );

  const text = `Feedback from ${member.displayName}`;
  await tapButton(page, 'Send feedback');
  await page.getByLabel('Your message').fill(text);
  await page.getByRole('switch', { name: /Attach technical details/ }).click();
  await expect(page.getByText(/No recent errors/)).toBeVisible();
  await tapButton(page, 'Send');
  await expect(page.getByText('Thank you. Your feedback was sent.')).toBeVisible();

  const moderatorPage = await openApp(await server.createMember({ role: 'moderator' }), {
    link: 'moderation',
  });
  await tapButton(moderatorPage, 'Feedback inbox');
  await expect(moderatorPage.getByText(/App version/)).toBeVisible();
  await tapButton(moderatorPage, 'Mark as resolved');
  await expect(moderatorPage.getByText(text)).toBeHidden();
  await selectRadio(moderatorPage, 'Resolved');
  await expect(moderatorPage.getByText(text)).toBeVisible();
  await tapButton(moderatorPage, 'Back');
  await tapButton(moderatorPage, 'Usage');
  await expect(moderatorPage.getByRole('button', { name: /^Sign-ups [1-9]/ })).toBeVisible();

  await tapButton(page, 'Export my data');
  expect((await downloadExport(page)).records.feedback).toMatchObject([{ text }]);

  await tapButton(page, 'Delete account');
  await expect(page.getByText('Cancel your subscription first')).toBeVisible();
  await tapButton(page, 'Manage subscription');
  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();
  await tapButton(page, 'Back');
  await confirmDeletion(page);
  expect((await member.api.send(endpoints.getMe)).status).toBe(401);
  expect(await readStorage(page)).not.toContain(member.email);

  await setPreviewControls(page, { isOffline: true });
  await page.getByRole('link', { name: /^Privacy/ }).click();
  await expect(page.getByText('Chats are not end-to-end encrypted.')).toBeVisible();
});

for (const status of ['new', 'rejected', 'banned'] as const) {
  test(`an account with status ${status} reaches export and deletion`, async ({
    openApp,
    server,
  }) => {
    const member = await server.createMember({ status });
    const page = await openApp(member);
    if (status !== 'banned') {
      await tapButton(page, 'More options');
    }
    await tapButton(page, 'Delete account');
    await tapButton(page, 'Export my data first');
    expect((await downloadExport(page)).records.account).toMatchObject([{ email: member.email }]);
    await confirmDeletion(page);
  });
}
