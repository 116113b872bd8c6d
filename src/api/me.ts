import { endpoints, MINUTE_MS, type Me } from '@carnation/contract';
import { createContext, useContext } from 'react';
import { invalidateEndpoints, setEndpointData } from './cache';
import { useEndpointQuery, type ApiQuery } from './hooks';

export const MeContext = createContext<Me | null>(null);

/** Returns the signed-in account, or null on a screen that is open while signed out. */
export function useOptionalMe(): Me | null {
  return useContext(MeContext);
}

export function useMe(): Me {
  const me = useOptionalMe();
  if (me === null) {
    throw new Error('useMe was called while signed out; call useOptionalMe instead');
  }
  return me;
}

export function useMeQuery(): ApiQuery<'getMe'> {
  return useEndpointQuery(endpoints.getMe, {}, { staleTime: MINUTE_MS });
}

/** The `onSuccess` of every mutation that responds with the account. */
export function storeMe(me: Me): void {
  setEndpointData(endpoints.getMe, {}, me);
}

export function refreshMe(): Promise<void> {
  return invalidateEndpoints(endpoints.getMe);
}
