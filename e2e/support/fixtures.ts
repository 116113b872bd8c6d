import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serveBasemap } from '../../dev/basemapMiddleware';
import type { PreviewControls } from '../../dev/browser/services/previewControls';
import { startTestServer, type TestServer } from '../../dev/testing/testServer';
import { SESSION_MARKER_KEY, SESSION_TOKEN_KEY } from '../../src/services/storedSession';
import { collectPageProblems } from './collectPageProblems';
import { WEB_OUTPUT_DIRECTORY } from './exportWebApp';

/** Also takes any field of `PreviewControls`, such as `position` or `isLocationDenied`. */
interface OpenAppOptions extends Partial<PreviewControls> {
  theme?: 'light' | 'dark';
  size?: { width: number; height: number };
  locale?: string;
  timeZone?: string;
  /** The path of a `carnation://` link to open at launch, such as `members/ID`. */
  link?: string;
}

interface TestFixtures {
  /** Opens the app on a new phone: signed in as `member`, or signed out without one. */
  openApp: (member?: { token: string } | null, options?: OpenAppOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** `test.use({ isSeeded: true })` gives a file the sample community of `npm run dev`. */
  isSeeded: boolean;
  server: TestServer;
  /** The preview page with its control panel, connected to `server`. */
  previewUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { scope: 'worker', option: true }],

  server: [
    async ({ isSeeded }, provide) => {
      const server = await startTestServer({ isSeeded });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const webServer = express()
        .use(express.static(WEB_OUTPUT_DIRECTORY), serveBasemap)
        .listen(0, '127.0.0.1');
      await once(webServer, 'listening');
      const { port } = webServer.address() as AddressInfo;
      await provide(`http://127.0.0.1:${port}/?apiPort=${new URL(server.url).port}`);
      webServer.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],

  openApp: async ({ browser, previewUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provide(async (member, options = {}) => {
      const { theme, size, locale = 'en-GB', timeZone, link, ...controls } = options;
      const context = await browser.newContext({
        colorScheme: theme,
        viewport: size ?? { width: 390, height: 844 },
        locale,
        timezoneId: timeZone,
      });
      contexts.push(context);
      await collectPageProblems(context, problems);

      const state = {
        hasRequestedLocation: !!(controls.position ?? controls.isLocationDenied),
        ...controls,
      };
      const storedValues: Record<string, string> = {
        previewControls: JSON.stringify({ state, version: 0 }),
        ...(member && {
          [`secureStorage:${SESSION_TOKEN_KEY}`]: member.token,
          [`storage:${SESSION_MARKER_KEY}`]: 'true',
        }),
      };
      await context.addInitScript(values => {
        // Only the first load is initialised: a reload must find what the app left behind.
        if (location.protocol === 'http:' && sessionStorage.length === 0) {
          Object.assign(sessionStorage, values);
        }
      }, storedValues);

      const page = await context.newPage();
      await page.goto(`${previewUrl}&app${link ? `&link=carnation://${link}` : ''}`);
      return page;
    });

    const reportedProblems = [...problems];
    await Promise.all(contexts.map(context => context.close()));
    expect(reportedProblems, 'console errors, warnings and requests to other hosts').toEqual([]);
  },
});

export { expect };
