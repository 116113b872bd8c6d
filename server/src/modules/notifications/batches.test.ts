import { endpoints, HOUR_MS } from '@carnation/contract';
import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { insertBulkMembers } from '../../../../dev/testing/bulkMembers';
import { createEventFixtures } from '../../../../dev/testing/eventFixtures';
import {
  countUnread,
  deliverMails,
  listNotifications,
} from '../../../../dev/testing/notificationActions';
import { readExport } from '../../../../dev/testing/readExport';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { BATCH_SIZE } from '../../db/batches';
import { members, notifications } from '../../db/schema';
import { notifyAttendeesJob } from './attendeeJob';

const server = await setUpTestServer();
const { db, pool } = server.context;
const { createEvent } = createEventFixtures(server);
const memberIds = await insertBulkMembers(server, 2 * BATCH_SIZE + 3);

function insertAttendees(eventId, attendeeIds) {
  return pool.query(
    `insert into event_attendees (event_id, member_id, state, updated_at)
      select $1, unnest($2::uuid[]), 'going', now()`,
    [eventId, attendeeIds],
  );
}

function findNotifications(type, subjectId) {
  return db
    .select()
    .from(notifications)
    .where(and(eq(notifications.type, type), eq(notifications.subjectId, subjectId)))
    .orderBy(notifications.recipientId);
}

test.each([
  ['updateEvent', 'event_updated'],
  ['cancelEvent', 'event_cancelled'],
])('%s responds after one batch, and a job notifies the other attendees', async (name, type) => {
  const host = await server.createMember();
  const { id } = await createEvent(host, { dateCount: 2 });
  const [, laterDate] = await host.api.listAll(endpoints.listEvents, { hostId: host.id });
  const [evenIds, oddIds] = [0, 1].map(parity =>
    memberIds.filter((_, index) => index % 2 === parity),
  );
  await insertAttendees(id, evenIds);
  await insertAttendees(laterDate.id, memberIds);

  // The lock blocks the batch that refers to the last attendee.
  await db.transaction(async transaction => {
    await transaction
      .select()
      .from(members)
      .where(eq(members.id, memberIds.at(-1)))
      .for('update');
    await host.api.call(endpoints[name], { id, includesLaterDates: true, venue: 'The park' });
  });
  await server.waitForJobs();

  const findRecipientIds = async eventId =>
    (await findNotifications(type, eventId)).map(row => row.recipientId);
  expect(await findRecipientIds(id)).toEqual(evenIds);
  expect(await findRecipientIds(laterDate.id)).toEqual(oddIds);
});

test('a batch that runs again does not renew a notification', async () => {
  const host = await server.createMember();
  const { id } = await createEvent(host);
  const batch = {
    type: 'event_updated',
    eventIds: [id],
    actorId: null,
    changedAtMs: server.clock.now().getTime() - 1,
  };
  await notifyAttendeesJob.run(server.context, batch);
  await host.api.call(endpoints.markAllNotificationsRead, {});
  await notifyAttendeesJob.run(server.context, batch);
  expect(await listNotifications(host)).toMatchObject([{ targetId: id, isRead: true }]);
});

test('markAllNotificationsRead writes one batch and covers every notification up to `until`', async () => {
  const member = await server.createMember();
  const until = new Date(server.clock.now().getTime() - HOUR_MS);
  const olderCount = BATCH_SIZE + 50;
  // Two rows are newer than `until`. The others share their times in groups of seven.
  await pool.query(
    `insert into notifications (recipient_id, type, subject_id, email_due_at, created_at)
      select $1, 'report_handled', gen_random_uuid(), now(), $2::timestamptz - floor(n / 7.0) * interval '1 second'
      from generate_series(-2, $3::integer - 1) n`,
    [member.id, until, olderCount],
  );
  await pool.query('update notifications set email_due_at = null where created_at > $1', [until]);

  await member.api.call(endpoints.markAllNotificationsRead, { until: until.toISOString() });

  const isWritten = and(eq(notifications.recipientId, member.id), notifications.isRead);
  expect(await db.$count(notifications, isWritten)).toBe(BATCH_SIZE);
  const expectedStates = [false, false, ...Array(olderCount).fill(true)];
  const items = await member.api.listAll(endpoints.listNotifications, { limit: 100 });
  expect(items.map(item => item.isRead)).toEqual(expectedStates);
  const { records } = readExport(await member.api.call(endpoints.exportAccount));
  expect(records.notifications.map(row => row.isRead).reverse()).toEqual(expectedStates);
  expect(await countUnread(member)).toBe(2);
  expect(await deliverMails(server, member)).toEqual([]);
});
