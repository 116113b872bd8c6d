import { DEFAULT_RATE_LIMITS } from '@carnation/contract';
import { openDrawerEntry, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('an export past its rate limit shows the limit and the retry time', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  for (let exportCount = 0; exportCount < DEFAULT_RATE_LIMITS.exports.limit; exportCount += 1) {
    await server.context.rateLimiter.consume('exports', member.id);
  }
  const page = await openApp(member);
  await openDrawerEntry(page, 'Settings');
  await tapButton(page, 'Export my data');

  await tapButton(page, 'Download my data');

  await expect(
    page.getByText(/data exports is 20 an hour\. Try again in \d+ minutes/),
  ).toBeVisible();
});
