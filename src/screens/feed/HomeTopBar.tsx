import Menu from 'lucide-react-native/icons/menu';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Wordmark } from '@/components/Wordmark';
import { useOpenDrawer } from '@/navigation/drawerContext';
import { createStyles } from '@/theme';
import { NotificationBell } from '../notifications/NotificationBell';

export const HomeTopBar = memo((): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const openDrawer = useOpenDrawer();
  return (
    <View style={styles.bar}>
      <IconButton icon={Menu} label={t('navigation.openMenu')} onPress={openDrawer} />
      <View style={styles.title}>
        <Wordmark />
      </View>
      <NotificationBell />
    </View>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: 6,
  },
  title: { flex: 1, alignItems: 'flex-start' },
}));
