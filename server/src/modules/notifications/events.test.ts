import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { createEventFixtures } from '../../../../dev/testing/eventFixtures';
import { sendReports } from '../../../../dev/testing/moderationFixtures';
import {
  deliverMails,
  listNotifications,
  listPushNotifications,
  registerDevice,
} from '../../../../dev/testing/notificationActions';
import { createPostFixtures } from '../../../../dev/testing/postFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const { createEvent } = createEventFixtures(server);
const { createMembers, createPage, followSource } = createPostFixtures(server);

test('notifies of an invitation in the app and by e-mail, until reports hide the event', async () => {
  const [host, guest, ...reporters] = await createMembers(5);
  await followSource(guest, host);
  const event = await createEvent(host);
  await host.api.call(endpoints.inviteToEvent, { id: event.id, memberIds: [guest.id] });
  expect(await listNotifications(guest)).toMatchObject([
    { type: 'invite', targetId: event.id, actor: { id: host.id }, text: event.title },
  ]);
  expect(await deliverMails(server, guest)).toMatchObject([
    { subject: 'You have a new invitation', text: expect.not.stringContaining(event.title) },
  ]);
  await sendReports(reporters, 'event', event);
  expect(await listNotifications(guest)).toEqual([]);
});

test("never names the owner of a page's event", async () => {
  const owner = await server.createMember();
  const guest = await server.createMember({ showNotificationPreviews: true });
  const page = await createPage(owner);
  await followSource(guest, page);
  await registerDevice(guest);
  const { id } = await createEvent(owner, { hostType: 'page', hostId: page.scopeId });
  await owner.api.call(endpoints.inviteToEvent, { id, memberIds: [guest.id] });
  await owner.api.call(endpoints.updateEvent, { id, venue: 'The park' });
  const readResponses = () => Promise.all([listNotifications(guest), listPushNotifications(guest)]);
  const responses = await readResponses();
  expect(responses.flat()).toHaveLength(4);
  expect(JSON.stringify(responses)).not.toMatch(new RegExp(`${owner.id}|${owner.displayName}`));

  await guest.api.call(endpoints.blockMember, { memberId: owner.id });
  expect(await readResponses()).toEqual(responses);
});

test('notifies an attendee once of a cancelled series, and neither the host nor a member who declined', async () => {
  const [host, attendee, decliner] = await createMembers(3);
  const { id } = await createEvent(host, { dateCount: 3 });
  const [, ...laterDates] = await host.api.listAll(endpoints.listEvents, { hostId: host.id });
  for (const date of laterDates) {
    await attendee.api.call(endpoints.setAttendance, { id: date.id, state: 'going' });
  }
  await decliner.api.call(endpoints.setAttendance, { id, state: 'declined' });
  await host.api.call(endpoints.cancelEvent, { id, includesLaterDates: true });
  expect(await Promise.all([attendee, host, decliner].map(listNotifications))).toMatchObject([
    [{ type: 'event_cancelled', targetId: laterDates[0].id }],
    [],
    [],
  ]);
});
