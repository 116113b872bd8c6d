import { useEffect, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStyles } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The value that the bar animates from when it mounts. */
  initialProgress?: number;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

function toPercentage(progress: number): number {
  return Math.round(Math.min(Math.max(progress, 0), 1) * 100);
}

export function ProgressBar({
  progress,
  initialProgress = progress,
  label,
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = toPercentage(progress);
  const width = useSharedValue(toPercentage(initialProgress));
  const fillStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` as const }));
  useEffect(() => width.set(withTiming(percentage)), [width, percentage]);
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
