import { expect, test } from 'vitest';
import { renderAvatar } from '../dev/seed/avatars';
import { startChatLoad } from './support/chatLoad';
import { setUpCluster } from './support/cluster';
import { listStoredKeys } from './support/mediaDirectory';
import { setUpRedis } from './support/services';

const redisUrl = await setUpRedis();
const cluster = await setUpCluster();

test('20 SIGKILLs under chat load lose, duplicate and reorder no message', async () => {
  const instances = await Promise.all(
    [1, 2].map(() => cluster.startInstance({ REDIS_URL: redisUrl })),
  );
  const load = await startChatLoad(cluster, ...instances);
  for (let killCount = 0; killCount < 20; killCount += 1) {
    const index = killCount % instances.length;
    expect(await instances[index].stop('SIGKILL')).toBeNull();
    instances[index] = await cluster.startInstance(instances[index].environment);
    await load.waitForProgress();
  }
  await load.verifyDelivery();
  await Promise.all(instances.map(instance => instance.stop('SIGTERM')));
});

test('a job deletes the files of an upload whose server was killed before the commit', async () => {
  const instance = await cluster.startInstance();
  const member = await cluster.createMember(instance);
  const listKeys = () => listStoredKeys(cluster.environment.MEDIA_DIRECTORY);
  const expectedKeys = await cluster.listExpectedKeys();

  const lockHolder = await cluster.context.pool.connect();
  try {
    await lockHolder.query('begin; lock table uploads in share mode');
    const upload = member.api.sendUpload(await renderAvatar('Malik')).catch(error => error);
    await expect.poll(listKeys).toHaveLength(expectedKeys.length + 3);
    await instance.stop('SIGKILL');
    expect(await upload).toBeInstanceOf(Error);
  } finally {
    lockHolder.release(true);
  }

  await cluster.startInstance();
  await cluster.expediteFileCleanup();
  await expect.poll(listKeys).toEqual(expectedKeys);
  expect(await cluster.listExpectedKeys()).toEqual(expectedKeys);
});
