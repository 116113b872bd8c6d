import { randomUUID } from 'node:crypto';
import { DAY_MS, endpoints } from '@carnation/contract';
import { expect, test, vi } from 'vitest';
import { createChatPair } from '../../../../dev/testing/chatActions';
import { sendReport } from '../../../../dev/testing/moderationFixtures';
import { createPostFixtures } from '../../../../dev/testing/postFixtures';
import { readExport } from '../../../../dev/testing/readExport';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { authenticate, hashToken } from '../../access/authenticate';
import { messages } from '../../db/schema';
import { getPhotoKey } from '../../storage/photoUrls';
import { exportAccount } from './export';
import { EXPORT_BATCH_SIZE } from './exportRepository';

const server = await setUpTestServer({ environment: { RATE_LIMIT_EXPORTS: '2' } });
const { createMembers, createPost, createGroup, followSource } = createPostFixtures(server);

const downloadExport = async member => readExport(await member.api.call(endpoints.exportAccount));

test.each(['new', 'pending', 'rejected', 'approved', 'banned'])(
  'exports an account with status %s',
  async status => {
    const member = await server.createMember({ status });
    const { headers, body } = await member.api.send(endpoints.exportAccount);
    expect(headers.get('content-type')).toBe('application/zip');
    const { records } = readExport(body);
    expect(records.account).toMatchObject([{ email: member.email }]);
    expect(records.profile).toMatchObject(status === 'new' ? [] : [{ status }]);
  },
);

test('contains own content and photos, and no secret or data of other members', async () => {
  const [member, partner] = await createChatPair(server);
  const [blocker, reporter] = await createMembers(2);
  const [postPhoto, sentPhoto, receivedPhoto] = await Promise.all(
    [member, member, partner].map(owner => owner.createUpload()),
  );
  const text = 'مرحبا "Zoë" \\ 🏳️‍🌈\n</script>';
  await createPost(member, { text, photoUrl: postPhoto.url });
  const group = await createGroup([partner, member]);
  await member.sendText('Sent text', { photoUrl: sentPhoto.url });
  await partner.sendText('Received text', { photoUrl: receivedPhoto.url });
  await partner.markRead();
  await followSource(member, partner);
  await member.api.call(endpoints.getMember, { id: blocker.id });
  await blocker.api.call(endpoints.blockMember, { memberId: member.id });
  await sendReport(reporter, 'user', member, { note: 'Reporter note' });

  const { files, records } = await downloadExport(member);

  expect(records).toMatchObject({
    posts: [{ text, photoId: postPhoto.id }],
    messages: [{ text: 'Sent text' }],
    follows: [{ targetId: group.scopeId }, { targetId: partner.id }],
    'joined-groups': [{ name: 'Lavender' }],
  });
  const expectedPhotoIds = [records['profile-photos'][0].id, postPhoto.id, sentPhoto.id];
  expect(Object.keys(files).filter(name => name.startsWith('photos/'))).toEqual(
    expectedPhotoIds.map(id => `photos/${id}.jpg`),
  );
  const storedFile = await server.context.storage.read(getPhotoKey(postPhoto.id, 'full'));
  expect(storedFile.equals(files[`photos/${postPhoto.id}.jpg`])).toBe(true);
  for (const value of [
    member.token,
    hashToken(member.token),
    partner.email,
    blocker.id,
    reporter.id,
    'Received text',
    'Reporter note',
    'readAt',
  ]) {
    expect(JSON.stringify(records)).not.toContain(value);
  }
});

test('omits cleared, unsent and expired messages', async () => {
  const [member] = await createChatPair(server);
  const id = member.conversationId;
  await member.sendText('Cleared');
  await member.api.call(endpoints.clearConversation, { id });
  await member.api.call(endpoints.unsendMessage, await member.sendText('Unsent'));
  await member.sendText('Retained');
  await member.api.call(endpoints.setMessageLifetime, { id, lifetimeHours: 24 });
  await member.sendText('Expired');
  server.clock.advance(DAY_MS);
  expect((await downloadExport(member)).records.messages).toMatchObject([{ text: 'Retained' }]);
});

test.each([EXPORT_BATCH_SIZE, 2 * EXPORT_BATCH_SIZE + 1])(
  'exports %i messages once each and in order',
  async length => {
    const [member] = await createChatPair(server);
    const rows = Array.from({ length }, (_, index) => ({
      conversationId: member.conversationId,
      senderId: member.id,
      sequence: index + 1,
      senderSequence: index + 1,
      clientId: randomUUID(),
      text: String(index),
      sentAt: server.clock.now(),
    }));
    await server.context.db.insert(messages).values(rows);
    const { records } = await downloadExport(member);
    expect(records.messages.map(row => row.text)).toEqual(rows.map(row => row.text));
  },
);

test('reads no further photo while the client does not read', async () => {
  const member = await server.createMember();
  for (let index = 0; index < 12; index += 1) {
    await createPost(member, { photoUrl: (await member.createUpload()).url });
  }
  const context = await authenticate(server.context, member.token);
  const read = vi.fn(async () => Buffer.alloc(1_000_000));
  const { content } = exportAccount({ ...context, storage: { read } });
  await vi.waitUntil(() => content.writableNeedDrain, { timeout: 10_000 });
  await member.api.call(endpoints.getMe);
  expect(read.mock.calls.length).toBeLessThanOrEqual(4);
  content.destroy();
});

test('aborts the download when the storage fails, and skips a missing file', async () => {
  const member = await server.createMember();
  const read = vi.spyOn(server.context.storage, 'read');
  read.mockRejectedValueOnce(new Error('storage is unavailable'));
  await expect(member.api.send(endpoints.exportAccount)).rejects.toThrow();
  read.mockResolvedValueOnce(null);
  expect((await downloadExport(member)).records['profile-photos']).toHaveLength(1);
  read.mockRestore();
});

test('checkExportLimit counts no export, and gives the limit and the retry time once it is reached', async () => {
  const member = await server.createMember();
  for (let exportCount = 0; exportCount < 2; exportCount += 1) {
    await member.api.call(endpoints.checkExportLimit);
    await downloadExport(member);
  }

  expect(await member.api.send(endpoints.checkExportLimit)).toMatchObject({
    status: 429,
    body: { details: { name: 'exports', limit: 2, retryAfterSeconds: expect.any(Number) } },
  });
});
