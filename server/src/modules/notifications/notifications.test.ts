import { DAY_MS, endpoints, MINUTE_MS } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createChatPair } from '../../../../dev/testing/chatActions';
import { createModerationFixtures, sendReport } from '../../../../dev/testing/moderationFixtures';
import {
  countUnread,
  deliverMails,
  listNotifications,
  listPushNotifications,
  registerDevice,
} from '../../../../dev/testing/notificationActions';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { deviceTokens, notifications } from '../../db/schema';
import { updateMember } from '../account/repository';
import { runAdminCommand } from '../admin/commands';

const server = await setUpTestServer();
const { db } = server.context;
const { moderator, createMembers, createPost, deleteAccount, findCase, followSource } =
  await createModerationFixtures(server);

const listTypes = async member => (await listNotifications(member)).map(item => item.type).sort();

test('keeps one notification per conversation until it is read', async () => {
  const [sender, reader] = await createChatPair(server);
  await registerDevice(reader);
  await Promise.all(['One', 'Two', 'Three'].map(text => sender.sendText(text)));
  await reader.client.waitForEvent('notifications.changed');
  await reader.client.waitForEvent('push.changed');
  expect(await listNotifications(reader)).toMatchObject([
    { type: 'message', targetId: reader.conversationId, actor: { id: sender.id }, text: null },
  ]);
  expect(await listNotifications(sender)).toEqual([]);

  await reader.markRead();
  expect(await countUnread(reader)).toBe(0);
  await sender.sendText('Four');
  expect(await countUnread(reader)).toBe(1);
});

test('removes the notification of an unsent message', async () => {
  const [sender, reader] = await createChatPair(server);
  const { id } = await sender.sendText('Mistake');
  await sender.api.call(endpoints.unsendMessage, { id });
  expect(await listNotifications(reader)).toEqual([]);
});

test('sends a name and text to the phone only with previews, and nothing with push off', async () => {
  const [sender, reader] = await createChatPair(server);
  await sender.sendText('Secret');
  expect(await listPushNotifications(reader)).toEqual([]);
  await registerDevice(reader);
  expect(await listPushNotifications(reader)).toMatchObject([{ actorName: null, text: null }]);
  await reader.api.call(endpoints.updateMe, { showNotificationPreviews: true });
  expect(await listPushNotifications(reader)).toMatchObject([
    { actorName: sender.displayName, text: 'Secret' },
  ]);
  await reader.api.call(endpoints.updateNotificationPreference, { type: 'message', push: false });
  expect(await listPushNotifications(reader)).toEqual([]);
  expect(await countUnread(reader)).toBe(1);
});

test('replaces a preview only when its own message is unsent', async () => {
  const [sender, reader] = await createChatPair(server, {}, { showNotificationPreviews: true });
  await registerDevice(reader);
  const [first, second] = await Promise.all(
    ['One', 'Two', 'Three'].map(text => sender.sendText(text)),
  );
  const [{ id }] = await listPushNotifications(reader);
  await sender.api.call(endpoints.unsendMessage, { id: second.id });
  expect(await listPushNotifications(reader)).toMatchObject([{ id, text: 'One' }]);
  await sender.api.call(endpoints.unsendMessage, { id: first.id });
  expect(await listPushNotifications(reader)).toMatchObject([
    { id: expect.not.stringMatching(id), text: 'Three' },
  ]);
});

test('deletes the device token with its session', async () => {
  const member = await server.createMember();
  await member.api.call(endpoints.setDeviceToken, { token: member.id, platform: 'ios' });
  const countTokens = () => db.$count(deviceTokens, eq(deviceTokens.token, member.id));
  expect(await countTokens()).toBe(1);
  await member.api.call(endpoints.signOut);
  expect(await countTokens()).toBe(0);
});

test('does not repeat after follow, unfollow, follow', async () => {
  const [follower, member] = await createMembers(2);
  await followSource(follower, member);
  const [{ id }] = await listNotifications(member);
  await member.api.call(endpoints.markNotificationRead, { id });
  await follower.api.call(endpoints.unfollowTarget, { targetType: 'user', targetId: member.id });
  expect(await listNotifications(member)).toEqual([]);
  await followSource(follower, member);
  expect(await listNotifications(member)).toMatchObject([{ id, isRead: true }]);
});

