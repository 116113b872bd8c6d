import { createContext, useContext } from 'react';

export const BehindLockContext = createContext(false);

/** True while the calling component is mounted but hidden by the lock screen. */
export function useIsBehindLock(): boolean {
  return useContext(BehindLockContext);
}
