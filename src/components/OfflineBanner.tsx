import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles } from '@/theme';
import { Banner } from './Banner';

export const OfflineBanner = memo(({ message }: { message?: string }): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Banner
      variant="warning"
      icon={WifiOff}
      message={message ?? t('common.offline.banner')}
      style={styles.banner}
    />
  );
});

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginBottom: spacing.sm, paddingVertical: 10, borderRadius: 0 },
}));