test("marks only the viewer's notifications, and only those up to `until`", async () => {
  const [member, first, second] = await createMembers(3);
  await followSource(first, member);
  const [{ id, createdAt }] = await listNotifications(member);
  server.clock.advance(1000);
  await followSource(second, member);
  await first.api.call(endpoints.markNotificationRead, { id });
  await first.api.call(endpoints.markAllNotificationsRead, {});
  expect(await countUnread(member)).toBe(2);
  await member.api.call(endpoints.markAllNotificationsRead, { until: createdAt });
  expect(await member.api.listAll(endpoints.listNotifications, { limit: 1 })).toMatchObject([
    { isRead: false },
    { isRead: true },
  ]);
});

test("notifies of another member's comment while it exists", async () => {
  const [author, commenter] = await createMembers(2);
  const post = await createPost(author);
  await author.api.call(endpoints.createComment, { id: post.id, text: 'Own' });
  const { id } = await commenter.api.call(endpoints.createComment, { id: post.id, text: 'Nice' });
  expect(await listNotifications(author)).toMatchObject([
    { type: 'comment', targetId: post.id, text: 'Nice' },
  ]);
  await commenter.api.call(endpoints.deleteComment, { id });
  expect(await listNotifications(author)).toEqual([]);
});

test.each([
  ['is blocked', (actor, reader) => reader.api.call(endpoints.blockMember, { memberId: actor.id })],
  ['blocks', (actor, reader) => actor.api.call(endpoints.blockMember, { memberId: reader.id })],
  ['deletes the account', actor => deleteAccount(actor)],
  ['is banned', actor => updateMember(server.context, actor.id, { status: 'banned' })],
])('withholds list, count, push and e-mail when the actor %s', async (_name, hideActor) => {
  const [actor, reader] = await createChatPair(server);
  await registerDevice(reader);
  await actor.sendText('Hello');
  await followSource(actor, reader);
  await actor.api.call(endpoints.createComment, { id: (await createPost(reader)).id, text: 'Hi' });
  expect(await listPushNotifications(reader)).toHaveLength(3);

  await hideActor(actor, reader);
  expect(await listNotifications(reader)).toEqual([]);
  expect(await countUnread(reader)).toBe(0);
  expect(await listPushNotifications(reader)).toEqual([]);
  expect(await deliverMails(server, reader)).toEqual([]);
});

test('reminds moderators of waiting queues at most hourly, and reports the review result', async () => {
  await server.runDueJobs();
  expect(await countUnread(moderator)).toBe(0);
  const applicant = await server.createMember({ status: 'pending' });
  for (const [delayMinutes, expectedCount] of [
    [0, 1],
    [58, 0],
    [2, 1],
  ]) {
    server.clock.advance(delayMinutes * MINUTE_MS);
    await server.runDueJobs();
    expect(await countUnread(moderator)).toBe(expectedCount);
    await moderator.api.call(endpoints.markAllNotificationsRead, {});
  }
  await moderator.api.call(endpoints.approveProfile, { memberId: applicant.id });
  expect(await listNotifications(applicant)).toMatchObject([
    { type: 'profile_approved', actor: null },
  ]);
});

test('notifies other moderators of an urgent report, and the reporter of the decision', async () => {
  const [reporter, spammer] = await createMembers(2);
  const reported = await server.createMember({ role: 'moderator' });
  const otherModerator = await server.createMember({ role: 'moderator' });
  await sendReport(reporter, 'user', spammer, { reason: 'spam' });
  await sendReport(reporter, 'user', reported, { reason: 'blackmail' });
  expect(await listTypes(otherModerator)).toEqual(['urgent_report']);
  expect(await listTypes(reported)).toEqual([]);
  await runAdminCommand(server.context, ['revoke-moderator', otherModerator.email]);
  expect(await listTypes(otherModerator)).toEqual([]);

  await moderator.api.call(endpoints.banReportedMember, {
    id: (await findCase(reported)).id,
    reason: 'Blackmail',
  });
  expect(await listTypes(reporter)).toEqual(['report_handled']);
  expect(await listTypes(moderator)).not.toContain('urgent_report');
});

test('deletes notifications after 90 days', async () => {
  const [follower, member] = await createMembers(2);
  await followSource(follower, member);
  server.clock.advance(91 * DAY_MS);
  await server.runDueJobs();
  expect(await db.$count(notifications, eq(notifications.recipientId, member.id))).toBe(0);
});
