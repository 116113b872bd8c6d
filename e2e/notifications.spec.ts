import { endpoints } from '@carnation/contract';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { TrayNotification } from '@/services/notificationTray';
import { openChat } from '../dev/testing/chatActions';
import { listPushNotifications } from '../dev/testing/notificationActions';
import { deviceTokens, sessions } from '../server/src/db/schema';
import { confirmDialog, getVisibleText, openDrawerEntry, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

function readTray(page: Page): Promise<TrayNotification[]> {
  return page.evaluate(
    () =>
      JSON.parse(sessionStorage.getItem('previewControls') ?? '{}').state?.trayNotifications ?? [],
  );
}

test('follows notifications from the tray and the bell to their targets, until sign-out', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const sender = await openChat(await server.createMember({ displayName: 'Teo' }), member);
  const page = await openApp(member);
  const expectTray = (expected: object[]) =>
    expect.poll(() => readTray(page)).toMatchObject(expected);
  await expect
    .poll(() =>
      server.context.db
        .select({ token: deviceTokens.token })
        .from(deviceTokens)
        .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
        .where(eq(sessions.accountId, member.id))
        .execute(),
    )
    .toEqual([{ token: 'fake-push-token' }]);

  await sender.sendText('Coffee on Sunday?');
  await expectTray([{ title: 'You have a new message', body: null }]);
  const [notification] = await readTray(page);
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('pressNotification', { detail })),
    notification?.target,
  );
  await expect(getVisibleText(page, 'Coffee on Sunday?')).toBeVisible();
  await expect.poll(() => listPushNotifications(member)).toEqual([]);

  // The open conversation's notification is never displayed. The server would withdraw it on
  // reading, which has the same effect, so the response is mocked.
  const notifications = [randomUUID(), sender.conversationId].map(targetId => ({
    id: randomUUID(),
    type: 'message',
    targetId,
    actorName: null,
    text: null,
  }));
  const pushUrl = server.url + endpoints.getPushMessage.path;
  await page.route(pushUrl, route => route.fulfill({ json: { notifications } }));
  await sender.sendText('Or on Monday?');
  await expectTray([{ target: { id: notifications[0]?.id } }]);
  await expect.poll(() => listPushNotifications(member)).toEqual([]);
  await page.unroute(pushUrl);
  await tapButton(page, 'Back');

  await sender.api.call(endpoints.followTarget, { targetType: 'user', targetId: member.id });
  await tapButton(page, 'Notifications, 1 new');
  await tapButton(page, /Teo.* started following you.*Unread/);
  await expect(page.getByRole('button', { name: 'Message', exact: true })).toBeVisible();
  await expectTray([]);
  await tapButton(page, 'Back');
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);

  await tapButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Messages: E-mail' }).click();
  await expect
    .poll(async () => (await member.api.call(endpoints.listNotificationPreferences)).items[0])
    .toMatchObject({ type: 'message', push: true, email: false });
  await page.getByRole('switch', { name: /Show previews/ }).click();
  await expect
    .poll(() => member.api.call(endpoints.getMe))
    .toMatchObject({ showNotificationPreviews: true });
  await sender.sendText('At ten?');
  await expectTray([{ title: expect.stringContaining('Teo'), body: 'At ten?' }]);

  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await openDrawerEntry(page, 'Settings');
  await tapButton(page, 'Sign out');
  await confirmDialog(page, /^Sign out/, 'Sign out');
  await expectTray([]);
});

test('shows a banner while the notification permission is denied', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember(), { areNotificationsDenied: true });
  const banner = page.getByRole('status').filter({ hasText: 'Notifications are off' });
  await banner.getByRole('button', { name: 'Dismiss' }).click();
  await expect(banner).toBeHidden();
  await tapButton(page, 'Notifications');
  await tapButton(page, 'Open phone settings');
  await expect(banner).toBeHidden();
});
