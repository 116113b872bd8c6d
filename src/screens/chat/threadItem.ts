import type { Message } from '@carnation/contract';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutboxEntry } from '@/services/chat/types';

export type ThreadItem = Message | OutboxEntry;

export function isMessage(item: ThreadItem): item is Message {
  return 'id' in item;
}

/** An own message keeps its key when it is acknowledged. */
export function getItemKey(item: ThreadItem): string {
  return isMessage(item) ? (item.clientId ?? item.id) : item.clientId;
}

/** Appends the outbox entries whose message has not arrived by another way than its ack. */
export function listThreadItems(messages: Message[], entries: OutboxEntry[]): ThreadItem[] {
  const unsentEntries = entries.filter(
    entry => !messages.some(({ clientId }) => clientId === entry.clientId),
  );
  return [...messages, ...unsentEntries];
}

export function getItemDate(item: ThreadItem): Date {
  return isMessage(item) ? new Date(item.sentAt) : new Date();
}

export function isFirstOfDay(item: ThreadItem, previousItem: ThreadItem | undefined): boolean {
  return !previousItem || !isSameDay(getItemDate(item), getItemDate(previousItem));
}
