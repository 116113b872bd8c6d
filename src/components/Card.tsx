import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '@/theme';
import { AppPressable } from './AppPressable';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'tinted' | 'filled' | 'selected';
  isPadded?: boolean;
  /** Makes the whole card one control, which must not contain another control. */
  onPress?: () => void;
}

export function Card({
  variant = 'outlined',
  isPadded = true,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    isPadded ? styles.padded : styles.clipped,
    style,
  ];
  return onPress ? (
    <AppPressable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: { borderWidth: 1, borderRadius: radii.card },
  outlined: {
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  tinted: { borderColor: colors.tint, backgroundColor: colors.tint },
  filled: { borderColor: colors.field, backgroundColor: colors.field },
  selected: {
    borderColor: colors.primaryText,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1px ${colors.primaryText}`,
  },
  padded: { padding: 14, gap: spacing.sm },
  clipped: { overflow: 'hidden' },
}));
