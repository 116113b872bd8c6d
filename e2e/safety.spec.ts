import { endpoints } from '@carnation/contract';
import type { Page } from '@playwright/test';
import { createChatPair } from '../dev/testing/chatActions';
import type { TestServer } from '../dev/testing/testServer';
import {
  advancePageClock,
  getVisibleText,
  openDrawerEntry,
  openTab,
  readStorage,
  selectRadio,
  setPreviewControls,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { enterPin, leaveAndReturn, togglePrivacySwitch } from './support/safetyActions';

const PIN = '042917';
const OTHER_PIN = '555555';

const readVisibleText = (page: Page) => page.locator('body').innerText();

async function enablePin(page: Page) {
  await openDrawerEntry(page, 'Privacy and safety');
  await page.getByRole('switch', { name: 'PIN lock' }).click();
  await enterPin(page, 'Choose a PIN', PIN);
  await enterPin(page, 'Enter it again', PIN);
  await expect(page.getByRole('switch', { name: 'PIN lock' })).toBeChecked();
}

async function submitAddressAndCode(page: Page, server: TestServer, email: string, pin?: string) {
  await page.getByRole('textbox', { name: 'e-mail address' }).fill(email);
  await tapButton(page, 'Send code');
  if (pin) {
    await enterPin(page, 'Enter your PIN', pin);
  }
  const code = await server.inbox.waitForCode(email);
  await page.getByRole('textbox', { name: 'code' }).fill(code);
}

async function expectNeutralSignIn(page: Page) {
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await readVisibleText(page)).not.toMatch(/carnation|gay|queer|member/i);
  await expect.poll(() => readStorage(page)).not.toMatch(/queryCache|session\.token|pinHash/);
}

test('the lock hides an open chat and its menu, and keeps the typed text', async ({
  openApp,
  server,
}) => {
  const [member, partner] = await createChatPair(server, {}, { displayName: 'Leopold' });
  await partner.sendText('Before the lock');
  const page = await openApp(member);
  await enablePin(page);
  await expect(page.locator('body[data-hidden-in-app-switcher]')).toBeAttached();
  await tapButton(page, 'Back');
  await openTab(page, 'Chats');
  await tapButton(page, /Leopold/);
  await page.getByRole('textbox', { name: 'Message' }).fill('Unsent draft');
  await tapButton(page, 'More options');
  await expect(page.getByRole('dialog')).toBeVisible();

  await leaveAndReturn(page);
  await partner.sendText('While locked');
  await expect(page.getByText('While locked').first()).toBeAttached();
  expect((await readVisibleText(page)).replace(/\s+/g, ' ').trim()).toBe(
    'Enter your PIN 1 2 3 4 5 6 7 8 9 0 Forgot your PIN?',
  );
  const getUnreadCount = async () =>
    (await member.api.call(endpoints.getUnreadMessageCount)).unreadCount;
  expect(await getUnreadCount()).toBe(1);

  await enterPin(page, 'Enter your PIN', PIN);
  await tapButton(page, /^Disappearing messages/);
  await page
    .getByRole('dialog', { name: 'Disappearing messages' })
    .getByRole('button', { name: 'Close' })
    .click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Unsent draft');
  await expect(getVisibleText(page, 'While locked')).toBeInViewport();
  await expect.poll(getUnreadCount).toBe(0);
});

test('the delay survives a restart and a changed clock, and a link opens after the PIN', async ({
  openApp,
  server,
}) => {
  const target = await server.createMember({ displayName: 'Linked Luca' });
  const page = await openApp(await server.createMember(), { size: { width: 320, height: 568 } });
  await enablePin(page);
  await leaveAndReturn(page);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterPin(page, 'Enter your PIN', OTHER_PIN);
  }
  await expect(page.getByRole('timer')).toContainText('Too many wrong tries');

  await page.clock.install({ time: Date.now() + 86_400_000 });
  await page.goto(`${page.url()}&link=carnation://members/${target.id}`);
  await expect(page.getByRole('button', { name: '1', exact: true })).toBeDisabled();
  await expect(page.getByText(/Carnation|Linked Luca/)).toHaveCount(0);

  await advancePageClock(page, 31_000);
  await enterPin(page, 'Enter your PIN', PIN);
  await expect(page.getByRole('heading', { name: 'Linked Luca' })).toBeVisible();
});

