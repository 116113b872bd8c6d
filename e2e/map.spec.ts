import { endpoints, HOUR_MS } from '@carnation/contract';
import { CITY_IDS } from '../dev/seed/cityIds';
import { advancePageClock, openTab, selectRadio, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

const MONTEVIDEO_POSITION = { lat: -34.9058, lng: -56.1813 };

async function chooseCity(page, name) {
  await page.getByRole('button', { name: /^Change city/ }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

test('acceptance 4: another member sees a coffee pin, and it is gone after 1 hour', async ({
  openApp,
  server,
}) => {
  const cityId = CITY_IDS.montevideo;
  const viewerPage = await openApp(await server.createMember({ cityId }), { hasFakeClock: true });
  const tileResponse = viewerPage.waitForResponse(new RegExp(`/streets-${cityId}/`));
  await openTab(viewerPage, 'Map');
  expect((await tileResponse).status()).toBe(200);
  await expect(viewerPage.getByTestId('map-view')).toHaveAttribute('aria-busy', 'false');

  const page = await openApp(await server.createMember({ cityId, displayName: 'Mateo' }), {
    position: MONTEVIDEO_POSITION,
  });
  await openTab(page, 'Map');
  await tapButton(page, 'Show me');
  await selectRadio(page, 'Coffee');
  await expect(page.getByText('1 hour', { exact: true })).toBeVisible();
  await tapButton(page, 'Show me on the map');
  await expect(page.getByText('Coffee · 1 h 0 min left')).toBeVisible();

  const pin = viewerPage.getByRole('button', { name: /^Mateo, Coffee/ });
  await expect(pin).toBeVisible();
  server.clock.advance(HOUR_MS);
  await advancePageClock(viewerPage, HOUR_MS);
  await expect(pin).toHaveCount(0);
});

test('acceptance 5: setting the location to another city opens Premium for a free member', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember(), { isLocationDenied: true });
  await openTab(page, 'Map');
  await expect(page.getByRole('button', { name: 'Change city: Chicago' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show me' })).toBeDisabled();
  await expect(page.getByText('needs your location')).toBeVisible();

  await chooseCity(page, 'Kampala');
  await expect(page.getByText(/death penalty/)).toBeVisible();
  await tapButton(page, 'Set as my location');
  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();
});

test('a premium member scouts a city, opens pins that share a spot, and moves there', async ({
  openApp,
  server,
}) => {
  const author = await server.createMember();
  for (const text of ['Tower at sunset', 'Tower at dawn']) {
    await author.api.call(endpoints.createPost, { scope: 'profile', text, lat: 51.16, lng: 71.43 });
  }
  const member = await server.createMember({ isPremium: true });
  const page = await openApp(member);
  await openTab(page, 'Map');
  await chooseCity(page, 'Astana');
  await tapButton(page, 'Travel guide');
  await expect(page.getByText(/^Local time/)).toBeVisible();
  await tapButton(page, 'Close');

  await tapButton(page, 'Set as my location');
  await expect(page.getByRole('button', { name: 'Stop visiting' })).toBeVisible();
  expect((await member.api.call(endpoints.getMe)).currentCity.name).toBe('Astana');

  await tapButton(page, '2 pins');
  await page.getByRole('button', { name: /Tower at dawn/ }).click();
  await expect(page.getByRole('textbox', { name: /comment/i })).toBeVisible();
});
