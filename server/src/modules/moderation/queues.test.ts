import { endpoints, MAX_QUEUE_COUNT, MINUTE_MS } from '@carnation/contract';
import { expect, test } from 'vitest';
import { insertBulkMembers } from '../../../../dev/testing/bulkMembers';
import { createModerationFixtures, sendReport } from '../../../../dev/testing/moderationFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const { moderator, createMembers, createPage, findCase, isFileStored } =
  await createModerationFixtures(server);
const secondModerator = await server.createMember({ role: 'moderator' });

const getMe = member => member.api.call(endpoints.getMe);

async function replacePhoto(member) {
  const [{ id }] = (await getMe(member)).photos;
  return member.api.call(endpoints.replaceProfilePhoto, {
    id,
    photoUrl: (await member.createUpload()).url,
  });
}

test('lists urgent cases first, then the oldest, across pages, and counts them', async () => {
  const [reporter, ...targets] = await createMembers(6);
  const createdTimes = [];
  for (const [index, reason] of ['spam', 'outing', 'hate', 'underage', 'blackmail'].entries()) {
    createdTimes.push(
      (await sendReport(reporter, 'user', targets[index], { reason })).body.createdAt,
    );
    server.clock.advance(MINUTE_MS);
  }
  const reportCases = await moderator.api.listAll(endpoints.listReportCases, { limit: 2 });
  expect(reportCases.map(({ excerpt }) => excerpt)).toEqual(
    [1, 3, 4, 0, 2].map(index => targets[index].displayName),
  );
  expect(await moderator.api.call(endpoints.getQueueSummary)).toMatchObject({
    reports: { count: 5, oldestQueuedAt: createdTimes[0] },
    appeals: { count: 0, oldestQueuedAt: null },
    urgentReportCount: 3,
  });
});

test('rejects with a reason, queues the new photo, and approves over the open socket', async () => {
  const member = await server.createMember({ status: 'pending', blurPhotos: true });
  const memberId = member.id;
  await moderator.api.call(endpoints.rejectProfile, { memberId, reason: ' No face ' });
  expect(await getMe(member)).toMatchObject({
    status: 'rejected',
    statusReason: 'No face',
    photos: [{ review: 'rejected' }],
  });

  const { id: photoId } = await replacePhoto(member);
  expect(await moderator.api.listAll(endpoints.listQueuedProfiles)).toMatchObject([
    { id: memberId, photo: { id: photoId, isBlurred: false } },
  ]);
  expect(await moderator.api.call(endpoints.getQueueSummary)).toMatchObject({
    profiles: { count: 1 },
    photos: { count: 0 },
  });

  const client = await member.connect();
  const response = await moderator.api.fetch(`/moderation/profiles/${memberId}/approve`, {
    method: 'POST',
  });
  expect(response.status).toBe(204);
  await client.waitForEvent('account.changed');
  expect(await getMe(member)).toMatchObject({
    status: 'approved',
    statusReason: null,
    photos: [{ review: 'approved' }],
  });
  expect(await moderator.api.listAll(endpoints.listAuditEntries, { memberId })).toMatchObject([
    {
      action: 'profile_approved',
      moderator: { id: moderator.id },
      member: { displayName: member.displayName },
    },
    { action: 'profile_rejected', details: 'No face' },
  ]);
});

test('keeps the old photo after a rejected replacement, and deletes it after an approved one', async () => {
  const [member] = await createMembers(1);
  const [oldPhoto] = (await getMe(member)).photos;
  await moderator.api.call(endpoints.rejectPhoto, {
    id: (await replacePhoto(member)).id,
    reason: 'Blurry',
  });
  expect((await getMe(member)).photos).toMatchObject([
    { id: oldPhoto.id, review: 'approved' },
    { rejectionReason: 'Blurry' },
  ]);

  const { id } = await replacePhoto(member);
  expect(await moderator.api.listAll(endpoints.listQueuedPhotos)).toMatchObject([
    { id, member: { photo: { id: oldPhoto.id } } },
  ]);
  await moderator.api.call(endpoints.approvePhoto, { id });
  expect((await getMe(member)).photos).toMatchObject([{ id, review: 'approved', isPrimary: true }]);
  expect(await isFileStored(oldPhoto)).toBe(false);
});

test('refuses a decision on a photo or on reports that the moderator has not seen', async () => {
  const applicant = await server.createMember({ status: 'pending' });
  const [{ id: photoId }] = (await getMe(applicant)).photos;
  await replacePhoto(applicant);
  expect(
    (await moderator.api.send(endpoints.approveProfile, { memberId: applicant.id, photoId })).body
      .code,
  ).toBe('review_outdated');

  const [target, reporter] = await createMembers(2);
  await sendReport(reporter, 'user', target);
  const { id, reportCount } = await findCase(target);
  await sendReport(reporter, 'user', target, { reason: 'underage' });
  expect(
    (await moderator.api.send(endpoints.dismissReportCase, { id, reportCount })).body.code,
  ).toBe('review_outdated');
});

