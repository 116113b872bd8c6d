import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { queryClient } from '@/api/queryClient';
import { recordRenderError } from '@/stores/recentErrors';
import { CrashNavigator } from './CrashNavigator';

/** A cached response may have caused the error, and would cause it again. */
function discardInactiveQueries(): void {
  queryClient.removeQueries({ type: 'inactive' });
}

/** Replaces `children` with the crash screen after a render error. Restart mounts them anew. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary
      FallbackComponent={CrashNavigator}
      onError={recordRenderError}
      onReset={discardInactiveQueries}
    >
      {children}
    </ErrorBoundary>
  );
}
