import { endpoints } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createChatPair } from '../../../dev/testing/chatActions';
import { createMemberContent } from '../../../dev/testing/memberContent';
import { sendReport } from '../../../dev/testing/moderationFixtures';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { createLogger } from './logger';

const lines = [];
const server = await setUpTestServer({
  dependencies: { logger: createLogger('debug', { write: line => lines.push(JSON.parse(line)) }) },
});

test('the logs from sign-in to deletion, with database and mail failures, hold no private value', async () => {
  const [member, partner] = await createChatPair(server, { displayName: 'Secretname' });
  const { id, email, api } = member;
  await server.api.call(endpoints.requestCode, { email });
  const code = await server.inbox.waitForCode(email);
  const { token } = await server.api.call(endpoints.verifyCode, { email, code });
  await api.call(endpoints.setLocation, { lat: 41.912345, lng: -87.654321 });
  await api.call(endpoints.searchMembers, { query: 'secretsearch' });
  await createMemberContent(server, member, 'Secret post');
  await fetch((await member.createUpload()).url);
  await sendReport(member, 'message', await partner.sendText('Secret message'), {
    note: 'Secret note',
  });

  server.inbox.isAvailable = false;
  await server.api.send(endpoints.requestCode, { email });
  for (const table of ['posts', 'messages']) {
    await server.context.db.execute(
      sql.raw(`alter table ${table} add check (text <> 'Secret failure')`),
    );
  }
  await api.send(endpoints.createPost, { scope: 'profile', text: 'Secret failure' });
  await member.trySendText('Secret failure');
  await (await api.fetch('/me/export')).arrayBuffer();
  await api.fetch('/me', { method: 'DELETE' });

  expect(lines.filter(line => line.error).length).toBeGreaterThanOrEqual(3);
  expect(lines).toContainEqual(expect.objectContaining({ route: '/members', status: 200 }));
  const log = JSON.stringify(lines, (key, value) =>
    ['time', 'pid', 'hostname'].includes(key) ? undefined : value,
  ).toLowerCase();
  const privateValues = [
    id,
    email,
    code,
    token,
    member.token,
    'secret',
    '41.9',
    '87.6',
    'signature=',
    '127.0.0.1',
  ];
  expect(privateValues.filter(value => log.includes(value.toLowerCase()))).toEqual([]);
});
