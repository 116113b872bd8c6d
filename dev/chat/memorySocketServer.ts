import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  DEFAULT_RATE_LIMITS,
  HOUR_MS,
  MAX_SAME_TEXT_CONVERSATION_COUNT,
  messageSendSchema,
  normalizeSearchText,
} from '@carnation/contract';
import type { Message, MessageError, MessageSend } from '@carnation/contract';
import { parseBearerToken } from '@carnation/server/access/authenticate';
import { createSocketServer } from '@carnation/server/realtime/socketServer';
import type { MemberSocket, SocketServer } from '@carnation/server/realtime/types';
import { createAdjustableClock } from '../server/adjustableClock';
import type { AdjustableClock } from '../server/adjustableClock';

/** The socket events of the real server, without a database or REST. */
export interface MemorySocketServer {
  url: string;
  clock: AdjustableClock;
  /** Pushes any other event, such as `presence.changed`. Each member's room is named by their id. */
  io: SocketServer;
  createMember(options?: { isPremium?: boolean }): { id: string; token: string };
  createConversation(...memberIds: [string, string]): string;
  /** Has the effect of a block. */
  closeConversation(conversationId: string): void;
  markRead(conversationId: string, readerId: string): void;
  close(): Promise<void>;
}

type Refusal = Pick<MessageError, 'code' | 'retryAfterMs'>;

export async function startMemorySocketServer(): Promise<MemorySocketServer> {
  const clock = createAdjustableClock();
  const idsByToken = new Map<unknown, string>();
  const premiumIds = new Set<string>();
  const memberIdsByConversation = new Map<string, string[]>();
  const messages: Message[] = [];
  const io = createSocketServer();

  const getAgeMs = ({ sentAt }: Message): number => clock.now().getTime() - Date.parse(sentAt);
  const getLog = (id: string): Message[] =>
    messages.filter(message => message.conversationId === id);

  function isSpam(senderId: string, { conversationId, text }: MessageSend): boolean {
    const isUnanswered = (id: string): boolean =>
      getLog(id).every(message => message.senderId === senderId);
    const targetIds = messages
      .filter(message => message.senderId === senderId && getAgeMs(message) < HOUR_MS)
      .filter(message => text && normalizeSearchText(message.text) === normalizeSearchText(text))
      .map(message => message.conversationId);
    return (
      isUnanswered(conversationId) &&
      new Set([...targetIds, conversationId].filter(isUnanswered)).size >
        MAX_SAME_TEXT_CONVERSATION_COUNT
    );
  }

  function findRefusal(senderId: string, request: MessageSend): Refusal | null {
    if (!memberIdsByConversation.get(request.conversationId)?.includes(senderId)) {
      return { code: 'conversation_unavailable', retryAfterMs: null };
    }
    const { limit, windowSeconds } = DEFAULT_RATE_LIMITS.messages;
    const oldestCounted = messages.filter(message => message.senderId === senderId).at(-limit);
    const retryAfterMs = oldestCounted ? windowSeconds * 1000 - getAgeMs(oldestCounted) : 0;
    if (retryAfterMs > 0) {
      return { code: 'rate', retryAfterMs };
    }
    return isSpam(senderId, request) ? { code: 'spam', retryAfterMs: null } : null;
  }

  function storeMessage(
    socket: MemberSocket,
    { conversationId, clientId, text, photoUrl }: MessageSend,
  ): Message {
    const senderId = socket.data.accountId;
    const message: Message = {
      id: randomUUID(),
      sequence: getLog(conversationId).length + 1,
      state: 'sent',
      conversationId,
      senderId,
      clientId,
      text: text ?? '',
      photoUrl: photoUrl ?? null,
      photo: null,
      sentAt: clock.now().toISOString(),
      readAt: null,
      expiresAt: null,
    };
    messages.push(message);
    for (const id of memberIdsByConversation.get(conversationId) ?? []) {
      socket
        .to(id)
        .emit('message.new', { ...message, clientId: id === senderId ? clientId : null });
    }
    return message;
  }

  function handleSend(socket: MemberSocket, payload: Partial<MessageSend> | null): void {
    const senderId = socket.data.accountId;
    const request = messageSendSchema.safeParse(payload).data;
    const clientId = typeof payload?.clientId === 'string' ? payload.clientId : null;
    const duplicate = messages.find(
      message => message.senderId === senderId && message.clientId === clientId,
    );
    const refusal = request && !duplicate ? findRefusal(senderId, request) : null;
    if (!request || refusal) {
      socket.emit('error', {
        code: 'invalid_input',
        retryAfterMs: null,
        ...refusal,
        clientId,
        message: 'message.send was refused',
      });
      return;
    }
    const { id, sequence, sentAt, expiresAt } = duplicate ?? storeMessage(socket, request);
    socket.emit('message.ack', { clientId: request.clientId, id, sequence, sentAt, expiresAt });
  }

  io.use(({ handshake: { headers, auth }, data }, next) => {
    data.accountId = idsByToken.get(parseBearerToken(headers.authorization) ?? auth.token) ?? '';
    next(data.accountId ? undefined : new Error('unauthenticated'));
  });
  io.on('connection', socket => {
    void socket.join(socket.data.accountId);
    socket.on('message.send', payload => handleSend(socket, payload));
  });
  const httpServer = createServer();
  io.attach(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    clock,
    io,
    createMember({ isPremium } = {}) {
      const member = { id: randomUUID(), token: randomUUID() };
      idsByToken.set(member.token, member.id);
      if (isPremium) {
        premiumIds.add(member.id);
      }
      return member;
    },
    createConversation(...memberIds) {
      const id = randomUUID();
      memberIdsByConversation.set(id, memberIds);
      return id;
    },
    closeConversation: id => memberIdsByConversation.delete(id),
    markRead(conversationId, readerId) {
      const readAt = clock.now().toISOString();
      const unreadMessages = getLog(conversationId).filter(
        message => message.senderId !== readerId && !message.readAt,
      );
      unreadMessages.forEach(message => Object.assign(message, { readAt }));
      const senderId = unreadMessages[0]?.senderId;
      if (senderId && premiumIds.has(senderId)) {
        io.to(senderId).emit('message.read', { conversationId, readAt });
      }
    },
    close: () => io.close(),
  };
}
