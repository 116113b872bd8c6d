import { useEffect, useRef } from 'react';
import { refreshMe, useMe } from '@/api/me';
import { queryClient } from '@/api/queryClient';
import { signOut } from '@/api/session';
import { maintainConnection } from '@/services/realtime/maintainConnection';
import { getSocket } from '@/services/realtime/socket';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/stores/session';
import { useSocketEvent } from './useSocketEvent';

/** Refetches everything when the status, role or premium state changes what the member may see. */
function useRefetchOnAccessChange(): void {
  const { status, role, isPremium } = useMe();
  const accessKey = [status, role, isPremium].join();
  const previousAccessKey = useRef(accessKey);
  useEffect(() => {
    if (previousAccessKey.current !== accessKey) {
      previousAccessKey.current = accessKey;
      void queryClient.invalidateQueries();
    }
  }, [accessKey]);
}

/** Holds the socket open for the session and applies the server's account events. */
export function useAccountSynchronization(): void {
  const services = useServices();
  const token = useSession(session => session.token);
  const isBanned = useMe().status === 'banned';

  useRefetchOnAccessChange();
  useSocketEvent('connect', refreshMe);
  useSocketEvent('account.changed', refreshMe);
  useSocketEvent('session.ended', () => signOut(services));

  useEffect(() => {
    if (token === null || isBanned) {
      return undefined;
    }
    return maintainConnection(getSocket(), {
      token,
      network: services.network,
      onRefused: refusal => (refusal === 'account_banned' ? refreshMe() : signOut(services)),
    });
  }, [token, isBanned, services]);
}
