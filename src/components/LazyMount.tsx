import { useState, type ReactNode } from 'react';

interface LazyMountProps {
  isOpen: boolean;
  children: ReactNode;
}

/** Mounts `children` when `isOpen` is first true, and keeps them for their closing animation. */
export function LazyMount({ isOpen, children }: LazyMountProps): ReactNode {
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) {
    setHasOpened(true);
  }
  return hasOpened ? children : null;
}
