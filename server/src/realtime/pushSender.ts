import type { SocketServer } from './types';

export interface PushDevice {
  sessionId: string;
  token: string;
  platform: string;
}

export interface PushSender {
  /**
   * Tells each of `devices` to fetch `GET /me/push-message`. The signal has no content, so a
   * transport learns nothing, and a lost or repeated signal does no harm.
   */
  send(context: { io: SocketServer }, devices: PushDevice[]): Promise<void>;
}

export const socketPushSender: PushSender = {
  async send({ io }, devices) {
    devices.forEach(({ sessionId }) => io.to(sessionId).emit('push.changed'));
  },
};
