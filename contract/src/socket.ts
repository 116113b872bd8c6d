export interface ServerToClientEvents {
  /** Status, role, premium or a review result changed: fetch `GET /me` again. */
  'account.changed': () => void;
  /** The session was revoked. The server closes the socket next. */
  'session.ended': () => void;
}

export type ClientToServerEvents = Record<never, never>;
