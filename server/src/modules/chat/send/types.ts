import type { MessageAck, MessageError } from '@carnation/contract';
import type { MemberSocket } from '../../../realtime/types';
import type { MessageRow } from '../messageRepository';

/** A validated `message.send`. */
export interface SendRequest {
  socket: MemberSocket;
  senderId: string;
  conversationId: string;
  clientId: string;
  text: string;
  photoId: string | null;
}

export type Refusal = Pick<MessageError, 'code' | 'message'> & { retryAfterMs?: number };

export interface CreatedOutcome {
  type: 'created';
  request: SendRequest;
  message: MessageRow;
  recipientId: string;
  senderSequence: number;
  isFirstUnread: boolean;
  /** Set for a text in a conversation without a reply. */
  textHash: string | null;
}

export interface DuplicateOutcome {
  type: 'duplicate';
  request: SendRequest;
  message: Omit<MessageAck, 'clientId'>;
  /** Set if an earlier batch stored the message and the conversation is still active. */
  recipientId?: string;
}

export type SendOutcome =
  | CreatedOutcome
  | DuplicateOutcome
  | { type: 'refused'; request: SendRequest; refusal: Refusal }
  /** Another transaction holds the lock of the conversation or of the sender. */
  | { type: 'deferred'; request: SendRequest };
