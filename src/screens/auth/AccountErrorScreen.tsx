import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/api/auth';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { createStyles } from '@/theme';

interface AccountErrorScreenProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Shown when a session exists, but its account is neither cached nor reachable. */
export function AccountErrorScreen({ error, onRetry }: AccountErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const signOut = useSignOut();
  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      footer={<Button variant="text" label={t('auth.signOut')} onPress={signOut} />}
    >
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  content: { justifyContent: 'center' },
}));
