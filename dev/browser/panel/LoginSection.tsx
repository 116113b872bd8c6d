import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { signOut, startSession } from '@/api/session';
import { browserServices } from '../services';
import { callDevApi } from './devApi';
import { PanelSection } from './PanelControls';

export function LoginSection(): ReactElement {
  const logins = useQuery({
    queryKey: ['logins'],
    queryFn: () => callDevApi<{ items: { label: string; email: string }[] }>('/logins'),
  });
  const signIn = useMutation({
    mutationFn: (email: string) => callDevApi<{ token: string }>('/logins', { email }),
    onSuccess: ({ token }) => startSession(browserServices, token),
  });
  return (
    <PanelSection title="Test logins" error={logins.error ?? signIn.error}>
      {logins.data?.items.map(({ label, email }) => (
        <button
          key={email}
          title={email}
          disabled={signIn.isPending}
          onClick={() => signIn.mutate(email)}
        >
          {label}
        </button>
      ))}
      <button onClick={() => signOut(browserServices)}>Signed out</button>
    </PanelSection>
  );
}
