import { expect, type Page } from '@playwright/test';
import type { PreviewControls } from '../../dev/browser/services/previewControls';

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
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

/** Waits until the throttled writer has persisted a cached response that contains `text`. */
export async function waitForPersistedText(page: Page, text: string) {
  await page.waitForFunction(
    expectedText => sessionStorage.getItem('storage:queryCache')?.includes(expectedText),
    text,
  );
}

/** Moves a page's installed clock forward, and repeats the jump until the page reads the new time. */
export async function advancePageClock(page: Page, durationMs: number) {
  const readTimeMs = () => page.evaluate(() => Date.now());
  const targetMs = (await readTimeMs()) + durationMs;
  await expect(async () => {
    await page.clock.fastForward(Math.max(1, Math.ceil(targetMs - (await readTimeMs()))));
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect(await readTimeMs()).toBeGreaterThanOrEqual(targetMs);
  }).toPass({ timeout: 30_000 });
}
