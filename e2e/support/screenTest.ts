import type { Page } from '@playwright/test';
import {
  createScreenFixtures,
  type AccountName,
  type ScreenFixtures,
} from '../../dev/testing/screens/screenFixtures';
import type { ScreenView } from '../../dev/testing/screens/screenViews';
import { startTestServer, type TestServer } from '../../dev/testing/testServer';
import { test as base, expect } from './fixtures';

export const THEMES = ['light', 'dark'] as const;
export const SMALL_PHONE = { width: 320, height: 568 };
export const LARGE_PHONE = { width: 430, height: 932 };
const CHICAGO_POSITION = { lat: 41.9214, lng: -87.6513 };
const STABLE_FRAME_COUNT = 4;

/** Waits until no request or image is loading and the DOM has stopped changing. */
export async function waitUntilStable(page: Page) {
  await page.evaluate(async expectedFrameCount => {
    let previousHtml = '';
    let frameCount = 0;
    while (frameCount < expectedFrameCount) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      const isScreenMounted = [...document.querySelectorAll('[role=button]')].some(
        button => button.checkVisibility() && !button.closest('[aria-hidden=true]'),
      );
      const isStable =
        isScreenMounted &&
        html === previousHtml &&
        window.screenDriver.isIdle() &&
        !document.querySelector('[aria-busy=true], [aria-label^=Loading]') &&
        [...document.images].every(
          image =>
            image.complete ||
            image.getBoundingClientRect().top > innerHeight ||
            !image.checkVisibility(),
        );
      frameCount = isStable ? frameCount + 1 : 0;
      previousHtml = html;
    }
  }, STABLE_FRAME_COUNT);
}

export async function setTheme(page: Page, theme: (typeof THEMES)[number]) {
  await page.evaluate(name => window.screenDriver.setTheme(name), theme);
}

interface ScreenTestFixtures {
  openAccount: (account: AccountName) => Promise<Page>;
  showView: (page: Page, view: ScreenView) => Promise<void>;
}

interface ScreenWorkerFixtures {
  seededServer: TestServer;
  screenFixtures: ScreenFixtures;
}

/** The fixtures for opening the views of the screen catalogue on a seeded server. */
export const test = base.extend<ScreenTestFixtures, ScreenWorkerFixtures>({
  seededServer: [
    async ({}, provide) => {
      const server = await startTestServer({ isSeeded: true });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  server: ({ seededServer }, provide) => provide(seededServer),

  screenFixtures: [
    async ({ seededServer }, provide) => provide(await createScreenFixtures(seededServer)),
    { scope: 'worker' },
  ],

  openAccount: ({ openApp, screenFixtures }, provide) =>
    provide(async account => {
      const token = screenFixtures.tokens[account];
      const page = await openApp(token ? { token } : null, {
        size: SMALL_PHONE,
        position: CHICAGO_POSITION,
        reducedMotion: 'reduce',
      });
      await page.waitForFunction(() => window.screenDriver.isIdle());
      return page;
    }),

  showView: ({ screenFixtures }, provide) =>
    provide((page, view) =>
      base.step(
        `show ${view.name}`,
        async () => {
          // React renders the new route asynchronously, so the previous one can outlast this call.
          const previousButton = await page.locator('#root [role=button]').first().elementHandle();
          await page.evaluate(
            route => window.screenDriver.showRoute(route),
            view.getRoute(screenFixtures),
          );
          await page.waitForFunction(button => !button?.isConnected, previousButton);
          await waitUntilStable(page);
          expect(await page.evaluate(() => window.screenDriver.getRouteName())).toBe(
            view.routeName,
          );
          for (const step of view.steps) {
            await ('label' in step
              ? page.getByLabel(step.label).fill(step.text)
              : page.getByRole(step.role, { name: step.name, exact: true }).click());
            await waitUntilStable(page);
          }
          if (view.isDialog) {
            await expect(page.getByRole('dialog').getByRole('button').first()).toBeInViewport();
            await waitUntilStable(page);
          }
        },
        { timeout: 30_000 },
      ),
    ),
});
