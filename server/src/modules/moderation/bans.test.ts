import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { createChatPair } from '../../../../dev/testing/chatActions';
import {
  createModerationFixtures,
  sendReport,
  sendReports,
} from '../../../../dev/testing/moderationFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const { moderator, createMembers, createPost, findCase } = await createModerationFixtures(server);

const banMember = ({ id: memberId }) =>
  moderator.api.call(endpoints.banMember, { memberId, reason: 'Spam' });
const unbanMember = ({ id: memberId }) => moderator.api.call(endpoints.unbanMember, { memberId });
const sendAppeal = ({ api }) => api.send(endpoints.createAppeal, { text: 'A mistake' });

test('closes the sockets of a banned member and delivers no further message', async () => {
  const [member, partner] = await createChatPair(server);
  await member.sendText('Hello');
  await banMember(member);

  await expect.poll(() => member.client.socket.connected).toBe(false);
  expect(member.client.getPayloads('account.changed')).not.toEqual([]);
  expect((await partner.trySendText('Still there?')).code).toBe('conversation_unavailable');
  await expect(member.connect()).rejects.toThrow('account_banned');
  expect(await member.api.call(endpoints.getMe)).toMatchObject({
    status: 'banned',
    statusReason: 'Spam',
  });
});

test('a ban from a report deletes the content permanently and publishes its events', async () => {
  const [author, reporter] = await createMembers(2);
  const post = await createPost(author);
  const events = [];
  server.context.subscriptions.push(
    Object.fromEntries(
      ['report.created', 'report.decided', 'member.visibilityChanged'].map(name => [
        name,
        (_context, event) => events.push({ name, ...event }),
      ]),
    ),
  );
  await sendReport(reporter, 'post', post, { reason: 'outing' });
  await moderator.api.call(endpoints.banReportedMember, {
    id: (await findCase(post)).id,
    reason: 'Outing',
  });
  server.context.subscriptions.pop();

  expect(events).toMatchObject([
    { name: 'report.created', isUrgent: true, ownerId: author.id },
    { name: 'report.decided', reporterIds: [reporter.id], state: 'actioned' },
    { name: 'member.visibilityChanged', memberId: author.id },
  ]);
  await unbanMember(author);
  expect((await reporter.api.send(endpoints.getPost, { id: post.id })).status).toBe(404);
  expect(
    await moderator.api.listAll(endpoints.listMemberReportCases, { memberId: author.id }),
  ).toMatchObject([{ state: 'actioned', reasons: ['outing'], excerpt: '' }]);
});

test('a ban closes the case about the profile, so that an unban leaves it visible', async () => {
  const [member, ...reporters] = await createMembers(4);
  await sendReports(reporters, 'user', member);
  await banMember(member);
  expect(await findCase(member)).toBeUndefined();
  await unbanMember(member);
  expect(await member.api.call(endpoints.getMe)).toMatchObject({
    status: 'approved',
    isHidden: false,
  });
});

test.each([
  ['pending', null],
  ['rejected', 'No face'],
])('an unban restores status %s', async (status, statusReason) => {
  const member = await server.createMember({ status, statusReason });
  await banMember(member);
  await unbanMember(member);
  expect(await member.api.call(endpoints.getMe)).toMatchObject({ status, statusReason });
});

test('an unban requires a new photo when the ban removed the only one', async () => {
  const [member, reporter] = await createMembers(2);
  const [photo] = (await member.api.call(endpoints.getMe)).photos;
  await sendReport(reporter, 'photo', photo);
  await moderator.api.call(endpoints.banReportedMember, {
    id: (await findCase(photo)).id,
    reason: 'Nudity',
  });
  await unbanMember(member);
  expect(await member.api.call(endpoints.getMe)).toMatchObject({
    status: 'rejected',
    statusReason: 'Nudity',
  });
});

test('refuses a blank reason, a self-ban, a second ban and an unban without a ban', async () => {
  const [member] = await createMembers(1);
  const getStatus = async (endpoint, memberId, reason) =>
    (await moderator.api.send(endpoint, { memberId, reason })).status;
  expect(await getStatus(endpoints.banMember, member.id, ' \n')).toBe(400);
  expect(await getStatus(endpoints.banMember, moderator.id, 'Spam')).toBe(400);
  expect(await getStatus(endpoints.unbanMember, member.id)).toBe(409);
  await banMember(member);
  expect(await getStatus(endpoints.banMember, member.id, 'Again')).toBe(409);
});

test('allows one appeal per ban, shows why it was declined, and lifts the ban when accepted', async () => {
  const [member] = await createMembers(1);
  await banMember(member);
  const { id } = (await sendAppeal(member)).body;
  expect(await moderator.api.listAll(endpoints.listQueuedAppeals)).toMatchObject([
    { id, text: 'A mistake', member: { statusReason: 'Spam' } },
  ]);
  await moderator.api.call(endpoints.declineAppeal, { id, reason: 'It stands' });
  expect((await member.api.call(endpoints.getOwnAppeal)).appeal).toMatchObject({
    state: 'declined',
    declineReason: 'It stands',
  });
  expect((await sendAppeal(member)).body.code).toBe('already_appealed');

  await unbanMember(member);
  await banMember(member);
  await moderator.api.call(endpoints.acceptAppeal, { id: (await sendAppeal(member)).body.id });
  expect((await member.api.call(endpoints.getMe)).status).toBe('approved');
  expect(await moderator.api.listAll(endpoints.listQueuedAppeals)).toEqual([]);
});

test("dismisses a banned member's reports, except those about the banning moderator", async () => {
  const [reporter, target] = await createMembers(2);
  const reportedModerator = await server.createMember({ role: 'moderator' });
  await sendReport(reporter, 'user', target);
  await sendReport(reporter, 'user', reportedModerator);
  await reportedModerator.api.call(endpoints.banMember, { memberId: reporter.id, reason: 'Spam' });
  expect(await findCase(target)).toBeUndefined();
  expect(await findCase(reportedModerator)).toMatchObject({ reportCount: 1 });
});
