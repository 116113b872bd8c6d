import { randomUUID } from 'node:crypto';
import { endpoints, MINUTE_MS } from '@carnation/contract';
import { expect, test } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { createChatPair } from '../../../../dev/testing/chatActions';
import {
  deliverMails,
  listPushNotifications,
  registerDevice,
} from '../../../../dev/testing/notificationActions';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { createLogger } from '../../core/logger';

const server = await setUpTestServer({ dependencies: { logger: createLogger('silent') } });

async function listEnabledTypes(member, channel) {
  const { items } = await member.api.call(endpoints.listNotificationPreferences);
  return items.filter(item => item[channel]).map(item => item.type);
}

test('sends one e-mail without names or text per conversation after two minutes', async () => {
  const [sender, reader] = await createChatPair(server);
  await sender.sendText('Secret');
  expect(await deliverMails(server, reader, MINUTE_MS)).toEqual([]);
  const [mail] = await deliverMails(server, reader, MINUTE_MS);
  expect(mail.subject).toBe('You have a new message');
  for (const value of ['Secret', sender.displayName, reader.displayName, sender.id, reader.id]) {
    expect(JSON.stringify(mail)).not.toContain(value);
  }
  await sender.sendText('Again');
  expect(await deliverMails(server, reader)).toHaveLength(1);
  await reader.markRead();
  await sender.sendText('Later');
  expect(await deliverMails(server, reader)).toHaveLength(2);
});

test('sends no e-mail for a conversation that is read within two minutes', async () => {
  const [sender, reader] = await createChatPair(server);
  await sender.sendText('Hello');
  await deliverMails(server, reader, MINUTE_MS);
  await reader.markRead();
  expect(await deliverMails(server, reader)).toEqual([]);
});

test('turns every channel off for a protected member, except those chosen', async () => {
  const [sender, reader] = await createChatPair(server, {}, { cityId: CITY_IDS.kampala });
  await registerDevice(reader);
  await sender.sendText('Hello');
  expect(await deliverMails(server, reader)).toEqual([]);
  expect(await listPushNotifications(reader)).toEqual([]);
  expect(reader.client.getPayloads('push.changed')).toEqual([]);

  await reader.api.call(endpoints.updateNotificationPreference, { type: 'message', push: true });
  expect(await listEnabledTypes(reader, 'push')).toEqual(['message']);
  expect(await listEnabledTypes(reader, 'email')).toEqual([]);
});

test('withholds a waiting e-mail from a member who has arrived in a high-risk country', async () => {
  const [sender, reader] = await createChatPair(server);
  await sender.sendText('Safe flight');
  await reader.api.call(endpoints.setLocation, { lat: 0.32, lng: 32.58 });
  expect(await deliverMails(server, reader)).toEqual([]);
});

test('unsubscribes from one type on POST, and never on GET', async () => {
  const [sender, reader] = await createChatPair(server);
  await sender.sendText('Hello');
  const [{ headerLines, text }] = await deliverMails(server, reader);
  const url = /List-Unsubscribe:\s+<(.+)>/.exec(headerLines.join('\n'))[1];
  expect(headerLines).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  expect(text).toContain(url);

  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  expect(await listEnabledTypes(reader, 'email')).toEqual(['message', 'invite']);
  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
  expect(await listEnabledTypes(reader, 'email')).toEqual(['invite']);
  expect(await listEnabledTypes(reader, 'push')).toContain('message');
});

test('answers 404 in the requested language for an unknown or malformed unsubscribe token', async () => {
  for (const token of [randomUUID(), 'truncated']) {
    const response = await server.api.fetch(`/unsubscribe/${token}`, {
      method: 'POST',
      headers: { 'Accept-Language': 'de-AT' },
    });
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('<html lang="de">');
  }
});

test('delivers exactly one e-mail after an SMTP outage and a restart', async () => {
  const [sender, reader] = await createChatPair(server);
  server.inbox.isAvailable = false;
  await sender.sendText('Hello');
  expect(await deliverMails(server, reader)).toEqual([]);
  await server.restart();
  server.inbox.isAvailable = true;
  expect(await deliverMails(server, reader)).toHaveLength(1);
  expect(await deliverMails(server, reader)).toHaveLength(1);
});
