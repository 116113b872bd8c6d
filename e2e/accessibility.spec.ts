import { VIEWS_BY_ACCOUNT } from '../dev/testing/screens/screenViews';
import {
  findAxeViolations,
  findHorizontalOverflows,
  findSmallControls,
  injectAxe,
} from './support/auditScreen';
import { expect } from './support/fixtures';
import { test, waitUntilStable } from './support/screenTest';

/** The only rules whose result depends on the theme. */
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

for (const { account, views } of VIEWS_BY_ACCOUNT) {
  test(`the screens of account "${account}" pass axe, have 44 pt controls and fit 320 pt`, async ({
    openAccount,
    showView,
  }) => {
    test.slow();
    const page = await openAccount(account);
    await injectAxe(page);
    const problems: string[] = [];
    for (const view of views) {
      await page.emulateMedia({ colorScheme: 'light' });
      await showView(page, view);
      const lightProblems = [
        ...(await findAxeViolations(page)),
        ...(await findSmallControls(page)),
        ...(await findHorizontalOverflows(page)),
      ];
      await page.emulateMedia({ colorScheme: 'dark' });
      await waitUntilStable(page);
      const darkProblems = await findAxeViolations(page, COLOR_RULE_IDS);
      problems.push(
        ...lightProblems.map(problem => `${view.name}: ${problem}`),
        ...darkProblems.map(problem => `${view.name}, dark: ${problem}`),
      );
    }
    expect(problems).toEqual([]);
  });
}
