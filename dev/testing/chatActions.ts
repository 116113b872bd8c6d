import { randomUUID } from 'node:crypto';
import { endpoints } from '@carnation/contract';
import type {
  Conversation,
  Message,
  MessageAck,
  MessageError,
  MessageSend,
} from '@carnation/contract';
import type { MemberOptions, TestMember } from './memberFactory';
import type { SocketClient } from './socketClient';
import type { TestServer } from './testServer';

export type SendReply = Partial<MessageAck> & Partial<Omit<MessageError, 'clientId'>>;

/** Emits `message.send`, and resolves to the `message.ack` or `error` with its `clientId`. */
export function trySendMessage(
  { socket }: SocketClient,
  message: Omit<MessageSend, 'clientId'> & { clientId?: string },
): Promise<SendReply> {
  const { clientId = randomUUID() } = message;
  return new Promise(resolve => {
    function handleReply(reply: MessageAck | MessageError): void {
      if (reply.clientId === clientId) {
        socket.off('message.ack', handleReply).off('error', handleReply);
        resolve({ ...reply, clientId });
      }
    }
    socket.on('message.ack', handleReply).on('error', handleReply);
    socket.emit('message.send', { ...message, clientId });
  });
}

/** One member's connected side of a conversation. */
export interface ChatSide extends TestMember {
  conversationId: string;
  client: SocketClient;
  trySendText(text: string, fields?: Partial<MessageSend>): Promise<SendReply>;
  /** Rejects unless the message is acknowledged. */
  sendText(text: string, fields?: Partial<MessageSend>): Promise<MessageAck>;
  getConversation(): Promise<Conversation>;
  /** Oldest first. */
  listMessages(): Promise<Message[]>;
  markRead(): Promise<void>;
}

export async function openChat(
  member: TestMember,
  partner: Pick<TestMember, 'id'>,
): Promise<ChatSide> {
  const { id: conversationId } = await member.api.call(endpoints.openConversation, {
    memberId: partner.id,
  });
  const client = await member.connect();
  const trySendText: ChatSide['trySendText'] = (text, fields) =>
    trySendMessage(client, { conversationId, text, ...fields });
  return {
    ...member,
    conversationId,
    client,
    getConversation: () => member.api.call(endpoints.getConversation, { id: conversationId }),
    listMessages: async () =>
      (await member.api.listAll(endpoints.listMessages, { id: conversationId })).reverse(),
    markRead: () => member.api.call(endpoints.markConversationRead, { id: conversationId }),
    trySendText,
    async sendText(text, fields) {
      const reply = await trySendText(text, fields);
      if (reply.code) {
        throw new Error(`message.send was refused with code "${reply.code}": ${reply.message}`);
      }
      return reply as MessageAck;
    },
  };
}

/** Creates two members and connects both to a conversation without messages. */
export async function createChatPair(
  server: Pick<TestServer, 'createMember'>,
  firstOptions?: MemberOptions,
  secondOptions?: MemberOptions,
): Promise<[ChatSide, ChatSide]> {
  const [first, second] = await Promise.all([
    server.createMember(firstOptions),
    server.createMember(secondOptions),
  ]);
  return Promise.all([openChat(first, second), openChat(second, first)]);
}
