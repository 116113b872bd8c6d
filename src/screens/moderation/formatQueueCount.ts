import { MAX_QUEUE_COUNT } from '@carnation/contract';

export function formatQueueCount(count: number, formatNumber: (value: number) => string): string {
  return count < MAX_QUEUE_COUNT ? formatNumber(count) : `${formatNumber(MAX_QUEUE_COUNT - 1)}+`;
}
