import { endpoints } from '@carnation/contract';
import {
  getVisibleText,
  selectRadio,
  setPreviewControls,
  tapButton,
  waitForPersistedText,
} from './support/actions';
import { expect, test } from './support/fixtures';

const KAMPALA_POSITION = { lat: 0.316, lng: 32.582 };

async function selectCountry(page, searchText, name) {
  await page.getByRole('searchbox').fill(searchText);
  await tapButton(page, name);
}

test('a pending member reads rights and a guide, and again after an offline restart', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember({ status: 'pending' }), { link: 'rights' });
  await tapButton(page, 'Country: United States');
  await selectCountry(page, ' SPA ', 'Spain');
  await expect(page.getByText('Marriage opens to same-sex couples')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Marriage: Yes' })).toBeVisible();
  await expect(page.getByText(/2027 · not legal advice/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'ILGA World' })).toBeVisible();
  await waitForPersistedText(page, '"countryName":"Spain"');
  await waitForPersistedText(page, '"countryCode":"ES","kind":"guide"');

  await setPreviewControls(page, { isOffline: true });
  await page.reload();
  await tapButton(page, 'Country: United States');
  await selectCountry(page, 'turkey', 'Türkiye');
  await expect(page.getByText(/persecution of LGBTQ people/)).toBeVisible();
  await tapButton(page, 'Country: Türkiye');
  await selectCountry(page, 'spain', 'Spain');
  await expect(page.getByRole('listitem').filter({ hasText: '1979' })).toBeVisible();
  await selectRadio(page, 'Guides');
  await tapButton(page, /^Meeting someone safely/);
  await expect(page.getByRole('heading', { name: 'Before you meet' })).toBeVisible();
});

test('an account without a profile picks a country and sees unknown values as "No data"', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember({ status: 'new' }), {
    link: 'rights',
    theme: 'dark',
    size: { width: 320, height: 568 },
  });
  await tapButton(page, 'Country');
  await selectCountry(page, 'azer', 'Azerbaijan');
  await expect(page.getByRole('group', { name: 'Limits on expression: No data' })).toBeVisible();
  await expect(page.getByText(/persecution of LGBTQ people/)).toBeVisible();
});

test('warns once on arrival in a high-risk country, with the penalty and the safe defaults', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember({ position: KAMPALA_POSITION, hideFollowLists: false });
  const page = await openApp(member, { position: KAMPALA_POSITION, link: 'rights/US' });
  const warning = page.getByRole('dialog', { name: 'Take care: Uganda' });
  await expect(warning).toContainText('The death penalty is possible.');
  await expect(warning).toContainText('Your distance is hidden');
  await expect(warning).not.toContainText('follow lists');
  await tapButton(page, 'Read about your rights');
  await expect(page.getByRole('group', { name: 'Marriage: No' })).toBeVisible();

  await waitForPersistedText(page, 'Africa/Kampala"]');
  await page.reload();
  await expect(page.getByRole('group', { name: 'Marriage: Yes' })).toBeVisible();
  await expect(warning).toBeHidden();
});

test('warns offline when the device time zone changes to a high-risk country', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember(), { link: 'rights' });
  await waitForPersistedText(page, 'Africa/Kampala');
  await setPreviewControls(page, { isOffline: true });
  // Playwright fixes the time zone when it creates the context.
  await page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), timeZone: 'Africa/Kampala' };
    };
  });
  await page.reload();
  const warning = page.getByRole('dialog', { name: 'Take care: Uganda' });
  await expect(warning).toContainText('The death penalty is possible.');
  await expect(warning).toContainText('Extra protection starts once you’re online');
  await tapButton(page, 'Got it');
  await expect(warning).toBeHidden();
});

test('a moderator edits and reverts rights', async ({ openApp, server }) => {
  const moderator = await server.createMember({ role: 'moderator' });
  const getRights = () => moderator.api.call(endpoints.getRights, { countryCode: 'IS' });
  const page = await openApp(moderator, { link: 'moderation' });
  await tapButton(page, 'Rights by country');
  await selectCountry(page, 'iceland', 'Iceland');
  await selectRadio(page, 'Change pending');
  await tapButton(page, 'Add an event');
  await page.getByRole('textbox', { name: 'Year' }).fill('2026');
  await page.getByRole('textbox', { name: 'Describe the change' }).fill('A bill is tabled');
  await tapButton(page, 'Add');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Rights saved.')).toBeVisible();
  const rights = await getRights();
  expect(rights.statusFlags.warning).toBe('change_pending');
  expect(rights.history[0]).toEqual({ year: 2026, text: 'A bill is tabled' });

  await tapButton(page, 'Iceland');
  await tapButton(page, 'Revert to the source data: Warning');
  await tapButton(page, 'Revert to the source data: History');
  await tapButton(page, 'Save');
  await expect.poll(async () => (await getRights()).isEdited).toBe(false);
});

test('a moderator previews, publishes and deletes an article, whose HTML and images stay inert', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember({ role: 'moderator' }), {
    link: 'moderation',
  });
  await tapButton(page, 'News and guides');
  await tapButton(page, 'Write an article');
  await page.getByRole('textbox', { name: 'Title' }).fill('Formatting sample');
  await page
    .getByRole('textbox', { name: 'Text' })
    .fill(
      [
        "## Q&A: what's new",
        `![A flag](${server.url}/flag.png)`,
        '<b>Raw HTML</b>',
        `[Web](${server.url}/health) [Phone](tel:123) [App](carnation://premium)`,
      ].join('\n\n'),
    );
  await tapButton(page, 'Preview');
  const preview = page.getByRole('dialog', { name: 'Preview' });
  await expect(preview.getByRole('heading', { name: "Q&A: what's new" })).toBeVisible();
  await expect(preview).toContainText('<b>Raw HTML</b>');
  await expect(preview.getByRole('link')).toHaveText(['Web']);
  await expect(preview.locator('img')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await tapButton(page, 'Publish');
  await tapButton(page, /^Formatting sample/);
  await tapButton(page, 'Delete article');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('button', { name: /^Meeting someone safely/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Formatting sample/ })).toBeHidden();
});
