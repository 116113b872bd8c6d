import type { Page } from '@playwright/test';
import { openDrawerEntry, tapButton } from './actions';

/** Taps a switch in Privacy and safety, waits until the server has saved it, and returns to Home. */
export async function togglePrivacySwitch(page: Page, name: string) {
  await openDrawerEntry(page, 'Privacy and safety');
  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PATCH' && response.ok()),
    page.getByRole('switch', { name }).click(),
  ]);
  await tapButton(page, 'Back');
}

export async function enterPin(page: Page, promptTitle: string, pin: string) {
  await page.getByRole('heading', { name: promptTitle, exact: true }).waitFor();
  for (const digit of pin) {
    await tapButton(page, digit);
  }
}

/** Moves the app to the background and back. */
export async function leaveAndReturn(page: Page) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
