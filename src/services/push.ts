import type { PushMessage } from '@carnation/contract';

export type PushListener = (message: PushMessage) => Promise<void>;

/** The transport that brings notifications to the phone. */
export interface PushService {
  /** Starts delivery for the current session. Resolves to the token to post as DeviceToken. */
  register(): Promise<string>;
  /** Stops delivery at once, including a request in flight. */
  unregister(): Promise<void>;
  /** Returns the function that unsubscribes. */
  onMessage(listener: PushListener): () => void;
}
