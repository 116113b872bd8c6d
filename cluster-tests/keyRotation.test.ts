import { randomBytes } from 'node:crypto';
import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { fetchPublicUrl, setUpCluster } from './support/cluster';

const PIN = '482915';
const cluster = await setUpCluster();

test('sessions, PINs, bans and photo links survive a new SECRET_KEY while the old one is listed', async () => {
  const original = await cluster.startInstance();
  const member = await cluster.createMember(original);
  const banned = await cluster.createMember(original, { status: 'banned' });
  const photo = await member.createUpload();
  await member.api.call(endpoints.setPin, { pin: PIN });
  await banned.api.call(endpoints.deleteAccount);
  await original.stop('SIGTERM');

  const environment = { ...original.environment, SECRET_KEY: randomBytes(32).toString('hex') };
  const rotated = await cluster.startInstance({
    ...environment,
    PREVIOUS_SECRET_KEYS: cluster.environment.SECRET_KEY,
  });
  await member.api.call(endpoints.verifyPin, { pin: PIN });
  await expect(cluster.signIn(rotated, banned.email)).rejects.toThrow('account_banned');
  expect((await fetchPublicUrl(rotated, photo.url)).status).toBe(200);
  await rotated.stop('SIGTERM');

  const withoutOldKey = await cluster.startInstance(environment);
  expect((await fetchPublicUrl(withoutOldKey, photo.url)).status).toBe(404);
  expect((await member.api.send(endpoints.getMe)).status).toBe(200);
});
