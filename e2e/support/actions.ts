import type { Page } from '@playwright/test';
import type { PreviewControls } from '../../dev/browser/services/previewControls';

/** Skips the screens that stay mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectRadio(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).click();
}

export async function confirmDialog(page: Page, title: string | RegExp, buttonName: string) {
  await page
    .getByRole('dialog', { name: title })
    .getByRole('button', { name: buttonName, exact: true })
    .click();
}

/** Opens the report sheet with the button `buttonName`, and completes it. */
export async function sendSpamReport(page: Page, buttonName: string) {
  for (const name of [buttonName, 'Spam or scam', 'Send report', 'Done']) {
    await tapButton(page, name);
  }
}

export async function openTab(page: Page, name: 'Home' | 'Map' | 'Members' | 'Chats' | 'Profile') {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function openDrawerEntry(page: Page, name: string) {
  await openTab(page, 'Home');
  await tapButton(page, 'Open menu');
  await page.getByRole('navigation').getByRole('button', { name, exact: true }).click();
}

/** Changes the simulated phone while the app is open, as the control panel does. */
export async function setPreviewControls(page: Page, controls: Partial<PreviewControls>) {
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('setPreviewControls', { detail })),
    controls,
  );
}

/** Returns everything that the simulated phone has stored, as JSON. */
export function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(sessionStorage));
}

/** Waits until the throttled writer has persisted a cached response that contains `text`. */
export async function waitForPersistedText(page: Page, text: string) {
  await page.waitForFunction(
    expectedText => sessionStorage.getItem('storage:queryCache')?.includes(expectedText),
    text,
  );
}

/** Moves a page's fake clock forward. */
export async function advancePageClock(page: Page, durationMs: number) {
  // `fastForward` races with a timer that is running, whereas `pauseAt` waits for it.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + durationMs);
  await page.clock.resume();
}
