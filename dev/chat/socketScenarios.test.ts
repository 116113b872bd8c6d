import { randomUUID } from 'node:crypto';
import { endpoints, HOUR_MS, MINUTE_MS } from '@carnation/contract';
import type { MessageSend } from '@carnation/contract';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../testing/apiClient';
import { trySendMessage } from '../testing/chatActions';
import { setUpTestServer } from '../testing/setUpTestServer';
import { connectSocket } from '../testing/socketClient';
import { startMemorySocketServer } from './memorySocketServer';
import type { MemorySocketServer } from './memorySocketServer';

type Member = { id: string; token: string };

interface Backend extends Pick<MemorySocketServer, 'url' | 'clock'> {
  createMember(options?: { isPremium?: boolean }): Member | Promise<Member>;
  openConversation(member: Member, partner: Member): Promise<string>;
  readConversation(reader: Member, id: string): unknown;
  blockPartner(member: Member, partner: Member, id: string): unknown;
}

const realServer = await setUpTestServer();
const memoryServer = await startMemorySocketServer();
afterAll(() => memoryServer.close());

const getApi = ({ token }: Member) => createApiClient(realServer.url, token);

const backends: Record<string, Backend> = {
  'real server': {
    ...realServer,
    openConversation: async (member, partner) =>
      (await getApi(member).call(endpoints.openConversation, { memberId: partner.id })).id,
    readConversation: (reader, id) => getApi(reader).call(endpoints.markConversationRead, { id }),
    blockPartner: (member, partner) =>
      getApi(member).call(endpoints.blockMember, { memberId: partner.id }),
  },
  'in-memory server': {
    ...memoryServer,
    openConversation: async (member, partner) =>
      memoryServer.createConversation(member.id, partner.id),
    readConversation: (reader, id) => memoryServer.markRead(id, reader.id),
    blockPartner: (_member, _partner, id) => memoryServer.closeConversation(id),
  },
};

