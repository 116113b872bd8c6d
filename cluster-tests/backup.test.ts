import { stat } from 'node:fs/promises';
import path from 'node:path';
import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { setUpDirectory } from '../dev/production/installation';
import { runCommand } from '../dev/production/processes';
import { openChat } from '../dev/testing/chatActions';
import { fetchPublicUrl, routeMember, setUpCluster } from './support/cluster';

const original = await setUpCluster();
const restored = await setUpCluster({ SECRET_KEY: original.environment.SECRET_KEY });
const backupDirectory = path.join(await setUpDirectory(), 'backup');

test('a backup of a running server restores into an empty database, and only there', async () => {
  const source = await original.startInstance();
  const [member, partner] = [
    await original.createMember(source),
    await original.createMember(source),
  ];
  const photo = await member.createUpload();
  await (await openChat(member, partner)).sendText('Before', { photoUrl: photo.url });
  const expectedFile = await (await fetchPublicUrl(source, photo.url)).arrayBuffer();

  await runCommand('deploy/backup.sh', [backupDirectory], original.environment);
  expect((await stat(backupDirectory)).mode.toString(8)).toMatch(/700$/);
  await expect(
    runCommand('deploy/restore.sh', [backupDirectory], original.environment),
  ).rejects.toThrow('empty database');
  await source.stop();
  await runCommand('deploy/restore.sh', [backupDirectory], restored.environment);

  const target = await restored.startInstance();
  const token = await restored.signIn(target, partner.email);
  const chat = await openChat(routeMember({ ...partner, token }, target), member);
  await chat.sendText('After');
  const messages = await chat.listMessages();
  expect(messages.map(({ text }) => text)).toEqual(['Before', 'After']);
  const response = await fetchPublicUrl(target, messages[0].photoUrl);
  expect(response.status).toBe(200);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(Buffer.from(expectedFile));
  expect(await routeMember(member, target).api.call(endpoints.getMe)).toMatchObject({
    id: member.id,
  });
});
