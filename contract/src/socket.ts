import type { ChatClientEvents, ChatServerEvents } from './areas/chat';
import type { NotificationServerEvents } from './areas/notifications';
import type { MapClientEvents, MapServerEvents } from './areas/map';

export interface ServerToClientEvents
  extends ChatServerEvents, NotificationServerEvents, MapServerEvents {
  /** Status, role, premium or a review result changed: fetch `GET /me` again. */
  'account.changed': () => void;
  /** The session was revoked. The server closes the socket next. */
  'session.ended': () => void;
}

export type ClientToServerEvents = ChatClientEvents & MapClientEvents;
