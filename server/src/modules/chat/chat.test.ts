import { randomUUID } from 'node:crypto';
import { DAY_MS, endpoints } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createChatPair, openChat } from '../../../../dev/testing/chatActions';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { findReportableMessage } from '../../access/chatVisibility';
import { authenticate } from '../../access/authenticate';
import { members } from '../../db/schema';
import { withTransaction } from '../../db/transaction';
import { lockConversations } from './conversationRepository';
import { commitBatch } from './send/commitBatch';

const server = await setUpTestServer();

const updateMember = (id: string, changes: Partial<typeof members.$inferInsert>) =>
  server.context.db.update(members).set(changes).where(eq(members.id, id));

describe('conversations', () => {
  test('shows a conversation to the other member from its first message', async () => {
    const [sam, malik] = await Promise.all([server.createMember(), server.createMember()]);
    const { conversationId: id, sendText } = await openChat(sam, malik);
    expect(await malik.api.listAll(endpoints.listConversations)).toEqual([]);
    expect((await malik.api.send(endpoints.getConversation, { id })).status).toBe(404);
    const { sentAt } = await sendText('Hello');
    expect(await malik.api.listAll(endpoints.listConversations)).toMatchObject([
      {
        id,
        state: 'active',
        memberIds: [sam.id, malik.id].sort(),
        partner: { displayName: sam.displayName },
        lastMessage: { text: 'Hello' },
        lastMessageAt: sentAt,
        unreadCount: 1,
      },
    ]);
  });

  test('pages the list by recency and the history by sequence, and totals unread messages', async () => {
    const [sam, malik] = await createChatPair(server);
    const jonas = await openChat(await server.createMember(), sam);
    const texts = Array.from({ length: 45 }, (_, index) => `text ${index}`);
    await Promise.all(texts.map(text => malik.sendText(text)));
    await jonas.sendText('Hello');
    const conversations = await sam.api.listAll(endpoints.listConversations, { limit: 1 });
    expect(conversations.map(({ unreadCount }) => unreadCount)).toEqual([1, 45]);
    expect((await sam.listMessages()).map(({ text }) => text)).toEqual(texts);
    expect(await sam.api.call(endpoints.getUnreadMessageCount)).toEqual({ unreadCount: 46 });
    await sam.markRead();
    expect(await sam.api.call(endpoints.getUnreadMessageCount)).toEqual({ unreadCount: 1 });
  });

  test('answers 404 to a member outside the conversation', async () => {
    const [sam, malik] = await createChatPair(server);
    const { api } = await server.createMember({ role: 'moderator' });
    const message = await sam.sendText('private');
    const input = { id: sam.conversationId, lifetimeHours: null };
    const names = [
      'getConversation',
      'listMessages',
      'getConversationChanges',
      'markConversationRead',
      'clearConversation',
      'setMessageLifetime',
    ] as const;
    for (const name of names) {
      expect((await api.send(endpoints[name], input)).status, name).toBe(404);
    }
    expect(await api.call(endpoints.lookUpConversations, { ids: [input.id] })).toEqual({
      items: [],
    });
    expect((await malik.api.send(endpoints.unsendMessage, message)).status).toBe(404);
  });

  test.each(['block', 'ban'])(
    'makes the conversation unavailable but reportable after a %s',
    async cause => {
      const [sam, malik] = await createChatPair(server);
      const { id: messageId } = await malik.sendText('threat');
      await (cause === 'block'
        ? malik.api.call(endpoints.blockMember, { memberId: sam.id })
        : updateMember(malik.id, { status: 'banned' }));
      const changes = await sam.api.call(endpoints.getConversationChanges, {
        id: sam.conversationId,
      });
      expect(changes).toMatchObject({
        items: [],
        conversation: {
          state: 'unavailable',
          partner: null,
          lastMessage: null,
          unreadCount: 0,
          reportableMessageId: messageId,
        },
      });
      expect(await sam.api.call(endpoints.getUnreadMessageCount)).toEqual({ unreadCount: 0 });
      await expect(sam.listMessages()).rejects.toThrow('404');
      await expect(openChat(sam, malik)).rejects.toThrow('404');
      expect((await sam.trySendText('text')).code).toBe('conversation_unavailable');
      expect((await malik.trySendText('text')).code).toBe(
        cause === 'ban' ? 'account_banned' : 'conversation_unavailable',
      );
      expect(
        await findReportableMessage(await authenticate(server.context, sam.token), messageId),
      ).toMatchObject({ text: 'threat' });

      await sam.api.call(endpoints.blockMember, { memberId: malik.id });
      expect(await sam.api.listAll(endpoints.listBlockedMembers)).toMatchObject([
        { id: malik.id, displayName: '' },
      ]);
    },
  );

  test('lets a hidden member continue conversations but start none', async () => {
    const [sam, malik] = await createChatPair(server);
    const jonas = await server.createMember();
    const emptyChat = await openChat(sam, jonas);
    await malik.sendText('Hello');
    await updateMember(sam.id, { isHidden: true });
    expect((await sam.sendText('reply')).sequence).toBe(2);
    expect((await (await openChat(malik, sam)).getConversation()).partner?.id).toBe(sam.id);
    expect((await emptyChat.trySendText('Hello')).code).toBe('profile_hidden');
    await expect(openChat(sam, await server.createMember())).rejects.toThrow('profile_hidden');
    await expect(openChat(jonas, sam)).rejects.toThrow('404');
  });

  test('lets a paused member chat, and refuses a pending one', async () => {
    const [sam, malik] = await createChatPair(server, { isPaused: true });
    await sam.sendText('Hello');
    expect((await malik.sendText('reply')).sequence).toBe(2);
    await updateMember(sam.id, { status: 'pending' });
    expect((await sam.trySendText('text')).code).toBe('profile_under_review');
  });

  test.each(['reply', 'follow'])("covers a stranger's photos until a %s", async action => {
    const [sam, malik] = await createChatPair(server);
    const photo = await malik.createUpload();
    await malik.sendText('', { photoUrl: photo.url });
    expect(await sam.getConversation()).toMatchObject({
      arePhotosCovered: true,
      lastMessage: { photo: { id: photo.id } },
    });
    await (action === 'reply'
      ? sam.sendText('Hello')
      : sam.api.call(endpoints.followTarget, { targetType: 'user', targetId: malik.id }));
    expect((await sam.getConversation()).arePhotosCovered).toBe(false);
  });
});

