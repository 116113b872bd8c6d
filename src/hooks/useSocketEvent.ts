import type { ServerToClientEvents } from '@carnation/contract';
import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';
import { getSocket } from '@/services/realtime/socket';

interface SocketEvents extends ServerToClientEvents {
  /** Fires after the first connection and after each reconnect. */
  connect: () => void;
  disconnect: () => void;
}

/** Calls the latest `listener` for each `event` while the component is mounted. */
export function useSocketEvent<Event extends keyof SocketEvents>(
  event: Event,
  listener: SocketEvents[Event],
): void {
  const handleEvent = useEffectEvent(listener as (...args: unknown[]) => void);
  useEffect(() => {
    const socket: Socket = getSocket();
    const forwardEvent = (...args: unknown[]): void => handleEvent(...args);
    socket.on<string>(event, forwardEvent);
    return () => {
      socket.off<string>(event, forwardEvent);
    };
  }, [event]);
}
