import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { createStyles } from '@/theme';
import type { TabDefinition, TabName } from './types';

export interface Tab extends TabDefinition {
  name: TabName;
  icon: LucideIcon;
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

const useZeroCount = (): number => 0;

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { name, icon, useBadgeCount = useZeroCount } = tab;
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useBadgeCount();
  const label = t(`navigation.tabs.${name}`);
  const tone = isSelected ? 'primary' : 'secondary';
  return (
    <AppPressable
      role="tab"
      aria-label={count > 0 ? t('common.labelWithBadge', { label, count }) : label}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}
    >
      <View>
        <Icon icon={icon} size={24} tone={tone} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <AppText variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </AppPressable>
  );
}

interface TabBarProps extends BottomTabBarProps {
  /** In the order of `state.routes`. */
  tabs: Tab[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const selectTab = (tab: Tab, index: number): void => {
    const target = state.routes[index]?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(tab.name);
    }
  };

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => selectTab(tab, index)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  badge: { position: 'absolute', top: -5, start: 16 },
}));
