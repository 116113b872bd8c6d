import { MAX_SAME_TEXT_CONVERSATION_COUNT } from '@carnation/contract';
import type { RateLimit } from '@carnation/contract';
import { REFUSAL_CODES } from '../../../access/accountState';
import type { BatchRow } from './batchRepository';
import type { CreatedOutcome, Refusal, SendOutcome, SendRequest } from './types';

export const FOREIGN_PHOTO_REFUSAL: Refusal = {
  code: 'invalid_input',
  message: 'photoUrl must be the url of an upload of this account',
};

const FIXED_REFUSALS = {
  sessionEnded: { code: 'unauthenticated', message: 'the session has ended' },
  conversationUnavailable: {
    code: 'conversation_unavailable',
    message: 'the conversation is unknown or unavailable',
  },
  senderHidden: {
    code: 'profile_hidden',
    message: 'a member hidden by reports cannot send a first message',
  },
  foreignPhoto: FOREIGN_PHOTO_REFUSAL,
  spam: {
    code: 'spam',
    message: `one text is limited to ${MAX_SAME_TEXT_CONVERSATION_COUNT} new conversations in an hour`,
  },
} satisfies Record<string, Refusal>;

function toStatusRefusal({ senderStatus }: BatchRow): Refusal {
  return {
    code: REFUSAL_CODES[senderStatus],
    message: `status "${senderStatus}" cannot send messages`,
  };
}

function toRateRefusal(row: BatchRow, { limit, windowSeconds }: RateLimit, sentAt: Date): Refusal {
  const elapsedMs = sentAt.getTime() - new Date(row.limitingSentAt).getTime();
  return {
    code: 'rate',
    message: `messages are limited to ${limit} in ${windowSeconds} s`,
    retryAfterMs: windowSeconds * 1000 - elapsedMs,
  };
}

function toCreatedOutcome(request: SendRequest, row: BatchRow, sentAt: Date): CreatedOutcome {
  return {
    type: 'created',
    request,
    recipientId: row.recipientId as string,
    message: {
      id: row.id,
      conversationId: request.conversationId,
      sequence: row.sequence,
      senderId: request.senderId,
      clientId: request.clientId,
      state: 'sent',
      text: request.text,
      photo: row.photo,
      sentAt: sentAt.toISOString(),
      readAt: null,
      isReadShared: false,
      expiresAt: row.expiresAt,
    },
  };
}

export function toOutcome(
  request: SendRequest,
  row: BatchRow,
  rateLimit: RateLimit,
  sentAt: Date,
): SendOutcome {
  switch (row.verdict) {
    case 'created':
      return toCreatedOutcome(request, row, sentAt);
    case 'duplicate':
      // The recipient does not know of a conversation without messages.
      return {
        type: 'duplicate',
        request,
        message: row.duplicate,
        recipientId: row.sequence > 1 ? row.recipientId : null,
      };
    case 'concurrentWrite':
      return { type: 'deferred', request };
    case 'senderNotApproved':
      return { type: 'refused', request, refusal: toStatusRefusal(row) };
    case 'rateLimited':
      return { type: 'refused', request, refusal: toRateRefusal(row, rateLimit, sentAt) };
    default:
      return { type: 'refused', request, refusal: FIXED_REFUSALS[row.verdict] };
  }
}
