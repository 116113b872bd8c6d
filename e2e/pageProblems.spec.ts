import { collectPageProblems } from './support/collectPageProblems';
import { expect, test } from './support/fixtures';

test('reports warnings, errors and missing assets, but not a refused API request', async ({
  context,
  page,
  previewUrl,
  server,
}) => {
  const problems: string[] = [];
  await page.goto(new URL('/favicon.ico', previewUrl).href);
  await collectPageProblems(context, server.url, problems);

  await page.evaluate(async apiUrl => {
    await fetch(`${apiUrl}/me`);
    console.warn('deprecated prop');
    console.error('GL Driver Message (logged by the app): GPU stall due to ReadPixels');
    await fetch('/missing.ttf');
  }, server.url);

  await expect
    .poll(() => problems)
    .toEqual([
      expect.stringContaining('console warning: deprecated prop'),
      expect.stringContaining('console error: GL Driver Message'),
      expect.stringContaining('/missing.ttf'),
    ]);
});