test('the duress PIN clears the device offline, and sign-in then requires the PIN', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, { theme: 'dark' });
  await enablePin(page);
  await tapButton(page, 'Second PIN');
  await tapButton(page, 'Set a second PIN');
  await enterPin(page, 'Enter your current PIN', PIN);
  await enterPin(page, 'Choose a second PIN', PIN);
  await expect(page.getByText('Choose different digits')).toBeVisible();
  await enterPin(page, 'Choose a second PIN', OTHER_PIN);
  await enterPin(page, 'Enter it again', OTHER_PIN);
  await expect(page.getByRole('button', { name: 'Second PIN', exact: true })).toBeVisible();

  await setPreviewControls(page, { isOffline: true });
  await leaveAndReturn(page);
  await enterPin(page, 'Enter your PIN', OTHER_PIN);
  await expectNeutralSignIn(page);
  await setPreviewControls(page, { isOffline: false });
  await expect.poll(async () => (await member.api.send(endpoints.getMe)).status).toBe(401);
  await page.reload();
  await expectNeutralSignIn(page);

  await submitAddressAndCode(page, server, member.email);
  await enterPin(page, 'Enter your PIN', OTHER_PIN);
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await enterPin(page, 'Enter your PIN', PIN);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
});

test('a forgotten PIN clears the device and offers the reset at sign-in', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, { size: { width: 320, height: 568 } });
  await enablePin(page);
  await leaveAndReturn(page);
  await tapButton(page, 'Forgot your PIN?');
  await tapButton(page, 'Sign out');
  await expectNeutralSignIn(page);

  await submitAddressAndCode(page, server, member.email);
  await tapButton(page, 'Forgot your PIN?');
  await tapButton(page, 'Start the reset');
  await expect(page.getByText('you can sign in without the PIN')).toBeVisible();
});

test('unlocking cancels a reset, then the e-mail and PIN change and the PIN is removed', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member);
  await enablePin(page);
  await server.api.call(endpoints.requestCode, { email: member.email });
  const code = await server.inbox.waitForCode(member.email);
  await server.api.call(endpoints.requestPinReset, { email: member.email, code });
  await page.reload();
  await enterPin(page, 'Enter your PIN', PIN);
  await tapButton(page, 'Change e-mail');
  expect(await member.api.call(endpoints.getPinStatus)).toEqual({ hasPin: true, resetAt: null });

  await submitAddressAndCode(page, server, `new.${member.email}`, PIN);
  await expect(page.getByText('Your e-mail address is changed.')).toBeVisible();
  await openDrawerEntry(page, 'Privacy and safety');
  await expect(page.getByRole('button', { name: `new.${member.email}` })).toBeVisible();

  await tapButton(page, 'Change PIN');
  await enterPin(page, 'Enter your current PIN', PIN);
  await enterPin(page, 'Choose a PIN', OTHER_PIN);
  await enterPin(page, 'Enter it again', OTHER_PIN);
  await page.getByRole('switch', { name: 'PIN lock' }).click();
  await enterPin(page, 'Enter your current PIN', OTHER_PIN);
  await expect(page.getByRole('switch', { name: 'PIN lock' })).not.toBeChecked();
  expect((await member.api.call(endpoints.getPinStatus)).hasPin).toBe(false);
});

test('remote sign-out clears the other device', async ({ openApp, server }) => {
  const member = await server.createMember();
  const otherPage = await openApp();
  await tapButton(otherPage, 'Continue with e-mail');
  await submitAddressAndCode(otherPage, server, member.email);
  await expect(otherPage.getByRole('tab', { name: 'Home' })).toBeVisible();

  const page = await openApp(member);
  await openDrawerEntry(page, 'Privacy and safety');
  await tapButton(page, /This phone and 1 other/);
  await tapButton(page, /^Sign out ./);
  await tapButton(page, 'Sign out');
  await expect(otherPage.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  await expect.poll(() => readStorage(otherPage)).not.toContain(member.email);
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Only this phone' })).toBeVisible();
});

test('a protected member accepts the offered protection, pauses and resumes', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  await member.api.call(endpoints.setLocation, { lat: 0.3163, lng: 32.5822 });
  const page = await openApp(member);
  await tapButton(page, 'Protect this phone');
  await expect(page.getByRole('switch', { name: 'PIN lock' })).toBeVisible();
  await tapButton(page, /^Disappearing messages/);
  await selectRadio(page, '24 hours');
  await tapButton(page, /^App icon/);
  await selectRadio(page, 'Notes');
  await tapButton(page, 'Back');
  await tapButton(page, 'Done');

  await togglePrivacySwitch(page, 'Pause my profile');
  await openTab(page, 'Profile');
  await tapButton(page, 'Show my profile again');
  await expect
    .poll(() => member.api.call(endpoints.getMe))
    .toMatchObject({ isPaused: false, defaultMessageLifetimeHours: 24 });

  await member.api.call(endpoints.signOut);
  await expectNeutralSignIn(page);
});
