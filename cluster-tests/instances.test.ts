import { readdir } from 'node:fs/promises';
import { endpoints, MINUTE_MS } from '@carnation/contract';
import { expect, test } from 'vitest';
import { runCommand } from '../dev/production/processes';
import { renderAvatar } from '../dev/seed/avatars';
import { CITY_IDS } from '../dev/seed/cityIds';
import { openChat } from '../dev/testing/chatActions';
import { waitForJobs } from '../dev/testing/jobControl';
import {
  fetchMetrics,
  fetchPublicUrl,
  findLogEntries,
  readMetric,
  routeMember,
  setUpCluster,
} from './support/cluster';
import { setUpBucket, setUpRedis } from './support/services';

const bucket = await setUpBucket();
const cluster = await setUpCluster({ ...bucket.environment, REDIS_URL: await setUpRedis() });
const instances = await Promise.all([1, 2, 3].map(() => cluster.startInstance()));
const [first, second, third] = instances;

test('concurrent starts apply each migration once', async () => {
  const fileNames = (await readdir('server/migrations')).filter(name => name.endsWith('.sql'));
  const { rowCount } = await cluster.context.pool.query('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(fileNames.length);
});

test('a wrong S3 key stops the start with a message that names S3_URL', async () => {
  await expect(cluster.startInstance({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
    /S3_URL.+403/,
  );
});

test('messages and the online state reach another instance', async () => {
  const [member, partner] = [await cluster.createMember(first), await cluster.createMember(second)];
  const [sender, recipient] = [await openChat(member, partner), await openChat(partner, member)];
  const getIsOnline = async () =>
    (await member.api.call(endpoints.getMember, { id: partner.id })).isOnline;

  await sender.sendText('Hello');
  expect(await recipient.client.waitForEvent('message.new')).toMatchObject({ text: 'Hello' });
  await expect.poll(getIsOnline).toBe(true);
  recipient.client.socket.close();
  await expect.poll(getIsOnline).toBe(false);
});

test('a map pin reaches a watcher on another instance', async () => {
  const position = { lat: 41.88, lng: -87.63 };
  const member = await cluster.createMember(first);
  const watcher = await (await cluster.createMember(second)).connect();
  watcher.socket.emit('map.watch', { cityId: CITY_IDS.chicago });
  // The refusal of a later event shows that the first one was handled.
  watcher.socket.emit('map.watch', 'invalid');
  await watcher.waitForEvent('error');

  await member.api.call(endpoints.setPresence, {
    activity: 'coffee',
    durationHours: 1,
    ...position,
  });
  expect(await watcher.waitForEvent('presence.changed')).toMatchObject({ userId: member.id });
});

test('a ban and a sign-out close sockets on another instance without a session check', async () => {
  const instance = await cluster.startInstance({ SESSION_CHECK_INTERVAL_SECONDS: '3600' });
  instances.push(instance);
  const moderator = await cluster.createMember(first, { role: 'moderator' });
  const [banned, signedOut] = [
    await cluster.createMember(instance),
    await cluster.createMember(instance),
  ];
  const clients = [await banned.connect(), await signedOut.connect()];

  await moderator.api.call(endpoints.banMember, { memberId: banned.id, reason: 'Spam' });
  await routeMember(signedOut, third).api.call(endpoints.signOut);
  await expect.poll(() => clients.map(({ socket }) => socket.connected)).toEqual([false, false]);
  expect(clients[1].getPayloads('session.ended')).toHaveLength(1);
  expect(await instance.stop('SIGTERM')).toBe(0);
});

test('instances share one rate limit', async () => {
  const responses = await Promise.all(
    [...instances.slice(0, 3), first, second, third].map(({ api }) =>
      api.send(endpoints.requestCode, { email: 'sam@carnation.test' }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
});

test('another instance serves an upload, and the bucket refuses unsigned requests', async () => {
  const member = await cluster.createMember(first);
  const { body: photo } = await member.api.sendUpload(await renderAvatar('Malik'));
  const response = await fetchPublicUrl(second, photo.url);
  const key = `${photo.id}-full.jpg`;

  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    await cluster.context.storage.read(key),
  );
  expect((await fetch(`${bucket.environment.S3_URL}/${key}`)).status).toBe(403);
  await cluster.context.storage.remove(key);
  expect((await fetchPublicUrl(second, photo.url)).status).toBe(404);
});

test('metrics are served only on their own port and hold no ids', async () => {
  const [member, partner] = [await cluster.createMember(third), await cluster.createMember(third)];
  await (await openChat(member, partner)).sendText('Hello');
  await member.api.call(endpoints.getMember, { id: partner.id });

  const metrics = await fetchMetrics(third);
  expect(metrics).toContain('_count{method="GET",route="/members/:id",status="200"} 1');
  expect(metrics).not.toContain(partner.id);
  for (const name of ['sockets', 'messages_total', 'redis_up']) {
    expect(await readMetric(third, `carnation_${name}`)).toBe(1);
  }
  expect(await readMetric(third, 'carnation_failed_jobs')).toBe(0);
  expect(await readMetric(third, 'carnation_job_delay_seconds')).toBeGreaterThanOrEqual(0);
  expect((await third.api.fetch('/metrics')).status).toBe(404);
});

test('an admin command reaches an open socket', async () => {
  const member = await cluster.createMember(second);
  const client = await member.connect();
  await runCommand(
    'npm',
    ['run', 'admin', '--', 'grant-premium', member.email, '7'],
    second.environment,
  );
  await client.waitForEvent('account.changed');
  expect(await member.api.call(endpoints.getMe)).toMatchObject({ isPremium: true });
});

test('each scheduled job runs on one instance', async () => {
  const listRuns = () =>
    instances
      .flatMap(instance => findLogEntries(instance, 'job finished'))
      .filter(({ scheduledAt }) => scheduledAt)
      .map(({ job, scheduledAt }) => `${job} ${scheduledAt}`);
  await expect.poll(() => listRuns().length, { timeout: 2 * MINUTE_MS }).toBeGreaterThan(0);
  await waitForJobs(cluster.context);
  const runs = listRuns();
  expect(runs).toEqual([...new Set(runs)]);
});
