import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { runAdminCommand } from './commands';

const server = await setUpTestServer();

test('admin commands apply to the next request of an open session', async () => {
  const { email, api } = await server.createMember({ status: 'pending' });
  await runAdminCommand(server.context, ['grant-moderator', email.toUpperCase()]);
  await runAdminCommand(server.context, ['grant-premium', email, '7']);
  expect(await api.call(endpoints.getMe)).toMatchObject({
    role: 'moderator',
    status: 'approved',
    isPremium: true,
    photos: [{ review: 'approved' }],
  });

  await runAdminCommand(server.context, ['revoke-moderator', email]);
  expect((await api.call(endpoints.getMe)).role).toBe('member');
  await expect(runAdminCommand(server.context, ['grant-premium', email, 'many'])).rejects.toThrow(
    'DAYS',
  );
  await expect(
    runAdminCommand(server.context, ['grant-moderator', 'unknown@example.com']),
  ).rejects.toThrow('no account');
});

test.each(['banned', 'rejected'])('grant-moderator leaves a %s account unchanged', async status => {
  const { email, api } = await server.createMember({ status });

  await expect(runAdminCommand(server.context, ['grant-moderator', email])).rejects.toThrow(
    `status "${status}"`,
  );

  expect(await api.call(endpoints.getMe)).toMatchObject({ role: 'member', status });
});
