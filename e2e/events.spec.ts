import { readFile } from 'node:fs/promises';
import { endpoints } from '@carnation/contract';
import { createEventFixtures } from '../dev/testing/eventFixtures';
import { createPostFixtures } from '../dev/testing/postFixtures';
import {
  confirmDialog,
  getVisibleText,
  openDrawerEntry,
  selectRadio,
  sendSpamReport,
  setPreviewControls,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a host creates a weekly event, invites a follower who joins, edits it and cancels it', async ({
  openApp,
  server,
}) => {
  const host = await server.createMember();
  const guest = await server.createMember();
  await createPostFixtures(server).followSource(guest, host);
  const listDates = () => guest.api.listAll(endpoints.listEvents, { hostId: host.id });

  const hostPage = await openApp(host, { timeZone: 'Asia/Tokyo' });
  await openDrawerEntry(hostPage, 'Events');
  await tapButton(hostPage, 'Any date');
  await selectRadio(hostPage, 'Tomorrow');
  await hostPage.getByRole('button', { name: 'New event' }).first().click();
  await hostPage.getByRole('textbox', { name: 'Title' }).fill('Brunch, then a walk');
  await hostPage.getByRole('textbox', { name: 'Venue' }).fill('Café Viola');
  await hostPage.getByLabel('Start date').fill('2037-03-08');
  await hostPage.getByLabel('Start time').fill('02:30');
  await tapButton(hostPage, 'Create event');
  await expect(hostPage.getByText(/The clocks go forward/)).toBeVisible();
  await hostPage.getByLabel('Start date').fill('2037-03-01');
  await hostPage.getByLabel('Start time').fill('11:00');
  await hostPage.getByRole('switch', { name: 'Repeat weekly' }).click();
  await tapButton(hostPage, 'Spot on the map');
  await expect(hostPage.getByTestId('map-view')).toHaveAttribute('aria-busy', 'false');
  await hostPage.getByRole('region', { name: 'Map of Chicago' }).click();
  await tapButton(hostPage, 'Use this spot');
  await tapButton(hostPage, 'Create event');
  await expect(hostPage.getByText('11:00 – 13:00, Chicago time')).toBeVisible();
  expect((await listDates()).map(event => event.startAt.slice(5, 13))).toEqual([
    '03-01T17',
    '03-08T16',
    '03-15T16',
    '03-22T16',
  ]);

  await tapButton(hostPage, 'Invite followers');
  await hostPage.getByRole('checkbox', { name: guest.displayName }).click();
  await tapButton(hostPage, 'Send 1 invitation');
  await expect(hostPage.getByText('Invitation sent.')).toBeVisible();

  const guestPage = await openApp(guest);
  await openDrawerEntry(guestPage, 'Events');
  await guestPage.getByRole('checkbox', { name: 'Invited' }).click();
  await tapButton(guestPage, /Café Viola/);
  await tapButton(guestPage, 'Join event');
  const download = guestPage.waitForEvent('download');
  await tapButton(guestPage, 'Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'DTSTART:20370301T170000Z',
  );
  await tapButton(guestPage, /^2 going/);
  await expect(guestPage.getByRole('button', { name: guest.displayName })).toBeVisible();
  await tapButton(guestPage, 'Back');

  await tapButton(hostPage, 'More options');
  await tapButton(hostPage, 'Edit event');
  await selectRadio(hostPage, 'This and later dates');
  await hostPage.getByRole('textbox', { name: 'Venue' }).fill('Café Iris');
  await tapButton(hostPage, 'Save');
  await expect(getVisibleText(hostPage, 'Café Iris')).toBeVisible();
  expect((await listDates()).map(event => event.venue)).toEqual(Array(4).fill('Café Iris'));

  await tapButton(hostPage, 'More options');
  await tapButton(hostPage, 'Cancel this date');
  await confirmDialog(hostPage, /Brunch/, 'Cancel this date');
  await expect(hostPage.getByText('This event was cancelled.')).toBeVisible();
  expect(await listDates()).toHaveLength(3);

  await tapButton(guestPage, 'Back');
  await guestPage.getByRole('checkbox', { name: 'Going' }).click();
  await expect(guestPage.getByText('Cancelled', { exact: true })).toBeVisible();
});

test("an announcement opens a page's event, whose Join rolls back while offline", async ({
  openApp,
  server,
}) => {
  const { createPage, followSource } = createPostFixtures(server);
  const owner = await server.createMember();
  const follower = await server.createMember();
  const source = await createPage(owner);
  await followSource(follower, source);
  await createEventFixtures(server).createEvent(owner, {
    hostType: 'page',
    hostId: source.scopeId,
  });

  const page = await openApp(follower);
  await tapButton(page, /Quiz night/);
  await tapButton(page, /Hosting page/);
  await tapButton(page, 'Join Quiz night');
  await expect
    .poll(() => follower.api.listAll(endpoints.listEvents, { relation: 'going' }))
    .toHaveLength(1);
  await setPreviewControls(page, { isOffline: true });
  await tapButton(page, 'Going to Quiz night. Leave');
  await expect(page.getByText(/Try again when you’re connected/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Going to Quiz night' })).toBeVisible();
  await setPreviewControls(page, { isOffline: false });

  await tapButton(page, 'Back');
  await tapButton(page, 'More options');
  await sendSpamReport(page, 'Report event');
});