test('accepts exactly one of two concurrent decisions on an item of each queue', async () => {
  const [photoOwner, target, appellant] = await createMembers(3);
  await sendReport(photoOwner, 'user', target);
  await moderator.api.call(endpoints.banMember, { memberId: appellant.id, reason: 'Spam' });
  const decisions = [
    [
      'approveProfile',
      'rejectProfile',
      { memberId: (await server.createMember({ status: 'pending' })).id },
    ],
    ['approvePhoto', 'rejectPhoto', await replacePhoto(photoOwner)],
    ['dismissReportCase', 'banReportedMember', await findCase(target)],
    [
      'declineAppeal',
      'declineAppeal',
      await appellant.api.call(endpoints.createAppeal, { text: 'Sorry' }),
    ],
  ];
  for (const [firstName, secondName, item] of decisions) {
    const input = { ...item, reason: 'No' };
    const responses = await Promise.all([
      moderator.api.send(endpoints[firstName], input),
      secondModerator.api.send(endpoints[secondName], input),
    ]);
    expect(responses.map(({ status }) => status).sort(), firstName).toEqual([204, 409]);
  }
});

test('finds members by name or id, never by address, and keeps blurred photos blurred', async () => {
  const member = await server.createMember({ displayName: 'Zoë 100%', blurPhotos: true });
  const lookUpMembers = query => moderator.api.listAll(endpoints.lookUpMembers, { query });
  for (const query of [' ZOE ', 'z', '%', member.id.toUpperCase()]) {
    expect(await lookUpMembers(query), query).toMatchObject([
      { id: member.id, photo: { isBlurred: true } },
    ]);
  }
  expect(await lookUpMembers(member.email)).toEqual([]);
});

test('sends moderators no e-mail address, birth date or member position', async () => {
  const member = await server.createMember({
    status: 'pending',
    position: { lat: 43.456, lng: -89.876 },
  });
  const responses = await Promise.all(
    ['listQueuedProfiles', 'listReportCases', 'lookUpMembers', 'getModeratedMember'].map(name =>
      moderator.api.call(endpoints[name], { memberId: member.id, query: 'member' }),
    ),
  );
  expect(JSON.stringify(responses)).toContain(member.displayName);
  expect(JSON.stringify(responses)).not.toMatch(/@carnation|1995-06-15|":43\.4|":-89\.8/);
});

test("verifies a page idempotently, but not a moderator's own", async () => {
  const { scopeId: id } = await createPage(secondModerator);
  expect((await secondModerator.api.send(endpoints.verifyPage, { id })).status).toBe(403);
  await moderator.api.call(endpoints.verifyPage, { id });
  await moderator.api.call(endpoints.verifyPage, { id });
  expect(
    await moderator.api.listAll(endpoints.listModeratedPages, { query: 'laven' }),
  ).toMatchObject([{ id, verified: true }]);
  await moderator.api.call(endpoints.unverifyPage, { id });
  const entries = await moderator.api.listAll(endpoints.listAuditEntries, { limit: 3 });
  expect(entries.filter(({ targetId }) => targetId === id)).toMatchObject([
    { action: 'page_unverified' },
    { action: 'page_verified', details: 'Lavender' },
  ]);
});

test('counts a queue up to MAX_QUEUE_COUNT, with its oldest item and every urgent case', async () => {
  const { pool } = server.context;
  const oldestQueuedAt = '2001-01-01T00:00:00.000Z';
  const memberIds = await insertBulkMembers(server, MAX_QUEUE_COUNT + 5, 'pending');
  await pool.query('update members set status_changed_at = $1 where id = $2', [
    oldestQueuedAt,
    memberIds.at(-1),
  ]);
  const { urgentReportCount } = await moderator.api.call(endpoints.getQueueSummary);
  await pool.query(
    `insert into report_cases (target_type, target_id, is_owner_withheld, is_urgent, created_at)
      select 'post', gen_random_uuid(), false, n > 0, $1::timestamptz + n * interval '1 second'
      from generate_series(0, $2::integer) n`,
    [oldestQueuedAt, MAX_QUEUE_COUNT + 5],
  );
  expect(await moderator.api.call(endpoints.getQueueSummary)).toMatchObject({
    profiles: { count: MAX_QUEUE_COUNT, oldestQueuedAt },
    reports: { count: MAX_QUEUE_COUNT, oldestQueuedAt },
    urgentReportCount: urgentReportCount + MAX_QUEUE_COUNT + 5,
  });
});
