import { DAY_MS, getChallengeDate } from '@carnation/contract';
import { openDrawerEntry, selectRadio, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 8: after answering, the submit button is disabled and the score is unchanged', async ({
  openApp,
  server,
}) => {
  const date = getChallengeDate(new Date(server.clock.now().getTime() + DAY_MS));
  const consolePage = await openApp(await server.createMember({ role: 'moderator' }));
  await openDrawerEntry(consolePage, 'Moderator console');
  await tapButton(consolePage, 'Daily challenges');
  await tapButton(consolePage, 'Schedule a challenge');
  await consolePage.getByLabel('Day (UTC)', { exact: true }).fill(date);
  const fieldValues = {
    'Question or task': 'Where is the Stonewall Inn?',
    'Choice 1': 'Boston',
    'Choice 2': 'New York',
  };
  for (const [name, value] of Object.entries(fieldValues)) {
    await consolePage.getByRole('textbox', { name }).fill(value);
  }
  await selectRadio(consolePage, 'New York');
  await tapButton(consolePage, 'Save');
  await expect(consolePage.getByText('Challenge scheduled')).toBeVisible();

  server.clock.set(`${date}T00:00:00Z`);
  const page = await openApp(await server.createMember({ displayName: 'Quentin' }));
  await tapButton(page, 'Play');
  await selectRadio(page, 'New York');
  await tapButton(page, 'Submit answer');
  await expect(page.getByText('That’s right!')).toBeVisible();

  await page.reload();
  await tapButton(page, 'Top list');
  const submitButton = page.getByRole('button', { name: 'Submit answer' });
  await expect(submitButton).toBeDisabled();
  await submitButton.click({ force: true });
  await expect(page.getByRole('group', { name: 'Points: 10', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Number 1: Quentin, 10 points' })).toBeVisible();
});
