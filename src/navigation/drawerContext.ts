import { createContext, useContext } from 'react';

export const OpenDrawerContext = createContext<(() => void) | null>(null);

export function useOpenDrawer(): () => void {
  const openDrawer = useContext(OpenDrawerContext);
  if (openDrawer === null) {
    throw new Error('useOpenDrawer must be called inside a tab screen');
  }
  return openDrawer;
}
