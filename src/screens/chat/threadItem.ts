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
  return unsentEntries.length === 0 ? messages : [...messages, ...unsentEntries];
}

export function getItemDate(item: ThreadItem): Date {
  return isMessage(item) ? new Date(item.sentAt) : new Date();
}

export interface ThreadRow {
  item: ThreadItem;
  previousItem: ThreadItem | undefined;
}

const rowsByItem = new WeakMap<ThreadItem, ThreadRow>();

/** A row keeps its identity, and so is not rendered again, until one of its items changes. */
export function listThreadRows(items: ThreadItem[]): ThreadRow[] {
  return items.map((item, index) => {
    const previousItem = items[index - 1];
    let row = rowsByItem.get(item);
    if (!row || row.previousItem !== previousItem) {
      row = { item, previousItem };
      rowsByItem.set(item, row);
    }
    return row;
  });
}

export function isFirstOfDay({ item, previousItem }: ThreadRow): boolean {
  return !previousItem || !isSameDay(getItemDate(item), getItemDate(previousItem));
}
