import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useIsRtl } from '@/hooks/useIsRtl';
import { createStyles } from '@/theme';
import { AppPressable } from './AppPressable';

const THUMB_SIZE = 22;
const THUMB_OFFSET = 18;
const TRACK_PADDING = 3;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <SwitchIndicator value={value} />
    </AppPressable>
  );
}

/** The track and thumb alone, for a control that has the switch role itself. */
export function SwitchIndicator({ value }: Pick<SwitchProps, 'value'>): ReactElement {
  const styles = useStyles();
  const checkedOffset = useIsRtl() ? -THUMB_OFFSET : THUMB_OFFSET;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? checkedOffset : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  target: { justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
}));
