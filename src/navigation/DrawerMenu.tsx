import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useMe } from '@/api/me';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { createStyles } from '@/theme';
import { DRAWER_SECTIONS } from './drawerEntries';
import { useAppNavigation } from './useAppNavigation';

interface DrawerMenuProps {
  /** A closed menu stays mounted, and neither a screen reader nor the keyboard can reach it. */
  isOpen: boolean;
  onClose: () => void;
}

export function DrawerMenu({ isOpen, onClose }: DrawerMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const navigation = useAppNavigation();
  const routeNames = useNavigationState(state => state.routeNames);
  const sections = DRAWER_SECTIONS.map(entries =>
    entries.filter(({ route }) => routeNames.includes(route)),
  ).filter(entries => entries.length > 0);

  const openProfile = (): void => {
    onClose();
    navigation.navigate('Tabs', { screen: 'Profile' });
  };

  return (
    <SafeAreaView aria-hidden={!isOpen} style={styles.menu}>
      <ScrollView role="navigation" aria-label={t('navigation.menu')}>
        <ListRow
          title={me.displayName ?? ''}
          subtitle={t('navigation.viewProfile')}
          leading={<Avatar photo={me.photos.find(photo => photo.isPrimary)} size={56} />}
          style={styles.profile}
          onPress={isOpen ? openProfile : undefined}
        />
        {sections.map((entries, index) => (
          <View key={index} style={styles.section}>
            {entries.map(({ route, icon }) => (
              <AppPressable
                key={route}
                disabled={!isOpen}
                style={styles.entry}
                onPress={() => navigation.navigate(route)}
              >
                <Icon icon={icon} size={22} tone="primary" />
                <AppText variant="bodyStrong" style={styles.label}>
                  {t(`navigation.entries.${route}`)}
                </AppText>
              </AppPressable>
            ))}
          </View>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  menu: { flex: 1 },
  profile: { paddingVertical: spacing.md },
  section: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
}));
