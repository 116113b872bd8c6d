import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { maintainConnection } from './maintainConnection';
import { getSocket, initializeSocket } from './socket';

/** Connects to a server that refuses its first handshakes with the messages in `refusals`. */
async function startConnection(refusals: string[] = [], basePath = '') {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const server = new Server(httpServer, { path: `${basePath}/socket.io` }).use((_socket, next) =>
    next(refusals.length > 0 ? new Error(refusals.shift()) : undefined),
  );
  initializeSocket(`http://127.0.0.1:${(httpServer.address() as AddressInfo).port}${basePath}`);
  const subscribe = vi.fn().mockReturnValue(vi.fn());
  const onRefused = vi.fn();
  const stopConnection = maintainConnection(getSocket(), {
    token: 'secret',
    network: { subscribe },
    onRefused,
  });
  onTestFinished(async () => {
    stopConnection();
    await server.close();
  });
  const setOnline = subscribe.mock.calls[0]![0];
  setOnline(true);
  return { server, setOnline, onRefused, stopConnection };
}

const waitForConnection = () => new Promise<void>(resolve => getSocket().once('connect', resolve));

test('sends the token as a Bearer header and never in the URL', async () => {
  const { server } = await startConnection();
  await waitForConnection();
  const [socket] = await server.fetchSockets();
  expect(socket?.handshake.headers.authorization).toBe('Bearer secret');
  expect(socket?.handshake.url).not.toContain('secret');
});

test('connects to the main namespace when apiUrl has a path', async () => {
  const { server } = await startConnection([], '/api');
  await waitForConnection();
  expect(await server.fetchSockets()).toHaveLength(1);
});

test('reconnects after a transient refusal, a server-side disconnect and going offline', async () => {
  const { server, setOnline } = await startConnection(['internal_error']);
  await waitForConnection();
  server.disconnectSockets(true);
  await waitForConnection();
  setOnline(false);
  expect(getSocket().connected).toBe(false);
  setOnline(true);
  await waitForConnection();
  expect(getSocket().connected).toBe(true);
});

test('reports a ban, and drops buffered events when stopped', async () => {
  const { onRefused, stopConnection } = await startConnection(['account_banned']);
  getSocket().send('private');
  await new Promise(resolve => getSocket().once('connect_error', resolve));
  expect(onRefused).toHaveBeenCalledWith('account_banned');
  expect(getSocket().active).toBe(false);
  stopConnection();
  expect(getSocket().sendBuffer).toEqual([]);
});