describe.each(Object.entries(backends))('%s', (_name, backend) => {
  const connectMember = ({ token }: Member) => connectSocket(backend.url, token);

  async function createScenario(senderOptions = {}) {
    const sender = await backend.createMember(senderOptions);
    const recipient = await backend.createMember();
    const conversationId = await backend.openConversation(sender, recipient);
    const senderClient = await connectMember(sender);
    const recipientClient = await connectMember(recipient);
    const sendText = (text: string, fields?: Partial<MessageSend>) =>
      trySendMessage(senderClient, { conversationId, text, ...fields });
    const getReceivedTexts = () =>
      recipientClient.getPayloads('message.new').map(message => message.text);
    return {
      sender,
      recipient,
      conversationId,
      senderClient,
      recipientClient,
      sendText,
      getReceivedTexts,
    };
  }

  test('refuses a handshake with an unknown token', async () => {
    await expect(connectSocket(backend.url, 'unknown')).rejects.toThrow('unauthenticated');
  });

  test("acknowledges a message and pushes it to the recipient and the sender's other socket", async () => {
    const { sender, conversationId, senderClient, recipientClient, sendText } =
      await createScenario();
    const secondClient = await connectMember(sender);
    const { id, sentAt, clientId } = await sendText('  Hello\r\nthere ');
    const expected = {
      id,
      sentAt,
      conversationId,
      senderId: sender.id,
      text: 'Hello\nthere',
      sequence: 1,
      photoUrl: null,
      readAt: null,
    };
    expect(await recipientClient.waitForEvent('message.new')).toMatchObject({
      ...expected,
      clientId: null,
    });
    expect(await secondClient.waitForEvent('message.new')).toMatchObject({ ...expected, clientId });
    expect(senderClient.getPayloads('message.new')).toEqual([]);
  });

  test('keeps the order of messages that are sent without waiting', async () => {
    const { sendText, getReceivedTexts } = await createScenario();
    const texts = Array.from({ length: 50 }, (_, index) => `text ${index}`);
    const acks = await Promise.all(texts.map(text => sendText(text)));
    expect(acks.map(ack => ack.sequence)).toEqual(texts.map((_, index) => index + 1));
    await expect.poll(getReceivedTexts).toEqual(texts);
  });

  test('answers concurrent and later resends of a clientId with the same ack', async () => {
    const { senderClient, sendText, getReceivedTexts } = await createScenario();
    const clientId = randomUUID().toUpperCase();
    const [ack] = await Promise.all([
      sendText('once', { clientId }),
      sendText('once', { clientId }),
    ]);
    await sendText('once', { clientId });
    await sendText('last');
    expect(senderClient.getPayloads('message.ack').slice(0, -1)).toEqual([ack, ack, ack]);
    await expect.poll(getReceivedTexts).toEqual(['once', 'last']);
  });

  test('rejects message.send with code "rate" after 60 messages in any 60 s', async () => {
    const { sendText } = await createScenario();
    const countAccepted = async (length: number) =>
      (await Promise.all(Array.from({ length }, () => sendText('text')))).filter(reply => reply.id)
        .length;
    const firstAck = await sendText('first');
    backend.clock.advance(40_000);
    expect(await countAccepted(70)).toBe(59);
    const refusal = await sendText('refused');
    expect(refusal.code).toBe('rate');
    expect(refusal.retryAfterMs).toSatisfy(delayMs => delayMs > 0 && delayMs <= 20_000);
    expect(await sendText('first', { clientId: firstAck.clientId })).toEqual(firstAck);
    backend.clock.advance(21_000);
    expect(await countAccepted(10)).toBe(1);
    backend.clock.advance(MINUTE_MS);
    expect(await countAccepted(70)).toBe(60);
  });

  test('rejects one text with code "spam" in the 21st new conversation of an hour', async () => {
    const { sender, sendText } = await createScenario();
    const openNext = async () => ({
      conversationId: await backend.openConversation(sender, await backend.createMember()),
    });
    const targets = await Promise.all(Array.from({ length: 21 }, openNext));
    const replies = await Promise.all(targets.map(target => sendText('Buy coins', target)));
    expect(replies.map(reply => reply.code)).toEqual([...Array(20).fill(undefined), 'spam']);
    expect((await sendText('  BUY   cóins')).code).toBe('spam');
    expect((await sendText('Buy coins', targets[0])).sequence).toBe(2);
    expect((await sendText('Hello')).sequence).toBe(1);
    expect((await sendText('Buy coins')).code).toBe('spam');
    backend.clock.advance(HOUR_MS);
    expect((await sendText('Buy coins')).sequence).toBe(2);
  });

  test('answers alike for an unknown, a foreign and a blocked conversation', async () => {
    const { sender, recipient, conversationId, sendText } = await createScenario();
    const foreignId = await backend.openConversation(recipient, await backend.createMember());
    await backend.blockPartner(recipient, sender, conversationId);
    const clientId = randomUUID();
    const expected = await sendText('text', { clientId, conversationId: randomUUID() });
    expect(expected.code).toBe('conversation_unavailable');
    expect(await sendText('text', { clientId, conversationId: foreignId })).toEqual(expected);
    expect(await sendText('text', { clientId })).toEqual(expected);
  });

  test.each([true, false])(
    'pushes message.read only to a premium sender (isPremium %s)',
    async isPremium => {
      const { recipient, conversationId, senderClient, sendText } = await createScenario({
        isPremium,
      });
      await sendText('first');
      await backend.readConversation(recipient, conversationId);
      await sendText('second');
      expect(senderClient.getPayloads('message.read')).toEqual(
        isPremium ? [{ conversationId, readAt: expect.any(String) }] : [],
      );
    },
  );

  test('answers every malformed payload with code "invalid_input" and stays usable', async () => {
    const { conversationId, senderClient, sendText } = await createScenario();
    const invalidTexts = ['', ' \u200b', 'a\0', '\ud800', 'a'.repeat(4001), 7, {}, null];
    const payloads = [
      undefined,
      Buffer.from('binary'),
      { conversationId, text: 'text', clientId: 'not-a-uuid' },
      ...invalidTexts.map(text => ({ conversationId, text, clientId: randomUUID() })),
      ...fc.sample(fc.jsonValue(), 50),
    ];
    payloads.forEach(payload => senderClient.socket.emit('message.send', payload as MessageSend));
    expect((await sendText('🏳️‍🌈'.repeat(4000))).sequence).toBe(1);
    expect(senderClient.getPayloads('error').map(error => error.code)).toEqual(
      payloads.map(() => 'invalid_input'),
    );
  });
});
