import { DAY_MS, endpoints, MINUTE_MS } from '@carnation/contract';
import type { Page } from '@playwright/test';
import { createChatPair } from '../dev/testing/chatActions';
import type { ChatSide } from '../dev/testing/chatActions';
import {
  confirmDialog,
  getVisibleText,
  openTab,
  readStorage,
  selectRadio,
  sendSpamReport,
  setPreviewControls,
  tapButton,
  waitForPersistedText,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/pickPhoto';
import { togglePrivacySwitch } from './support/safetyActions';

const getComposer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const getChatRow = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}, `) });

async function openThread(page: Page, partner: Pick<ChatSide, 'displayName'>) {
  await openTab(page, 'Chats');
  await getChatRow(page, partner.displayName).click();
}

async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await tapButton(page, 'Send');
}

async function searchMember(page: Page, { displayName }: Pick<ChatSide, 'displayName'>) {
  await openTab(page, 'Members');
  const response = page.waitForResponse(/\/members\?.*query=/);
  await page.getByRole('searchbox').fill(displayName);
  await response;
  return page.getByRole('button', { name: displayName });
}

test('acceptance 3: a pending member who taps Message is told that the profile is under review', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(await server.createMember({ status: 'pending' }));
  await (await searchMember(page, member)).click();
  await tapButton(page, 'Message');
  await expect(
    getVisibleText(page, /^Your profile is under review\. You can do this/),
  ).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
});

test('acceptance 7: a premium sender sees a read tick until the reader turns receipts off', async ({
  openApp,
  server,
}) => {
  const [sender, reader] = await createChatPair(server, { isPremium: true });
  const [senderPage, readerPage] = [await openApp(sender), await openApp(reader)];
  const ticks = senderPage.getByRole('img', { name: 'Read', exact: true });
  await openThread(senderPage, reader);
  await sendText(senderPage, 'First message');
  await expect.poll(reader.listMessages).toHaveLength(1);
  await expect(ticks).toHaveCount(0);
  await openThread(readerPage, sender);
  await expect(ticks).toHaveCount(1);

  await tapButton(readerPage, 'Back');
  await togglePrivacySwitch(readerPage, 'Share read receipts');

  await sendText(senderPage, 'Second message');
  await openThread(readerPage, sender);
  await expect.poll(async () => (await reader.listMessages())[1]?.readAt).toBeTruthy();
  await sendText(readerPage, 'Reply');
  await expect(getVisibleText(senderPage, 'Reply')).toBeVisible();
  await expect(
    getVisibleText(senderPage, 'Second message').locator('../..').getByRole('img'),
  ).toHaveCount(0);
  expect((await sender.listMessages())[1]?.readAt).toBeNull();
});

test('acceptance 9: a blocked member cannot find the blocker, and their chat is unavailable', async ({
  openApp,
  server,
}) => {
  const [blocker, blocked] = await createChatPair(server);
  await blocker.sendText('Goodbye');
  const [blockerPage, blockedPage] = [await openApp(blocker), await openApp(blocked)];
  await openThread(blockedPage, blocker);
  await expect(getComposer(blockedPage)).toBeVisible();
  await openThread(blockerPage, blocked);
  await tapButton(blockerPage, 'More options');
  await tapButton(blockerPage, 'Block');
  await confirmDialog(blockerPage, /^Block/, 'Block');

  await expect(
    blockedPage.getByRole('heading', { name: 'This conversation is unavailable' }),
  ).toBeVisible();
  await expect(getComposer(blockedPage)).toHaveCount(0);
  await expect(getVisibleText(blockedPage, blocker.displayName)).toHaveCount(0);
  await sendSpamReport(blockedPage, 'Report');
  await tapButton(blockedPage, 'Back');
  await searchMember(blockedPage, blocker);
  await expect(getVisibleText(blockedPage, 'No members found')).toBeVisible();
});

test('acceptance 11: a message sent offline is pending, and is delivered on reconnect', async ({
  openApp,
  server,
}) => {
  const [sam, malik] = await createChatPair(server);
  await malik.sendText('Where are you?');
  const page = await openApp(sam);
  await openThread(page, malik);
  await waitForPersistedText(page, 'Where are you?');
  await page.waitForFunction(() =>
    Object.keys(sessionStorage).some(key => key.includes('.thread.')),
  );
  await setPreviewControls(page, { isOffline: true });
  await expect(getVisibleText(page, 'You’re offline. Messages will send later.')).toBeVisible();
  await sendText(page, 'In the tunnel');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await getComposer(page).fill('Almost th');

  await page.reload();
  await openThread(page, malik);
  await expect(getVisibleText(page, 'Where are you?')).toBeVisible();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Almost th');
  expect(await malik.listMessages()).toHaveLength(1);

  await setPreviewControls(page, { isOffline: false });
  expect((await malik.client.waitForEvent('message.new')).text).toBe('In the tunnel');
  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);
  await expect(getVisibleText(page, 'In the tunnel')).toHaveCount(1);
});

test('two members exchange texts and a photo, unsend, set a lifetime and clear', async ({
  openApp,
  server,
}) => {
  const [sam, malik] = await createChatPair(server);
  const [samPage, malikPage] = [await openApp(sam), await openApp(malik)];
  await openThread(samPage, malik);
  await expect(samPage.locator('body[data-screenshots-blocked]')).toBeVisible();
  await sendText(samPage, 'x'.repeat(4001));
  await expect(samPage.getByRole('alert')).toContainText('up to 4,000 characters');
  await expect(getComposer(samPage)).toHaveValue('x'.repeat(4001));

  await tapButton(samPage, 'Add a photo');
  await pickPhoto(samPage, 'faces/no-face.jpg');
  await expect(samPage.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
  await tapButton(samPage, 'Back');
  await confirmDialog(samPage, /^Discard/, 'Keep editing');
  await sendText(samPage, 'Menu at https://cafe.example/menu');

  await expect(malikPage.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await openThread(malikPage, sam);
  await expect(malikPage.getByRole('link', { name: 'https://cafe.example/menu' })).toBeVisible();
  await tapButton(malikPage, /Photo from someone new/);
  await tapButton(malikPage, 'Open the photo');
  await tapButton(malikPage, 'Close');
  await sendText(malikPage, 'Wrong chat');
  await expect(getVisibleText(samPage, 'Wrong chat')).toBeVisible();

  await getVisibleText(malikPage, 'Wrong chat').click();
  await tapButton(malikPage, 'Unsend');
  await confirmDialog(malikPage, /^Unsend/, 'Unsend');
  await expect(getVisibleText(samPage, 'Message unsent')).toBeVisible();
  await expect(getVisibleText(samPage, 'Wrong chat')).toHaveCount(0);

  await tapButton(samPage, 'More options');
  await tapButton(samPage, /^Disappearing messages/);
  await selectRadio(samPage, '24 hours');
  await expect(getVisibleText(malikPage, 'New messages disappear after 24 hours.')).toBeVisible();

  await tapButton(malikPage, 'More options');
  await tapButton(malikPage, 'Clear chat');
  await confirmDialog(malikPage, /^Clear/, 'Clear chat');
  await expect(getVisibleText(malikPage, 'No chats yet')).toBeVisible();
  await expect(malikPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await expect(samPage.getByRole('button', { name: 'Open the photo' })).toBeVisible();
});

test('an expired message leaves the stored chat list of a phone that is offline', async ({
  openApp,
  server,
}) => {
  const [sam, malik] = await createChatPair(server);
  await sam.api.call(endpoints.setMessageLifetime, { id: sam.conversationId, lifetimeHours: 24 });
  await malik.sendText('Door code 4711');
  const page = await openApp(sam);
  await waitForPersistedText(page, 'Door code');
  await setPreviewControls(page, { isOffline: true });
  await page.clock.setSystemTime(server.clock.now().getTime() + DAY_MS);
  await page.reload();
  await openTab(page, 'Chats');
  await expect(getChatRow(page, malik.displayName)).toContainText('No messages');
  await expect.poll(() => readStorage(page)).not.toContain('Door code');
});

test('a long thread opens at its end, follows new messages and pages back to its start', async ({
  openApp,
  server,
}) => {
  const [sam, malik] = await createChatPair(server);
  for (let index = 0; index < 110; index += 1) {
    await (index % 2 ? sam : malik).sendText(`Message ${index}`);
  }
  const page = await openApp(sam);
  await openThread(page, malik);
  await expect(getVisibleText(page, 'Message 109')).toBeInViewport();
  await malik.sendText('Newest');
  await expect(getVisibleText(page, 'Newest')).toBeInViewport();
  await getVisibleText(page, 'Newest').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getVisibleText(page, 'Message 0')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await tapButton(page, 'Go to the latest message');
  await expect(getVisibleText(page, 'Newest')).toBeInViewport();
});

test('a reply from a phone that is 10 minutes slow follows the question, also for a screen reader', async ({
  openApp,
  server,
}) => {
  const [member, partner] = await createChatPair(server);
  await partner.sendText('Order: question');
  const page = await openApp(member);
  await page.clock.setSystemTime(server.clock.now().getTime() - 10 * MINUTE_MS);
  await openThread(page, partner);
  await expect(getVisibleText(page, 'Order: question')).toBeVisible();
  await sendText(page, 'Order: reply');
  await partner.client.waitForEvent('message.new');
  await expect(getVisibleText(page, /^Order: /)).toHaveText(['Order: question', 'Order: reply']);
});
