import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { setUpDirectory } from '../dev/production/installation';
import { runCommand } from '../dev/production/processes';
import { renderAvatar } from '../dev/seed/avatars';
import { createSessionServices } from '../dev/testing/sessionServices';
import { maintainConnection } from '../src/services/realtime/maintainConnection';
import { startChatLoad } from './support/chatLoad';
import { findLogEntries, readMetric, setUpCluster } from './support/cluster';
import { listStoredKeys } from './support/mediaDirectory';

const SOCKET_COUNT = 10_000;
/** One process runs all clients, so on a busy machine the default of 20 s would abort their own attempts. */
const CONNECT_TIMEOUT_MS = 200_000;
const MAX_RESIDENT_BYTES = 1024 ** 3;
const DISK_BYTES = 1024 ** 2;
const FREE_BYTES = 4096;

const mediaDirectory = await setUpDirectory();
const cluster = await setUpCluster();

/** Uses a small tmpfs, or a file size limit on the server's process where mounting is not allowed. */
async function startWithFullDisk() {
  const variables = { MEDIA_DIRECTORY: mediaDirectory };
  const isMounted = await runCommand('mount', [
    '-t',
    'tmpfs',
    '-o',
    `size=${DISK_BYTES}`,
    'tmpfs',
    mediaDirectory,
  ]).then(
    () => true,
    () => false,
  );
  if (isMounted) {
    onTestFinished(() => runCommand('umount', [mediaDirectory]));
    const paddingFilePath = path.join(mediaDirectory, 'padding');
    await writeFile(paddingFilePath, Buffer.alloc(DISK_BYTES - FREE_BYTES));
    return {
      instance: await cluster.startInstance(variables),
      freeDiskSpace: () => rm(paddingFilePath),
    };
  }
  const instance = await cluster.startInstance(variables, ['prlimit', `--fsize=${FREE_BYTES}:`]);
  const [{ pid }] = findLogEntries(instance, 'server is listening');
  return {
    instance,
    freeDiskSpace: () => runCommand('prlimit', [`--pid=${pid}`, '--fsize=unlimited:']),
  };
}

test('a full media disk answers 503, stores nothing and recovers', async () => {
  const { instance, freeDiskSpace } = await startWithFullDisk();
  onTestFinished(() => instance.stop());
  const load = await startChatLoad(cluster, instance);
  const member = await cluster.createMember(instance);
  const expectedKeys = await cluster.listExpectedKeys();
  const file = await renderAvatar('Malik');

  expect((await member.api.sendUpload(file)).status).toBe(503);
  await load.waitForProgress();
  await freeDiskSpace();
  expect(await listStoredKeys(mediaDirectory)).toEqual([]);
  expect(await cluster.listExpectedKeys()).toEqual(expectedKeys);
  expect((await member.api.sendUpload(file)).status).toBe(201);
  await load.verifyDelivery();
});

test('10,000 sockets that connect at once are all accepted, within 1 GB', async () => {
  const instance = await cluster.startInstance();
  const load = await startChatLoad(cluster, instance);
  const members = await Promise.all(
    Array.from({ length: 100 }, () => cluster.createMember(instance, { status: 'new' })),
  );
  const { network } = createSessionServices(instance.url);
  const refusals = [];
  const sockets = Array.from({ length: SOCKET_COUNT }, () =>
    io(instance.url, {
      autoConnect: false,
      forceNew: true,
      transports: ['websocket'],
      timeout: CONNECT_TIMEOUT_MS,
    }),
  );
  const stopCallbacks = sockets.map((socket, index) =>
    maintainConnection(socket, {
      token: members[index % members.length].token,
      network,
      onRefused: refusal => refusals.push(refusal),
    }),
  );
  onTestFinished(() => stopCallbacks.forEach(stop => stop()));

  await expect
    .poll(() => sockets.filter(socket => socket.connected).length, { timeout: CONNECT_TIMEOUT_MS })
    .toBe(SOCKET_COUNT);
  expect(refusals).toEqual([]);
  expect(await readMetric(instance, 'process_resident_memory_bytes')).toBeLessThan(
    MAX_RESIDENT_BYTES,
  );
  await load.waitForProgress();
  await load.verifyDelivery();
});
