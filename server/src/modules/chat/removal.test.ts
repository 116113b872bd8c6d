import { DAY_MS, endpoints, HOUR_MS, MESSAGE_LIFETIME_HOURS } from '@carnation/contract';
import { createChatPair } from '../../../../dev/testing/chatActions';
import type { ChatSide } from '../../../../dev/testing/chatActions';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { messages } from '../../db/schema';
import { toPhoto } from '../../storage/photoUrls';

const server = await setUpTestServer();

async function sendPhoto(sender: ChatSide) {
  const photo = await sender.createUpload();
  const ack = await sender.sendText('caption', { photoUrl: photo.url });
  return {
    ...ack,
    isFileStored: async () =>
      (await fetch(toPhoto(server.context, photo).url, { method: 'HEAD' })).ok,
  };
}

const getChanges = ({ api, conversationId }: ChatSide, afterSequence: number) =>
  api.call(endpoints.getConversationChanges, { id: conversationId, afterSequence });

const countRows = ({ conversationId }: ChatSide) =>
  server.context.db.$count(messages, eq(messages.conversationId, conversationId));

const deleteAccount = ({ api }: ChatSide) => api.call(endpoints.deleteAccount);

test('unsends a message for both members, once, and deletes its photo', async () => {
  const [sam, malik] = await createChatPair(server);
  const { id, isFileStored } = await sendPhoto(sam);
  await sam.sendText('kept');
  await sam.api.call(endpoints.unsendMessage, { id });
  await sam.api.call(endpoints.unsendMessage, { id });
  expect(await malik.client.waitForEvent('conversation.changed')).toEqual({
    conversationId: sam.conversationId,
  });
  expect(await getChanges(malik, 2)).toMatchObject({
    items: [{ id, state: 'unsent', text: '', photo: null }],
    throughSequence: 3,
    conversation: { unreadCount: 1 },
  });
  expect(await isFileStored()).toBe(false);
});

test('clears a conversation for one member, and deletes the content once both have cleared it', async () => {
  const [sam, malik] = await createChatPair(server);
  const { isFileStored } = await sendPhoto(malik);
  await sam.api.call(endpoints.clearConversation, { id: sam.conversationId });
  expect(await sam.api.listAll(endpoints.listConversations)).toEqual([]);
  expect(await getChanges(sam, 0)).toMatchObject({
    items: [],
    conversation: { clearedSequence: 1, unreadCount: 0 },
  });
  expect(await malik.listMessages()).toHaveLength(1);
  expect(await isFileStored()).toBe(true);
  await malik.sendText('later');
  await malik.api.call(endpoints.clearConversation, { id: sam.conversationId });
  expect(await sam.listMessages()).toMatchObject([{ text: 'later' }]);
  expect(await isFileStored()).toBe(false);
});

test.each(MESSAGE_LIFETIME_HOURS)(
  'expires later messages of both members after %i hours',
  async lifetimeHours => {
    const [sam, malik] = await createChatPair(server);
    await sam.sendText('kept');
    await malik.api.call(endpoints.setMessageLifetime, { id: sam.conversationId, lifetimeHours });
    const { id, isFileStored } = await sendPhoto(sam);
    server.clock.advance((lifetimeHours - 1) * HOUR_MS);
    await server.runDueJobs();
    expect(await malik.listMessages()).toHaveLength(2);
    server.clock.advance(HOUR_MS);
    expect(await malik.listMessages()).toMatchObject([{ text: 'kept' }]);
    await server.runDueJobs();
    expect(await getChanges(malik, 2)).toMatchObject({
      items: [{ id, state: 'expired', text: '' }],
      conversation: { unreadCount: 1, lastMessage: { text: 'kept' } },
    });
    expect(await isFileStored()).toBe(false);
    server.clock.advance(30 * DAY_MS);
    await server.runDueJobs();
    expect(await countRows(sam)).toBe(1);
  },
);

test("erases a deleted member's messages, keeps the other side's, and keeps none after both left", async () => {
  const [sam, malik] = await createChatPair(server);
  const { isFileStored } = await sendPhoto(sam);
  await malik.sendText('mine');
  await deleteAccount(sam);
  expect(await malik.listMessages()).toMatchObject([
    { state: 'erased', text: '', photo: null, senderId: null },
    { text: 'mine' },
  ]);
  expect(await getChanges(malik, 2)).toMatchObject({
    items: [{ state: 'erased' }],
    conversation: { state: 'deleted', partner: null, partnerId: null, unreadCount: 0 },
  });
  expect(await isFileStored()).toBe(false);
  expect((await malik.trySendText('text')).code).toBe('conversation_unavailable');
  await deleteAccount(malik);
  expect(await countRows(sam)).toBe(0);
});
