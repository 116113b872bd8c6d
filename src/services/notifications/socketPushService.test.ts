import { endpoints } from '@carnation/contract';
import { afterEach, expect, test } from 'vitest';
import { createSocketPushService } from './socketPushService';
import { getSocket, initializeSocket } from '../realtime/socket';
import { SESSION_MARKER_KEY, SESSION_TOKEN_KEY } from '../storedSession';
import { registerDevice } from '../../../dev/testing/notificationActions';
import { createPostFixtures } from '../../../dev/testing/postFixtures';
import { createSessionServices } from '../../../dev/testing/sessionServices';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const { followSource } = createPostFixtures(server);

afterEach(() => {
  getSocket().disconnect();
});

/** Creates the push service of a signed-in member who has one unread notification. */
async function createPhone() {
  const member = await server.createMember();
  const services = createSessionServices(server.url);
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, member.token);
  await services.storage.setItem(SESSION_MARKER_KEY, 'true');
  await registerDevice(member);
  await followSource(await server.createMember(), member);
  initializeSocket(server.url);
  getSocket().auth = { token: member.token };
  const push = createSocketPushService(services, () => 'token');
  const notificationCounts = [];
  push.onMessage(async ({ notifications }) => {
    notificationCounts.push(notifications.length);
  });
  return { member, services, push, notificationCounts };
}

test('delivers after a socket signal', async () => {
  const { member, push, notificationCounts } = await createPhone();
  await push.register();
  await new Promise<void>(resolve => getSocket().once('connect', resolve).connect());
  await push.refresh();
  await followSource(await server.createMember(), member);
  await expect.poll(() => notificationCounts.at(-1)).toBe(2);
});

test('a background refresh needs no socket, and delivers an empty message once the session is revoked', async () => {
  const { member, push, notificationCounts } = await createPhone();
  await push.refresh();
  await member.api.call(endpoints.signOut);
  await push.refresh();
  expect(notificationCounts).toEqual([1, 0]);
});

test('discards the response of a request that started before unregister', async () => {
  const { member, services, push, notificationCounts } = await createPhone();
  services.secureStorage.getItem = async () => {
    await push.unregister();
    return member.token;
  };
  await push.refresh();
  expect(notificationCounts).toEqual([]);
});
