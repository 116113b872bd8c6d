import { VIEWS_BY_ACCOUNT } from '../dev/testing/screens/screenViews';
import { openTab, tapButton } from './support/actions';
import {
  findAxeViolations,
  findHorizontalOverflows,
  findSmallControls,
  injectAxe,
} from './support/auditScreen';
import { expect } from './support/fixtures';
import { setTheme, test, waitUntilStable } from './support/screenTest';

/** The only rules whose result depends on the theme. */
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

for (const { account, views } of VIEWS_BY_ACCOUNT) {
  test(`the screens of account "${account}" pass axe, have 44 pt controls and fit 320 pt`, async ({
    openAccount,
    showView,
  }) => {
    test.slow();
    const page = await openAccount(account);
    page.on('response', response =>
      expect.soft(response.status(), response.url()).toBeLessThan(400),
    );
    await injectAxe(page);
    // Polling outlasts an animation that a busy machine has paused midway.
    const expectNoProblems = (message: string, findProblems: () => Promise<string[]>) =>
      expect.configure({ soft: true }).poll(findProblems, { message, timeout: 30_000 }).toEqual([]);
    for (const view of views) {
      await setTheme(page, 'light');
      await showView(page, view);
      await expectNoProblems(view.name, async () => [
        ...(await findAxeViolations(page)),
        ...(await findSmallControls(page)),
        ...(await findHorizontalOverflows(page)),
      ]);
      await setTheme(page, 'dark');
      await waitUntilStable(page);
      await expectNoProblems(`${view.name}, dark`, () => findAxeViolations(page, COLOR_RULE_IDS));
    }
  });
}

test('a slider follows the arrow, Home and End keys within its range', async ({ openAccount }) => {
  const page = await openAccount('free');
  await openTab(page, 'Members');
  await tapButton(page, 'Filters');
  const slider = page.getByRole('slider', { name: 'Minimum age' });
  for (const [key, expectedValue] of [
    ['ArrowRight', '19'],
    ['ArrowUp', '20'],
    ['ArrowDown', '19'],
    ['End', '80'],
    ['Home', '18'],
    ['ArrowLeft', '18'],
  ] as const) {
    await slider.press(key);
    await expect(slider).toHaveAttribute('aria-valuenow', expectedValue);
  }
});
