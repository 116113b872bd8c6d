import { afterEach, expect, test } from 'vitest';
import { createChatPair } from '../../../dev/testing/chatActions';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { SESSION_IDLE_TIMEOUT_MS } from '../access/authenticate';
import { updateMember } from '../modules/account/repository';
import { MAX_BUFFERED_PACKET_COUNT } from './connectionLimits';
import { emitToAccount } from './emit';
import { checkSocketSessions } from './sessionCheck';

const server = await setUpTestServer({ environment: { MAX_SOCKETS: '3' } });
const { io } = server.context;

afterEach(async () => {
  io.disconnectSockets(true);
  await expect.poll(() => io.engine.clientsCount).toBe(0);
});

test('the session check closes the sockets of expired sessions and banned members, and no others', async () => {
  const expiredClient = await (await server.createMember()).connect();
  server.clock.advance(SESSION_IDLE_TIMEOUT_MS);
  const [banned, active] = [await server.createMember(), await server.createMember()];
  await Promise.all([banned.connect(), active.connect()]);
  await updateMember(server.context, banned.id, { status: 'banned' });

  await checkSocketSessions(server.context);
  expect((await io.fetchSockets()).map(({ data }) => data.accountId)).toEqual([active.id]);
  await expiredClient.waitForEvent('session.ended');
});

test('refuses an upgrade past MAX_SOCKETS with status 503', async () => {
  const member = await server.createMember();
  await Promise.all([1, 2, 3].map(() => member.connect()));
  const error = await member.connect().catch(rejection => rejection);
  expect(error.description.message).toContain('503');
});

test('closes a socket whose send buffer is full', async () => {
  const member = await server.createMember();
  const { socket } = await member.connect();
  for (let index = 0; index <= MAX_BUFFERED_PACKET_COUNT; index += 1) {
    emitToAccount(server.context, member.id, 'account.changed');
  }
  await expect.poll(() => socket.connected).toBe(false);
});

test('a connected socket keeps no token in its handshake', async () => {
  const member = await server.createMember();
  await member.connect();
  const [{ handshake }] = await io.fetchSockets();
  expect(JSON.stringify(handshake)).not.toContain(member.token);
});

test('resends of a stored message announce a change to the recipient once', async () => {
  const [sender, recipient] = await createChatPair(server);
  const { clientId } = await sender.sendText('First');
  await sender.sendText('First', { clientId });
  await sender.sendText('First', { clientId });
  await sender.sendText('Second');

  await expect.poll(() => recipient.client.getPayloads('message.new')).toHaveLength(2);
  expect(recipient.client.getPayloads('conversation.changed')).toHaveLength(1);
});
