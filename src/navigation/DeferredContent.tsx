import { createContext, useDeferredValue, type ReactElement, type ReactNode } from 'react';

/** False in the first frame of a route, in which `Screen` renders only its header. */
export const IsContentMountedContext = createContext(true);

interface DeferredContentProps {
  /** No tap opens a navigator's initial route, so its content mounts at once. */
  isInitialRoute: boolean;
  children: ReactNode;
}

/** Lets a route paint its header and start its transition before its content renders. */
export function DeferredContent({ isInitialRoute, children }: DeferredContentProps): ReactElement {
  const isContentMounted = useDeferredValue(true, isInitialRoute);
  return <IsContentMountedContext value={isContentMounted}>{children}</IsContentMountedContext>;
}

/** Defers a tab's header too, because the tab bar already answers the tap. */
export function DeferredTab({ isInitialRoute, children }: DeferredContentProps): ReactNode {
  return useDeferredValue(true, isInitialRoute) ? children : null;
}