describe('message.send', () => {
  test("refuses another member's upload and a foreign URL", async () => {
    const [sam, malik] = await createChatPair(server);
    for (const photoUrl of [(await malik.createUpload()).url, 'https://photos.invalid/a.jpg']) {
      expect((await sam.trySendText('text', { photoUrl })).code).toBe('invalid_input');
    }
  });

  test('returns the same ack for a clientId after a restart', async () => {
    const [sam, malik] = await createChatPair(server);
    const ack = await sam.sendText('once');
    await server.restart();
    expect(await (await openChat(sam, malik)).sendText('once', { clientId: ack.clientId })).toEqual(
      ack,
    );
    expect(await malik.listMessages()).toHaveLength(1);
  });

  test('signals a notification for the first unread message of each side only', async () => {
    const [sam, malik] = await createChatPair(server);
    const clientId = randomUUID();
    await Promise.all([
      sam.sendText('1', { clientId }),
      sam.sendText('1', { clientId }),
      sam.sendText('2'),
    ]);
    await malik.sendText('3');
    await malik.sendText('4');
    expect((await sam.sendText('5')).sequence).toBe(5);

    for (const { client } of [sam, malik]) {
      expect(client.getPayloads('notifications.changed')).toHaveLength(1);
    }
  });

  test('numbers messages without gaps or repeats when batches of several instances overlap', async () => {
    const [sam, malik] = await createChatPair(server);
    const chats = [sam, malik, await openChat(sam, await server.createMember())];
    const requests = await Promise.all(
      chats.map(async ({ id, token, conversationId }) => ({
        socket: { data: (await authenticate(server.context, token)).viewer },
        senderId: id,
        conversationId,
        text: 'text',
      })),
    );
    async function commitRequest(request) {
      const [outcome] = await commitBatch(server.context, [{ ...request, clientId: randomUUID() }]);
      return outcome.type === 'deferred' ? commitRequest(request) : outcome.type;
    }
    const types = await Promise.all(Array(15).fill(requests).flat().map(commitRequest));

    expect(types).toEqual(Array(45).fill('created'));
    expect(new Set((await malik.listMessages()).map(message => message.sequence)).size).toBe(30);
    expect(await malik.getConversation()).toMatchObject({ lastSequence: 30, unreadCount: 15 });
  });

  test('delays only the conversation that another transaction has locked, and keeps its order', async () => {
    const [sam] = await createChatPair(server);
    const [jonas] = await createChatPair(server);
    const acks = await withTransaction(server.context, async transaction => {
      await lockConversations(transaction, [sam.conversationId]);
      const firstAck = sam.sendText('first');
      expect((await jonas.sendText('not delayed')).sequence).toBe(1);
      return [firstAck, sam.sendText('second')];
    });
    expect((await Promise.all([...acks, sam.sendText('third')])).map(ack => ack.sequence)).toEqual([
      1, 2, 3,
    ]);
  });

  test('commits the rest of a batch when the database refuses one message', async () => {
    await server.context.db.execute(`create unique index on messages (text) where text = 'unique'`);
    const [sam] = await createChatPair(server);
    const replies = await Promise.all(
      ['unique', 'unique', 'last'].map(text => sam.trySendText(text)),
    );
    expect(replies.map(reply => reply.code ?? reply.sequence)).toEqual([1, 'conflict', 2]);
  });
});

describe('read receipts', () => {
  test('never shows a message as read that was read while sharing was off', async () => {
    const [sam, malik] = await createChatPair(server, { isPremium: true });
    const getReadFlags = async () =>
      (await sam.listMessages()).map(({ readAt }) => readAt !== null);
    for (const shareReadReceipts of [true, false, true]) {
      await malik.api.call(endpoints.updateMe, { shareReadReceipts });
      await sam.sendText('text');
      await malik.markRead();
    }
    expect(await getReadFlags()).toEqual([true, false, true]);
    expect(sam.client.getPayloads('message.read')).toHaveLength(2);
    server.clock.advance(31 * DAY_MS);
    expect(await getReadFlags()).toEqual([false, false, false]);
  });

  test.each([
    { isPremium: false, shareReadReceipts: true },
    { isPremium: true, shareReadReceipts: false },
  ])(
    'changes no response of the sender for a withheld receipt: %o',
    async ({ isPremium, shareReadReceipts }) => {
      const [sam, malik] = await createChatPair(
        server,
        { isPremium },
        { shareReadReceipts, hideOnlineState: true },
      );
      await sam.sendText('text');
      const getChanges = () =>
        sam.api.call(endpoints.getConversationChanges, { id: sam.conversationId });
      const expected = await getChanges();
      await malik.markRead();
      expect(await getChanges()).toEqual(expected);
    },
  );
});
