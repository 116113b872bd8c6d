import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.primary },
}));
