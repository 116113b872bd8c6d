import type { Conversation, ConversationChanges, Message, Paged } from '@carnation/contract';
import type { Thread } from './types';

// These functions keep the identity of unchanged messages, so that their rows do not render again.

const compareSequences = (first: Message, second: Message): number =>
  first.sequence - second.sequence;

function mergeMessages(messages: Message[], replacements: Message[]): Message[] {
  if (replacements.length === 0) {
    return messages;
  }
  const additions = replacements.filter(message => message.state !== 'expired');
  const lastSequence = messages.at(-1)?.sequence ?? 0;
  // New messages are appended without searching or sorting the loaded history.
  if (replacements.every(({ sequence }) => sequence > lastSequence)) {
    return messages.concat(additions.sort(compareSequences));
  }
  const replacedIds = new Set(replacements.map(message => message.id));
  return messages
    .filter(message => !replacedIds.has(message.id))
    .concat(additions)
    .sort(compareSequences);
}

export function isExpired({ expiresAt }: Message, nowMs: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= nowMs;
}

/** `page` must have been requested after `conversation` was received. */
export function createThread(
  conversation: Conversation,
  page: Paged<Message>,
  nowMs: number,
): Thread {
  return {
    conversation,
    messages: mergeMessages([], page.items),
    sequence: conversation.lastSequence,
    hasOlderMessages: page.nextCursor !== null,
    loadedAtMs: nowMs,
  };
}

export function addOlderPage(thread: Thread, page: Paged<Message>): Thread {
  return {
    ...thread,
    messages: mergeMessages(thread.messages, page.items),
    hasOlderMessages: page.nextCursor !== null,
  };
}

/** Adds a pushed or acknowledged message. After a gap, `sequence` stays behind until the changes are fetched. */
export function addLiveMessage(thread: Thread, message: Message): Thread {
  const { conversation, messages, sequence } = thread;
  if (
    message.sequence <= sequence ||
    conversation.state === 'unavailable' ||
    messages.some(({ id }) => id === message.id)
  ) {
    return thread;
  }
  const isReceived = message.senderId === conversation.partnerId;
  // The URLs of an own photo can have expired in the outbox, so that message is fetched again.
  const isComplete = isReceived || !message.photo;
  return {
    ...thread,
    conversation: {
      ...conversation,
      unreadCount: conversation.unreadCount + Number(isReceived),
      arePhotosCovered: conversation.arePhotosCovered && isReceived,
    },
    messages: mergeMessages(messages, [message]),
    sequence: isComplete && message.sequence === sequence + 1 ? message.sequence : sequence,
  };
}

export function applyChanges(
  thread: Thread,
  { conversation, items, throughSequence }: ConversationChanges,
): Thread {
  if (conversation.state === 'unavailable') {
    return { ...thread, conversation, messages: [], hasOlderMessages: false };
  }
  // A changed message from before the loaded part would leave a hole in the history.
  const firstSequence = thread.hasOlderMessages
    ? Math.min(thread.messages[0]?.sequence ?? Infinity, thread.sequence + 1)
    : 0;
  const messages = mergeMessages(
    thread.messages,
    items.filter(({ sequence, state }) => sequence >= firstSequence || state === 'expired'),
  );
  const isCleared = conversation.clearedSequence > thread.conversation.clearedSequence;
  return {
    ...thread,
    conversation,
    messages: isCleared
      ? messages.filter(({ sequence }) => sequence > conversation.clearedSequence)
      : messages,
    sequence: Math.max(thread.sequence, throughSequence),
    hasOlderMessages: firstSequence > conversation.clearedSequence + 1,
  };
}

export function removeExpiredMessages(thread: Thread, nowMs: number): Thread {
  const messages = thread.messages.filter(message => !isExpired(message, nowMs));
  return messages.length === thread.messages.length ? thread : { ...thread, messages };
}

/** Keeps the newest messages that fit in `maxCount` and, by their texts, in `maxLength` code units. */
export function trimThread(thread: Thread, maxCount: number, maxLength: number): Thread {
  let remainingLength = maxLength;
  const messages = thread.messages
    .slice(-maxCount)
    .reverse()
    .filter(({ text }) => (remainingLength -= text.length) >= 0)
    .reverse();
  return messages.length === thread.messages.length
    ? thread
    : { ...thread, messages, hasOlderMessages: true };
}
