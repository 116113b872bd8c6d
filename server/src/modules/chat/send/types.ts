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
}

export interface DuplicateOutcome {
  type: 'duplicate';
  request: SendRequest;
  message: Omit<MessageAck, 'clientId'>;
  /** Set if the conversation is still active. */
  recipientId: string | null;
}

export type SendOutcome =
  | CreatedOutcome
  | DuplicateOutcome
  | { type: 'refused'; request: SendRequest; refusal: Refusal }
  /** Another transaction was writing to the conversation, or a message of the sender. */
  | { type: 'deferred'; request: SendRequest };
