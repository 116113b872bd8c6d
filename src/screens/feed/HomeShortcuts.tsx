import BookHeart from 'lucide-react-native/icons/book-heart';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';

const SHORTCUTS = [
  { route: 'Groups', icon: UsersRound },
  { route: 'Events', icon: CalendarDays },
  { route: 'Pages', icon: Store },
  { route: 'Stories', icon: BookHeart },
  { route: 'Rights', icon: Scale },
] as const;

/** Scrolls only when large text or long labels overflow the row. */
export const HomeShortcuts = memo((): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {SHORTCUTS.map(({ route, icon }) => (
        <AppPressable
          key={route}
          style={styles.shortcut}
          onPress={() => navigation.navigate(route)}
        >
          <IconTile icon={icon} size={52} />
          <AppText variant="captionStrong" tone="default" maxFontSizeMultiplier={1.3}>
            {t(`feed.home.shortcuts.${route}`)}
          </AppText>
        </AppPressable>
      ))}
    </ScrollView>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexGrow: 1, justifyContent: 'space-between', gap: 6, paddingHorizontal: spacing.lg },
  shortcut: { alignItems: 'center', gap: spacing.xs },
}));
