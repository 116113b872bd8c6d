import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '../../dev/testing/testServer';
import { collectPageProblems } from './collectPageProblems';
import { WEB_OUTPUT_DIRECTORY } from './exportWebApp';
import { createPhoneContext, servePreview, type PhoneOptions } from './preview';

interface OpenAppOptions extends PhoneOptions {
  /** The path of a `carnation://` link to open at launch, such as `members/ID`. */
  link?: string;
}

interface TestFixtures {
  /** Opens the app on a new phone: signed in as `member`, or signed out without one. */
  openApp: (member?: { token: string } | null, options?: OpenAppOptions) => Promise<Page>;
  /** Each test has its own, so that no clock offset or data depends on the order of tests. */
  server: TestServer;
  /** The preview page with its control panel, connected to `server`. */
  previewUrl: string;
}

export const test = base.extend<TestFixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },

  previewUrl: async ({ server }, provide) => {
    const preview = await servePreview(WEB_OUTPUT_DIRECTORY, server.url);
    await provide(preview.url);
    preview.close();
  },

  openApp: async ({ browser, previewUrl, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provide(async (member, { link, ...phoneOptions } = {}) => {
      const context = await createPhoneContext(browser, member, phoneOptions);
      contexts.push(context);
      await collectPageProblems(context, server.url, problems);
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
