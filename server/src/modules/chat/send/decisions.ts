import { randomUUID } from 'node:crypto';
import { HOUR_MS, MAX_SAME_TEXT_CONVERSATION_COUNT } from '@carnation/contract';
import type { RateLimit } from '@carnation/contract';
import { REFUSAL_CODES } from '../../../access/accountState';
import type { SendFacts } from './batchRepository';
import type { Refusal, SendOutcome, SendRequest } from './types';

export const FOREIGN_PHOTO_REFUSAL: Refusal = {
  code: 'invalid_input',
  message: 'photoUrl must be the url of an upload of this account',
};

export interface Candidate {
  request: SendRequest;
  facts: SendFacts;
  hasLocks: boolean;
  textHash: string | null;
}

export interface BatchRules {
  now: Date;
  rateLimit: RateLimit;
  /** By `textHash`, the conversations without a reply that got the text in the last hour. */
  textTargets: Map<string, Set<string>>;
}

/** What the batch has accepted so far. */
interface BatchProgress {
  sequencesByConversation: Map<string, number>;
  sequencesBySender: Map<string, number>;
}

function findSenderRefusal({ senderStatus }: SendFacts): Refusal | null {
  if (senderStatus === null) {
    return { code: 'unauthenticated', message: 'the session has ended' };
  }
  return senderStatus === 'approved'
    ? null
    : {
        code: REFUSAL_CODES[senderStatus],
        message: `status "${senderStatus}" cannot send messages`,
      };
}

function findTargetRefusal({ request, facts }: Candidate): Refusal | null {
  if (facts.state !== 'active') {
    return {
      code: 'conversation_unavailable',
      message: 'the conversation is unknown or unavailable',
    };
  }
  if (facts.isSenderHidden && facts.lastSequence === 0) {
    return {
      code: 'profile_hidden',
      message: 'a member hidden by reports cannot send a first message',
    };
  }
  return request.photoId && !facts.photo ? FOREIGN_PHOTO_REFUSAL : null;
}

/** A sender's message number n is refused while number n - limit is inside the window. */
function findRateRefusal(
  facts: SendFacts,
  senderSequence: number,
  { now, rateLimit }: BatchRules,
): Refusal | null {
  const { limit, windowSeconds } = rateLimit;
  if (senderSequence - limit < (facts.oldestCountedSequence ?? facts.lastSenderSequence + 1)) {
    return null;
  }
  const elapsedMs = now.getTime() - new Date(facts.oldestCountedAt ?? now).getTime();
  return {
    code: 'rate',
    message: `messages are limited to ${limit} in ${windowSeconds} s`,
    retryAfterMs: windowSeconds * 1000 - elapsedMs,
  };
}

function findSpamRefusal(targets: Set<string> | undefined, conversationId: string): Refusal | null {
  return targets && targets.size >= MAX_SAME_TEXT_CONVERSATION_COUNT && !targets.has(conversationId)
    ? {
        code: 'spam',
        message: `one text is limited to ${MAX_SAME_TEXT_CONVERSATION_COUNT} new conversations in an hour`,
      }
    : null;
}

function decideOutcome(
  candidate: Candidate,
  rules: BatchRules,
  progress: BatchProgress,
): SendOutcome {
  const { request, facts, hasLocks, textHash } = candidate;
  const { senderId, conversationId, clientId, text } = request;
  const senderRefusal = findSenderRefusal(facts);
  if (facts.duplicate && !senderRefusal) {
    const recipientId =
      facts.state === 'active' && facts.lastSequence > 0 ? facts.recipientId : undefined;
    return { type: 'duplicate', request, message: facts.duplicate, recipientId };
  }
  const accessRefusal = senderRefusal ?? findTargetRefusal(candidate);
  if (!accessRefusal && !hasLocks) {
    return { type: 'deferred', request };
  }
  const senderSequence = (progress.sequencesBySender.get(senderId) ?? facts.lastSenderSequence) + 1;
  const targets = textHash === null ? undefined : rules.textTargets.get(textHash);
  const refusal =
    accessRefusal ??
    findRateRefusal(facts, senderSequence, rules) ??
    findSpamRefusal(targets, conversationId);
  if (refusal) {
    return { type: 'refused', request, refusal };
  }

  const sequence = (progress.sequencesByConversation.get(conversationId) ?? facts.lastSequence) + 1;
  progress.sequencesByConversation.set(conversationId, sequence);
  progress.sequencesBySender.set(senderId, senderSequence);
  targets?.add(conversationId);
  const { lifetimeHours } = facts;
  return {
    type: 'created',
    request,
    recipientId: facts.recipientId,
    senderSequence,
    isFirstUnread: facts.recipientUnreadCount === 0,
    textHash,
    message: {
      id: randomUUID(),
      conversationId,
      sequence,
      senderId,
      clientId,
      state: 'sent',
      text,
      photo: facts.photo,
      sentAt: rules.now.toISOString(),
      readAt: null,
      isReadShared: false,
      expiresAt:
        lifetimeHours === null
          ? null
          : new Date(rules.now.getTime() + lifetimeHours * HOUR_MS).toISOString(),
    },
  };
}

/** Gives each candidate the outcome that it would have had in a transaction of its own, in order. */
export function decideOutcomes(candidates: Candidate[], rules: BatchRules): SendOutcome[] {
  const progress: BatchProgress = {
    sequencesByConversation: new Map(),
    sequencesBySender: new Map(),
  };
  const messagesByClientKey = new Map<string, SendFacts['duplicate']>();
  const unreadKeys = new Set<string>();
  return candidates.map(candidate => {
    const { senderId, conversationId, clientId } = candidate.request;
    const clientKey = senderId + clientId.toLowerCase();
    const duplicate = messagesByClientKey.get(clientKey);
    if (duplicate) {
      return { type: 'duplicate', request: candidate.request, message: duplicate };
    }
    const outcome = decideOutcome(candidate, rules, progress);
    if (outcome.type === 'created') {
      messagesByClientKey.set(clientKey, outcome.message);
      outcome.isFirstUnread &&= !unreadKeys.has(conversationId + senderId);
      unreadKeys.add(conversationId + senderId);
    }
    return outcome;
  });
}
