import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { memo, useContext, type ReactElement } from 'react';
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

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: Tab;
  isSelected: boolean;
  routeKey: string | undefined;
}

const useZeroCount = (): number => 0;

const TabButton = memo(
  ({ tab, isSelected, routeKey, navigation }: TabButtonProps): ReactElement => {
    const { name, icon, useBadgeCount = useZeroCount } = tab;
    const { t } = useTranslation();
    const styles = useStyles();
    const count = useBadgeCount();
    const label = t(`navigation.tabs.${name}`);
    const tone = isSelected ? 'primary' : 'secondary';

    function selectTab(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: routeKey,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) {
        navigation.navigate(name);
      }
    }

    return (
      <AppPressable
        role="tab"
        aria-label={count > 0 ? t('common.labelWithBadge', { label, count }) : label}
        aria-selected={isSelected}
        style={styles.tab}
        onPress={selectTab}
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
  },
);

interface TabBarProps extends BottomTabBarProps {
  /** In the order of `state.routes`. */
  tabs: Tab[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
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
          routeKey={state.routes[index]?.key}
          navigation={navigation}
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
