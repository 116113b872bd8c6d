import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { createStyles } from '@/theme';

interface DirectoryTabsProps<Value> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function DirectoryTabs<Value>({
  tabs,
  value,
  onChange,
}: DirectoryTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map(tab => (
        <AppPressable
          key={tab.label}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.selected]}
        >
          <AppText
            variant="bodyStrong"
            tone={tab.value === value ? 'primary' : 'secondary'}
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {tab.label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  tabList: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.background,
  },
  selected: { borderBottomColor: colors.primaryText },
}));
