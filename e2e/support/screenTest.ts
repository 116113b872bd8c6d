import type { Page } from '@playwright/test';
import path from 'node:path';
import {
  createScreenFixtures,
  type AccountName,
  type ScreenFixtures,
} from '../../dev/testing/screens/screenFixtures';
import type { ScreenView } from '../../dev/testing/screens/screenViews';
import {
  createNamePattern,
  type ControlName,
  type ViewStep,
} from '../../dev/testing/screens/viewSteps';
import { startTestServer, type TestServer } from '../../dev/testing/testServer';
import { test as base, expect } from './fixtures';

export const THEMES = ['light', 'dark'] as const;
export const SMALL_PHONE = { width: 320, height: 568 };
export const LARGE_PHONE = { width: 430, height: 932 };
const CHICAGO_POSITION = { lat: 41.9214, lng: -87.6513 };
const FACE_PHOTO_FILE = path.join(__dirname, '../../dev/fixtures/faces/illustrated-one-face.jpg');
const STABLE_FRAME_COUNT = 4;

/** Waits until no request or image is loading and the DOM has stopped changing. */
export async function waitUntilStable(page: Page) {
  await page.evaluate(async expectedFrameCount => {
    const loadingLabel = window.screenDriver.getTemplate('common.loading');
    let previousHtml = '';
    let frameCount = 0;
    while (frameCount < expectedFrameCount) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      const isScreenMounted = [...document.querySelectorAll('[role=button], [role=tab]')].some(
        control => control.checkVisibility() && !control.closest('[aria-hidden=true]'),
      );
      const isStable =
        isScreenMounted &&
        html === previousHtml &&
        window.screenDriver.isIdle() &&
        !document.querySelector(`[aria-busy=true], [aria-label="${loadingLabel}"]`) &&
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

async function waitForNavigator(page: Page) {
  await page.waitForFunction(
    () => window.screenDriver.getRouteName() && window.screenDriver.isIdle(),
  );
}

async function getNamePattern(page: Page, name: ControlName) {
  return name instanceof RegExp
    ? name
    : createNamePattern(await page.evaluate(key => window.screenDriver.getTemplate(key), name));
}

async function runStep(page: Page, step: ViewStep) {
  if ('action' in step) {
    await page.evaluate(action => window.screenDriver.runAction(action), step.action);
  } else if ('label' in step) {
    await page.getByLabel(await getNamePattern(page, step.label)).fill(step.text);
  } else {
    await page
      .getByRole(step.role, { name: await getNamePattern(page, step.name) })
      .first()
      .click();
  }
  await waitUntilStable(page);
}

interface ScreenTestFixtures {
  openAccount: (account: AccountName, locale?: string) => Promise<Page>;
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
    provide(async (account, locale) => {
      const token = screenFixtures.tokens[account];
      const page = await openApp(token ? { token } : null, {
        size: SMALL_PHONE,
        position: account === 'highRisk' ? undefined : CHICAGO_POSITION,
        reducedMotion: 'reduce',
        locale,
        timeZone: 'America/Chicago',
      });
      page.on('filechooser', fileChooser => fileChooser.setFiles(FACE_PHOTO_FILE));
      await waitForNavigator(page);
      return page;
    }),

  showView: ({ screenFixtures }, provide) => {
    let exitStep: ViewStep | undefined;

    async function showView(page: Page, view: ScreenView) {
      if (exitStep) {
        await runStep(page, exitStep);
        await waitForNavigator(page);
      }
      exitStep = view.exitStep;
      // React renders the new route asynchronously, so the previous one can outlast this call.
      const previousButton = await page.locator('#root [role=button]').first().elementHandle();
      await page.evaluate(
        route => window.screenDriver.showRoute(route),
        view.getRoute(screenFixtures),
      );
      await page.waitForFunction(button => !button?.isConnected, previousButton);
      await waitUntilStable(page);
      expect(await page.evaluate(() => window.screenDriver.getRouteName())).toBe(view.routeName);
      for (const step of view.steps) {
        await runStep(page, step);
      }
      if (view.isDialog) {
        await expect(page.getByRole('dialog').getByRole('button').first()).toBeInViewport();
        await waitUntilStable(page);
      }
    }

    return provide((page, view) =>
      base.step(`show ${view.name}`, () => showView(page, view), { timeout: 90_000 }),
    );
  },
});
