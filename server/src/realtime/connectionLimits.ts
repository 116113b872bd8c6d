import type { IncomingMessage } from 'node:http';
import type { ServerContext } from '../core/context';
import type { MemberSocket } from './types';

type Connection = MemberSocket['conn'];

const OVERLOAD_RESPONSE =
  'HTTP/1.1 503 Service Unavailable\r\nRetry-After: 1\r\nContent-Length: 0\r\nConnection: close\r\n\r\n';
export const MAX_BUFFERED_PACKET_COUNT = 10_000;

const bufferedPacketCounts = new WeakMap<Connection, number>();

/** Drops a client that does not read. It catches up after reconnecting. */
function countBufferedPacket(this: Connection): void {
  const packetCount = (bufferedPacketCounts.get(this) ?? 0) + 1;
  bufferedPacketCounts.set(this, packetCount);
  if (packetCount === MAX_BUFFERED_PACKET_COUNT) {
    setImmediate(() => this.close(true));
  }
}

function resetBufferedPacketCount(this: Connection): void {
  bufferedPacketCounts.set(this, 0);
}

/** Bounds the number of sockets and the send buffer of each. Requires an attached `io`. */
export function limitConnections({ io: { engine }, config }: ServerContext): void {
  engine.use(({ socket }: IncomingMessage, _response: unknown, next: () => void) => {
    if (engine.clientsCount < config.maxSocketCount) {
      next();
      return;
    }
    // Engine.IO itself can refuse an upgrade only with status 400.
    const destroySocket = (): unknown => socket.destroy();
    socket.on('error', destroySocket).end(OVERLOAD_RESPONSE, destroySocket);
  });
  engine.on('connection', (connection: Connection) => {
    connection.on('packetCreate', countBufferedPacket).on('flush', resetBufferedPacketCount);
  });
}
