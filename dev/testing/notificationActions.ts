import { endpoints, MINUTE_MS } from '@carnation/contract';
import type { MemberNotification, PushNotification } from '@carnation/contract';
import type { ReceivedMail } from '../server/mailInbox';
import type { TestMember } from './memberFactory';
import type { TestServer } from './testServer';

export function listNotifications(member: TestMember): Promise<MemberNotification[]> {
  return member.api.listAll(endpoints.listNotifications);
}

export async function countUnread(member: TestMember): Promise<number> {
  return (await member.api.call(endpoints.countUnreadNotifications)).unreadCount;
}

export function registerDevice(member: TestMember): Promise<void> {
  return member.api.call(endpoints.setDeviceToken, { token: 'test-token', platform: 'android' });
}

export async function listPushNotifications(member: TestMember): Promise<PushNotification[]> {
  return (await member.api.call(endpoints.getPushMessage)).notifications;
}

/** Advances the clock by `delayMs`, runs the jobs, and resolves to all e-mails of `member` so far. */
export async function deliverMails(
  server: TestServer,
  member: TestMember,
  delayMs = 2 * MINUTE_MS,
): Promise<ReceivedMail[]> {
  server.clock.advance(delayMs);
  await server.runDueJobs();
  return server.inbox.messages.filter(mail => mail.to === member.email);
}
