import type { ClientToServerEvents, ServerToClientEvents } from '@carnation/contract';
import { io } from 'socket.io-client';
import type { Socket } from 'socket.io-client';
import { waitUntil } from '../server/waitUntil';

type EventName = keyof ServerToClientEvents;
type Payload<Name extends EventName> = Parameters<ServerToClientEvents[Name]>[0];

export interface SocketClient {
  socket: Socket<ServerToClientEvents, ClientToServerEvents>;
  /** Every event received so far, oldest first. */
  events: { name: string; payload: unknown }[];
  getPayloads<Name extends EventName>(name: Name): Payload<Name>[];
  /** Resolves to the payload of the oldest `name` event that an earlier call has not returned. */
  waitForEvent<Name extends EventName>(name: Name): Promise<Payload<Name>>;
}

/** Connects as a phone does, with the Bearer header. Rejects with the handshake error. */
export async function connectSocket(serverUrl: string, token: string): Promise<SocketClient> {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    extraHeaders: { Authorization: `Bearer ${token}` },
    reconnection: false,
    forceNew: true,
  });
  const events: SocketClient['events'] = [];
  const returnedCounts = new Map<EventName, number>();
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );

  const getPayloads = <Name extends EventName>(name: Name): Payload<Name>[] =>
    events.filter(event => event.name === name).map(event => event.payload as Payload<Name>);
  return {
    socket,
    events,
    getPayloads,
    async waitForEvent(name) {
      const index = returnedCounts.get(name) ?? 0;
      returnedCounts.set(name, index + 1);
      await waitUntil(`socket event ${name}`, () => getPayloads(name).length > index);
      return getPayloads(name)[index] as Payload<typeof name>;
    },
  };
}
