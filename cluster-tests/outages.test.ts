import { endpoints } from '@carnation/contract';
import { afterEach, expect, test } from 'vitest';
import { renderAvatar } from '../dev/seed/avatars';
import { startChatLoad } from './support/chatLoad';
import {
  fetchPublicUrl,
  findLogEntries,
  readMetric,
  routeMember,
  setUpCluster,
} from './support/cluster';
import { setUpBucket, setUpRedis } from './support/services';
import { setUpTcpProxy } from './support/tcpProxy';

const bucket = await setUpBucket();
const redisUrl = await setUpRedis();
const cluster = await setUpCluster({
  ...bucket.environment,
  REDIS_URL: redisUrl,
  SESSION_CHECK_INTERVAL_SECONDS: '1',
});
const proxies = {
  DATABASE_URL: await setUpTcpProxy(cluster.environment.DATABASE_URL),
  REDIS_URL: await setUpTcpProxy(redisUrl),
  SMTP_URL: await setUpTcpProxy(cluster.environment.SMTP_URL),
  S3_URL: await setUpTcpProxy(bucket.environment.S3_URL),
};
const [proxied, direct] = await Promise.all([
  cluster.startInstance({
    ...Object.fromEntries(Object.entries(proxies).map(([name, { url }]) => [name, url])),
    DATABASE_QUERY_TIMEOUT_SECONDS: '10',
  }),
  cluster.startInstance(),
]);

afterEach(() => {
  Object.values(proxies).forEach(proxy => proxy.endOutage());
  for (const instance of [proxied, direct]) {
    expect(findLogEntries(instance, 'uncaught exception')).toEqual([]);
    expect(findLogEntries(instance, 'request').filter(({ status }) => status === 500)).toEqual([]);
  }
});

test('a PostgreSQL outage answers 503, and chat recovers', async () => {
  const load = await startChatLoad(cluster, proxied, direct);
  const member = await cluster.createMember(proxied);
  // More outages than the pool has connections, so that a leak of one per outage would exhaust it.
  for (let outageCount = 0; outageCount < 5; outageCount += 1) {
    proxies.DATABASE_URL.startOutage();
    expect((await member.api.send(endpoints.getMe)).status).toBe(503);
    expect((await member.api.fetch('/health')).status).toBe(503);
    await expect(member.connect()).rejects.toThrow('service_unavailable');
    expect(await readMetric(proxied, 'carnation_sockets')).toBeGreaterThan(0);
    proxies.DATABASE_URL.endOutage();
    await load.waitForProgress();
  }
  await load.verifyDelivery();
});

test('chat recovers from PostgreSQL and Redis connections that stall without closing', async () => {
  const load = await startChatLoad(cluster, proxied, direct);
  proxies.DATABASE_URL.stallConnections();
  proxies.REDIS_URL.stallConnections();
  const restoredCount = findLogEntries(proxied, 'redis connection restored').length;
  await expect
    .poll(() => findLogEntries(proxied, 'redis connection restored').length)
    .toBeGreaterThanOrEqual(restoredCount + 2);
  await load.waitForProgress();
  await load.verifyDelivery();
});

test('during a Redis outage, limits hold and revoked sockets close; afterwards clients catch up', async () => {
  const load = await startChatLoad(cluster, proxied, direct);
  const moderator = await cluster.createMember(direct, { role: 'moderator' });
  const [banned, signedOut] = [
    await cluster.createMember(proxied),
    await cluster.createMember(direct),
  ];
  proxies.REDIS_URL.startOutage();
  await expect.poll(() => readMetric(proxied, 'carnation_redis_up')).toBe(0);
  await load.waitForProgress();

  const responses = await Promise.all(
    Array.from({ length: 6 }, () =>
      proxied.api.send(endpoints.requestCode, { email: 'limited@carnation.test' }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);

  const revokedClients = [await banned.connect(), await signedOut.connect()];
  await moderator.api.call(endpoints.banMember, { memberId: banned.id, reason: 'Spam' });
  await routeMember(signedOut, proxied).api.call(endpoints.signOut);
  await expect
    .poll(() => revokedClients.map(({ socket }) => socket.connected))
    .toEqual([false, false]);

  // No later message reveals the gap, so both instances must make their clients reconnect.
  await load.drainOutboxes();
  const idleClients = [await moderator.connect(), await routeMember(moderator, proxied).connect()];
  proxies.REDIS_URL.endOutage();
  await expect
    .poll(() => idleClients.map(({ socket }) => socket.connected))
    .toEqual([false, false]);
  await load.verifyDelivery();
});

test('an SMTP outage answers 503 without using up codes, and delays no message', async () => {
  const load = await startChatLoad(cluster, proxied, direct);
  const email = 'newcomer@carnation.test';
  proxies.SMTP_URL.startOutage();
  for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
    expect((await proxied.api.send(endpoints.requestCode, { email })).status).toBe(503);
  }
  await load.waitForProgress();
  proxies.SMTP_URL.endOutage();
  await cluster.signIn(proxied, email);
  await load.verifyDelivery();
});

test('a storage outage answers 503 and leaves no upload half stored', async () => {
  const load = await startChatLoad(cluster, proxied, direct);
  const member = await cluster.createMember(proxied);
  const file = await renderAvatar('Malik');
  const uploads = Array.from({ length: 12 }, () => member.api.sendUpload(file));
  const { body: photo } = await Promise.race(uploads);
  proxies.S3_URL.startOutage();
  const statuses = (await Promise.all([...uploads, member.api.sendUpload(file)])).map(
    ({ status }) => status,
  );
  expect(new Set(statuses)).toEqual(new Set([201, 503]));
  expect((await fetchPublicUrl(proxied, photo.url)).status).toBe(503);
  await load.waitForProgress();

  proxies.S3_URL.endOutage();
  await cluster.expediteFileCleanup();
  expect((await member.api.sendUpload(file)).status).toBe(201);
  await expect
    .poll(async () => (await bucket.listKeys()).sort())
    .toEqual(await cluster.listExpectedKeys());
  await load.verifyDelivery();
});

test('the job runner recovers from a PostgreSQL outage during a job', async () => {
  await direct.stop('SIGTERM');
  const { pool } = cluster.context;
  const addJob = async () =>
    (await pool.query(`select id from graphile_worker.add_job('delete_expired_credentials')`))
      .rows[0].id;
  const findJob = async id =>
    (await pool.query('select attempts from graphile_worker.jobs where id = $1', [id])).rows[0];

  const lockHolder = await pool.connect();
  try {
    await lockHolder.query('begin; lock table sign_in_codes');
    const blockedJobId = await addJob();
    await expect.poll(() => findJob(blockedJobId)).toEqual({ attempts: 1 });
    const stopCount = findLogEntries(proxied, 'job runner stopped').length;
    proxies.DATABASE_URL.startOutage();
    await expect
      .poll(() => findLogEntries(proxied, 'job runner stopped').length)
      .toBeGreaterThan(stopCount);
  } finally {
    lockHolder.release(true);
  }

  proxies.DATABASE_URL.endOutage();
  const jobId = await addJob();
  await expect.poll(() => findJob(jobId)).toBeUndefined();
  expect(await proxied.stop('SIGTERM')).toBe(0);
});
