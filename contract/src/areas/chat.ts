import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import type { ErrorCode } from '../core/errors';
import { idParamsSchema, idSchema, timestampSchema } from '../core/primitives';
import {
  createIntegerQuerySchema,
  createListQuerySchema,
  createPagedSchema,
  pagingQuerySchema,
} from '../core/query';
import { createTextSchema } from '../core/validation';
import { memberSummarySchema } from './memberSummary';
import { lifetimeHoursSchema } from './messageLifetime';
import { photoSchema, photoUrlSchema } from './uploads';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_SEQUENCE = 2 ** 31 - 1;
/** One text may go to this many conversations without a reply in an hour. */
export const MAX_SAME_TEXT_CONVERSATION_COUNT = 20;
export const MAX_CONVERSATION_LOOKUP_COUNT = 50;

/** Only `sent` has content. `erased`: the sender deleted the account. `expired`: drop the message. */
export const MESSAGE_STATES = ['sent', 'unsent', 'erased', 'expired'] as const;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Orders the messages of a conversation. */
  sequence: z.number(),
  senderId: z.string().nullable(),
  /** Null for the recipient. */
  clientId: z.string().nullable(),
  state: z.enum(MESSAGE_STATES),
  text: z.string(),
  photoUrl: z.string().nullable(),
  photo: photoSchema.nullable(),
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  memberIds: z.array(z.string()),
  /** `unavailable`: a block or a ban. `deleted`: the partner deleted the account. */
  state: z.enum(['active', 'unavailable', 'deleted']),
  partnerId: z.string().nullable(),
  /** Null unless `state` is `active`. */
  partner: memberSummarySchema.nullable(),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timestampSchema.nullable(),
  unreadCount: z.number(),
  /** The number of the latest message or change to a message. */
  lastSequence: z.number(),
  /** The viewer has cleared the messages up to this number. */
  clearedSequence: z.number(),
  lifetimeHours: lifetimeHoursSchema,
  /** The viewer has neither written to nor followed the partner. */
  arePhotosCovered: z.boolean(),
  /** While `state` is `unavailable`, the partner's latest message, as the target of a report. */
  reportableMessageId: z.string().nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationChangesSchema = z.object({
  conversation: conversationSchema,
  /** The current form of each message that was created or changed in the range. */
  items: z.array(messageSchema),
  /** The end of the range. More follows while it is below `conversation.lastSequence`. */
  throughSequence: z.number(),
});
export type ConversationChanges = z.infer<typeof conversationChangesSchema>;

export const messageTextSchema = createTextSchema(0, MAX_MESSAGE_LENGTH);

export const messageSendSchema = z
  .object({
    conversationId: idSchema,
    clientId: z.guid(),
    text: messageTextSchema.nullish(),
    photoUrl: photoUrlSchema.nullish(),
  })
  .refine(({ text, photoUrl }) => Boolean(text || photoUrl), {
    path: ['text'],
    message: 'must not be empty without a photoUrl',
  });
export type MessageSend = z.infer<typeof messageSendSchema>;

export interface MessageAck extends Pick<Message, 'id' | 'sentAt' | 'sequence' | 'expiresAt'> {
  clientId: string;
}

export type MessageErrorCode = ErrorCode | 'rate' | 'spam' | 'conversation_unavailable';

export interface MessageError {
  code: MessageErrorCode;
  /** Null when the payload had no usable `clientId`. */
  clientId: string | null;
  message: string;
  /** For `rate`, the time until the next message is accepted. */
  retryAfterMs: number | null;
}

export interface ChatServerEvents {
  /** The message is committed. A resend gets the same payload. */
  'message.ack': (ack: MessageAck) => void;
  /** Reaches the recipient and the sender's other sockets. */
  'message.new': (message: Message) => void;
  /** Reaches a premium sender when the reader shares read receipts. */
  'message.read': (receipt: { conversationId: string; readAt: string }) => void;
  /** The conversation or its existing messages changed: fetch its changes. */
  'conversation.changed': (change: { conversationId: string }) => void;
  error: (error: MessageError) => void;
}

export interface ChatClientEvents {
  'message.send': (message: MessageSend) => void;
}

const conversationRoute = { access: 'approved', params: idParamsSchema } as const;

export const chatEndpoints = {
  listConversations: defineEndpoint({
    summary: 'List conversations, most recent first',
    method: 'GET',
    path: '/conversations',
    access: 'approved',
    query: pagingQuerySchema,
    response: createPagedSchema(conversationSchema),
  }),
  openConversation: defineEndpoint({
    summary: 'Find or create the conversation with a member, who sees it from its first message',
    method: 'POST',
    path: '/conversations',
    access: 'approved',
    body: z.object({ memberId: idSchema }),
    response: conversationSchema,
  }),
  lookUpConversations: defineEndpoint({
    summary: 'Get several conversations, to find out which cached ones are behind',
    method: 'GET',
    path: '/me/conversations',
    access: 'approved',
    query: z.object({ ids: createListQuerySchema(idSchema, MAX_CONVERSATION_LOOKUP_COUNT) }),
    response: z.object({ items: z.array(conversationSchema) }),
  }),
  getUnreadMessageCount: defineEndpoint({
    summary: 'Count the unread messages of up to 100 conversations',
    method: 'GET',
    path: '/me/unread-messages',
    access: 'approved',
    response: z.object({ unreadCount: z.number() }),
  }),
  getConversation: defineEndpoint({
    ...conversationRoute,
    summary: 'Get a conversation',
    method: 'GET',
    path: '/conversations/:id',
    response: conversationSchema,
  }),
  listMessages: defineEndpoint({
    ...conversationRoute,
    summary: 'List messages, newest first. `beforeSequence` starts the list below that number',
    method: 'GET',
    path: '/conversations/:id/messages',
    query: pagingQuerySchema.extend({
      beforeSequence: createIntegerQuerySchema(1, MAX_SEQUENCE).optional(),
    }),
    response: createPagedSchema(messageSchema),
  }),
  getConversationChanges: defineEndpoint({
    ...conversationRoute,
    summary: 'Get the messages that were created or changed after a sequence number',
    method: 'GET',
    path: '/conversations/:id/changes',
    query: z.object({ afterSequence: createIntegerQuerySchema(0, MAX_SEQUENCE).default(0) }),
    response: conversationChangesSchema,
  }),
  markConversationRead: defineEndpoint({
    ...conversationRoute,
    summary: 'Mark the received messages as read',
    method: 'POST',
    path: '/conversations/:id/read',
    response: z.void(),
  }),
  clearConversation: defineEndpoint({
    ...conversationRoute,
    summary: 'Remove the messages for the viewer only',
    method: 'DELETE',
    path: '/conversations/:id/messages',
    response: z.void(),
  }),
  setMessageLifetime: defineEndpoint({
    ...conversationRoute,
    summary: 'Make later messages of both members disappear. Null switches that off',
    method: 'PUT',
    path: '/conversations/:id/message-lifetime',
    body: z.object({ lifetimeHours: lifetimeHoursSchema }),
    response: z.void(),
  }),
  unsendMessage: defineEndpoint({
    ...conversationRoute,
    summary: "Remove the content of the viewer's message for both members",
    method: 'DELETE',
    path: '/messages/:id',
    response: z.void(),
  }),
};
