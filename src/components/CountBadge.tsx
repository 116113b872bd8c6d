import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the label of the enclosing control states the count. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="micro" tone="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
