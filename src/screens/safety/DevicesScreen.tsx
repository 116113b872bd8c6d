import type { DeviceSession } from '@carnation/contract';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceSessions, useRevokeSession } from '@/api/safety';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirmAction } from '@/components/confirmAction';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';

function DeviceCard({ session }: { session: DeviceSession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const revokeSession = useRevokeSession();
  const { id, isCurrent } = session;
  const name = session.deviceName || t('safety.devices.unknown');
  const signInText = t('safety.devices.signedIn', { date: formatDate(session.createdAt) });
  const lastUseText = t('safety.devices.lastUsed', {
    date: formatDate(session.lastUsedAt, 'dateTime'),
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('safety.devices.confirmTitle', { name }),
      message: t('safety.devices.confirmMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeSession.mutateAsync({ id });
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        numberOfLines={2}
        isPadded={false}
        leading={<IconTile icon={Smartphone} size={40} tint={isCurrent ? 'primary' : 'neutral'} />}
        trailing={isCurrent && <Badge label={t('safety.devices.current')} tint="success" />}
        action={
          !isCurrent && (
            <Button
              variant="tinted"
              size="small"
              label={t('auth.signOut')}
              aria-label={t('safety.devices.signOut', { name })}
              onPress={confirmSignOut}
            />
          )
        }
      />
      <AppText variant="caption">{signInText}</AppText>
      {!isCurrent && <AppText variant="caption">{lastUseText}</AppText>}
    </Card>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'safety.devices' });
  const styles = useStyles();
  const sessions = useDeviceSessions();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <PagedList
        query={sessions}
        layout="cards"
        getKey={session => session.id}
        header={<AppText style={styles.message}>{t('message')}</AppText>}
        renderItem={session => <DeviceCard key={session.id} session={session} />}
        empty={<EmptyState icon={Smartphone} title={t('onlyCurrent')} />}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xxs, paddingTop: spacing.xs },
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
