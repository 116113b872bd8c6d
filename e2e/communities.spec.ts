import { endpoints } from '@carnation/contract';
import {
  confirmDialog,
  getVisibleText,
  openDrawerEntry,
  selectRadio,
  sendSpamReport,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function publishPost(page, buttonName, text) {
  await tapButton(page, buttonName);
  await page.getByRole('textbox', { name: 'Your post' }).fill(text);
  await tapButton(page, 'Post');
  await expect(page.getByRole('article')).toContainText(text);
}

test('a group is created, found, joined, managed, handed over and left', async ({
  openApp,
  server,
}) => {
  const ownerPage = await openApp(await server.createMember(), {
    position: { lat: 41.93, lng: -87.65 },
  });
  await openDrawerEntry(ownerPage, 'Groups');
  await ownerPage.getByRole('button', { name: 'New group' }).first().click();
  await ownerPage.getByRole('textbox', { name: 'Name' }).fill('Café Cyclists');
  await selectRadio(ownerPage, 'Support');
  await tapButton(ownerPage, /^Meeting point/);
  await tapButton(ownerPage, 'Use my location');
  await tapButton(ownerPage, 'Use this spot');
  await tapButton(ownerPage, 'Create group');
  await expect(getVisibleText(ownerPage, 'Support · Chicago · 1 member')).toBeVisible();

  const memberPage = await openApp(await server.createMember({ displayName: 'Jules' }));
  await openDrawerEntry(memberPage, 'Groups');
  await memberPage.getByRole('searchbox').fill('cafe cyc');
  await tapButton(memberPage, /Café Cyclists/);
  await expect(getVisibleText(memberPage, 'Meeting point')).toBeVisible();
  await expect(getVisibleText(memberPage, 'Visible only to people who join')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: /Members/ })).toHaveCount(0);
  await tapButton(memberPage, 'Join');
  await expect(memberPage.getByRole('button', { name: /Members/ })).toBeVisible();
  await publishPost(memberPage, 'Post in this group', 'Ride on Sunday?');

  await tapButton(ownerPage, /Members/);
  await tapButton(ownerPage, 'Options for Jules');
  await tapButton(ownerPage, 'Remove from group');
  await confirmDialog(ownerPage, /^Remove/, 'Remove');
  await expect(ownerPage.getByRole('button', { name: 'Options for Jules' })).toHaveCount(0);
  await tapButton(ownerPage, 'Removed');
  await tapButton(ownerPage, 'Allow back');
  await expect(ownerPage.getByText('Nobody is removed')).toBeVisible();

  await tapButton(memberPage, 'Back');
  await memberPage.getByRole('checkbox', { name: 'Support' }).click();
  await tapButton(memberPage, 'Join');
  await memberPage.getByRole('tab', { name: 'Joined' }).click();
  await expect(memberPage.getByRole('group', { name: 'Café Cyclists' })).toContainText('2 members');

  await tapButton(ownerPage, 'Back');
  await tapButton(ownerPage, 'Back');
  await tapButton(ownerPage, /Members/);
  await tapButton(ownerPage, 'Options for Jules');
  await tapButton(ownerPage, 'Make owner');
  await confirmDialog(ownerPage, /the owner\?$/, 'Hand over');
  await expect(ownerPage.getByRole('button', { name: /Jules.*Owner/ })).toBeVisible();
  await tapButton(ownerPage, 'Back');
  await tapButton(ownerPage, 'Joined');
  await confirmDialog(ownerPage, 'Leave this group?', 'Leave');
  await expect(getVisibleText(ownerPage, 'Support · Chicago · 1 member')).toBeVisible();
});

test('a page is created, followed, reported, renamed and deleted', async ({ openApp, server }) => {
  const owner = await server.createMember();
  const ownerPage = await openApp(owner);
  await openDrawerEntry(ownerPage, 'Pages');
  await ownerPage.getByRole('button', { name: 'New page' }).first().click();
  await ownerPage.getByRole('textbox', { name: 'Name' }).fill('Violet Hour');
  await selectRadio(ownerPage, 'Bar');
  await tapButton(ownerPage, 'Create page');
  await publishPost(ownerPage, 'Post as this page', 'Doors open at five');
  const [createdPage] = await owner.api.listAll(endpoints.listPages, { relation: 'owned' });
  await (
    await server.createMember({ role: 'moderator' })
  ).api.call(endpoints.verifyPage, createdPage);

  const followerPage = await openApp(await server.createMember());
  await openDrawerEntry(followerPage, 'Pages');
  await followerPage.getByRole('searchbox').fill('violet');
  // Both taps precede the next render, and must open one screen: two steps back lead to Home below.
  await followerPage
    .getByRole('button', { name: /Violet Hour.*Verified/ })
    .evaluate((card: HTMLElement) => {
      card.click();
      card.click();
    });
  await tapButton(followerPage, 'Follow');
  await expect(getVisibleText(followerPage, 'Bar · Chicago · 1 follower')).toBeVisible();
  await tapButton(followerPage, 'More options');
  await sendSpamReport(followerPage, 'Report page');
  await tapButton(followerPage, 'Back');
  await tapButton(followerPage, 'Back');
  await expect(followerPage.getByRole('article')).toContainText(/Violet Hour.*Doors open at five/);
  await expect(followerPage.getByRole('article')).not.toContainText(owner.displayName);

  await tapButton(ownerPage, 'Edit page');
  await ownerPage.getByRole('textbox', { name: 'Name' }).fill('Violet Night');
  await tapButton(ownerPage, 'Save');
  await expect(ownerPage.getByRole('heading', { name: /Violet Night/ })).toBeVisible();
  await tapButton(ownerPage, 'More options');
  await tapButton(ownerPage, 'Delete page');
  await confirmDialog(ownerPage, 'Delete this page?', 'Delete');
  await ownerPage.getByRole('tab', { name: 'Yours' }).click();
  await expect(ownerPage.getByText('Run a place or a project?')).toBeVisible();
});
