import { once } from 'node:events';
import { request } from 'node:http';
import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import buildServer from '../../dev/production/buildServer';
import { setUpInstallation } from '../../dev/production/installation';
import { runCommand } from '../../dev/production/processes';
import { createApiClient } from '../../dev/testing/apiClient';
import { connectSocket } from '../../dev/testing/socketClient';

await buildServer();
const { environment, startInstance, signIn } = await setUpInstallation();

test('the built server names a missing variable', async () => {
  await expect(startInstance({ SECRET_KEY: undefined })).rejects.toThrow('SECRET_KEY is not set');
});

test('the built server signs in, applies an admin command and finishes requests on SIGTERM', async () => {
  const instance = await startInstance();
  const email = 'operator@carnation.test';
  const token = await signIn(instance, email);
  await runCommand('npm', ['run', 'admin', '--', 'grant-moderator', email], environment);
  expect(await createApiClient(instance.url, token).call(endpoints.getMe)).toMatchObject({
    role: 'moderator',
  });

  const { socket } = await connectSocket(instance.url, token);
  const openRequest = request(instance.url + endpoints.requestCode.path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(openRequest, 'continue');
  const exitCode = instance.stop('SIGTERM');
  await expect.poll(() => socket.connected).toBe(false);
  const [response] = await once(openRequest.end(JSON.stringify({ email })), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
  expect(instance.getOutput()).not.toContain(email);
  expect(instance.getOutput()).not.toContain(token);
});
