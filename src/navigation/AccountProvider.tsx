import type { ReactElement, ReactNode } from 'react';
import { MeContext, useMeQuery } from '@/api/me';
import { AccountErrorScreen } from '@/screens/auth/AccountErrorScreen';
import { LaunchScreen } from '@/screens/auth/LaunchScreen';
import { useSession } from '@/stores/session';
import { SessionComponents } from './SessionComponents';

interface AccountProviderProps {
  children: ReactNode;
}

function SignedInAccountProvider({ children }: AccountProviderProps): ReactElement {
  const { data: me, error, isPaused, refetch } = useMeQuery();
  if (me === undefined) {
    return error || isPaused ? (
      <AccountErrorScreen error={error} onRetry={refetch} />
    ) : (
      <LaunchScreen />
    );
  }
  return (
    <MeContext value={me}>
      <SessionComponents />
      {children}
    </MeContext>
  );
}

/** Renders `children` once the account state is known, and remounts them for each session. */
export function AccountProvider({ children }: AccountProviderProps): ReactNode {
  const { isRestored, token } = useSession();
  if (!isRestored) {
    return <LaunchScreen />;
  }
  return token === null ? (
    children
  ) : (
    <SignedInAccountProvider key={token}>{children}</SignedInAccountProvider>
  );
}
