import { endpoints } from '@carnation/contract';
import type { Page } from '@playwright/test';
import {
  readStorage,
  setPreviewControls,
  tapButton,
  waitForPersistedText,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getWelcomeButton = (page: Page) => page.getByRole('button', { name: 'Continue with e-mail' });

async function submitEmail(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await tapButton(page, 'Send code');
}

test('signs in with a pasted code after an invalid address and a wrong code', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember({ displayName: 'Returning Sam' });
  const page = await openApp();
  await getWelcomeButton(page).click();
  await submitEmail(page, 'sam@');
  await expect(page.getByRole('alert').filter({ hasText: /e-mail address/ })).toBeVisible();

  await submitEmail(page, ` ${member.email.toUpperCase()} `);
  await expect(page.getByText(/Send a new code in 0:\d\d/)).toBeVisible();
  const code = await server.inbox.waitForCode(member.email);
  await page.getByLabel('Sign-in code').pressSequentially(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(/Code not valid/)).toBeVisible();

  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  await expect(page.getByText('Returning Sam').first()).toBeAttached();
});

test('keeps the address and offers a retry while the server is unreachable', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.route('**/auth/code', route => route.abort());
  await getWelcomeButton(page).click();
  await submitEmail(page, 'retry@example.com');
  await expect(page.getByText(/can’t connect/)).toBeVisible();

  await page.unroute('**/auth/code');
  await tapButton(page, 'Try again');
  await expect(page.getByText('We sent 6 digits to retry@example.com.')).toBeVisible();
});

test('offers a new code after 30 seconds and restarts the countdown', async ({ openApp }) => {
  const page = await openApp();
  await getWelcomeButton(page).click();
  await submitEmail(page, 'resend@example.com');
  await expect(page.getByText(/Send a new code in 0:[0-2]/)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 30_000);
  await tapButton(page, 'Send a new code');
  await expect(page.getByText('We sent you a new code.')).toBeVisible();
  await expect(page.getByText(/Send a new code in/)).toBeVisible();
});

test('opens on the cached account offline, and erases it once the session is revoked', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember({ displayName: 'Cached Noor' });
  const page = await openApp(member);
  await waitForPersistedText(page, 'Cached Noor');
  await setPreviewControls(page, { isOffline: true });
  await page.reload();
  await expect(page.getByText('Cached Noor').first()).toBeAttached();

  await member.api.call(endpoints.signOut);
  await setPreviewControls(page, { isOffline: false });
  await expect(getWelcomeButton(page)).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/Cached Noor|session\./);
});
