import type {
  Conversation,
  Endpoint,
  EndpointInput,
  EndpointResponse,
  Message,
  MessageErrorCode,
  Photo,
} from '@carnation/contract';
import type { StoreApi } from 'zustand/vanilla';
import type { LocalPhoto, PhotoPicker } from '../photoPicker';
import type { AppSocket } from '../realtime/socket';
import type { AppStorage } from '../storage';

/** The newest part of a conversation's history, without gaps up to `sequence`. */
export interface Thread {
  conversation: Conversation;
  /** Oldest first. */
  messages: Message[];
  /** Every message and change up to this sequence number has been applied. */
  sequence: number;
  hasOlderMessages: boolean;
  /** When the newest page was last fetched in full, on the device clock. */
  loadedAtMs: number;
}

export interface OutgoingMessage {
  conversationId: string;
  text: string;
  localPhoto?: LocalPhoto;
}

export type FailureCode = Exclude<MessageErrorCode, 'rate'> | 'photo_unavailable';

export interface OutboxEntry extends OutgoingMessage {
  clientId: string;
  /** Orders the outbox independently of the device clock. */
  order: number;
  upload?: Photo;
  /** Set once the message is refused. It is sent again only by `retryMessage`. */
  failureCode?: FailureCode;
}

export interface ChatState {
  threads: Record<string, Thread | undefined>;
  /** The error of the latest request for each thread. */
  errors: Record<string, unknown>;
  /** In sending order. */
  outbox: OutboxEntry[];
  isRateLimited: boolean;
}

export interface ChatOptions {
  memberId: string;
  appVersion: string;
  /** The caller connects and reconnects it. */
  socket: AppSocket;
  storage: AppStorage;
  photoPicker: Pick<PhotoPicker, 'deletePhoto' | 'deleteOrphanedPhotos'>;
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ): Promise<EndpointResponse<E>>;
  uploadPhoto(photo: LocalPhoto): Promise<Photo>;
  createUuid(): string;
}

export interface ChatContext extends ChatOptions {
  store: StoreApi<ChatState>;
  /** Aborted when the client stops. Nothing is sent or written afterwards. */
  signal: AbortSignal;
}
