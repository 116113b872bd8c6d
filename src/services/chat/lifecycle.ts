import type { ChatServerEvents } from '@carnation/contract';
import type { Socket } from 'socket.io-client';
import type { ChatContext } from './types';

type Listeners = Partial<ChatServerEvents & { connect(): void }>;

/** Registers socket listeners until the client stops. */
export function addSocketListeners({ socket, signal }: ChatContext, listeners: Listeners): void {
  if (signal.aborted) {
    return;
  }
  const untypedSocket: Socket = socket;
  const entries = Object.entries(listeners);
  entries.forEach(entry => untypedSocket.on(...entry));
  signal.addEventListener('abort', () => entries.forEach(entry => untypedSocket.off(...entry)));
}

export interface Timers {
  /** Replaces the timer with the same `key`. */
  start(key: string, delayMs: number, callback: () => void): void;
  has(key: string): boolean;
  cancel(key: string): void;
  cancelAll(): void;
}

/** Creates keyed timeouts that end when the client stops. */
export function createTimers({ signal }: ChatContext): Timers {
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();
  const timers: Timers = {
    start(key, delayMs, callback) {
      timers.cancel(key);
      if (!signal.aborted) {
        const handleTimeout = (): void => {
          timeouts.delete(key);
          callback();
        };
        timeouts.set(key, setTimeout(handleTimeout, delayMs));
      }
    },
    has: key => timeouts.has(key),
    cancel(key) {
      clearTimeout(timeouts.get(key));
      timeouts.delete(key);
    },
    cancelAll: () => [...timeouts.keys()].forEach(timers.cancel),
  };
  signal.addEventListener('abort', timers.cancelAll);
  return timers;
}
