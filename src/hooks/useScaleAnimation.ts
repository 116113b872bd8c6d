import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PULSE_SCALE = 1.35;
const TIMING_CONFIG = { duration: 100 };
const SPRING_CONFIG = { duration: 300, dampingRatio: 0.5 };

interface ScaleAnimation {
  scaleStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Shrinks the view while a pressable is held. */
  pressHandlers: { onPressIn: () => void; onPressOut: () => void };
  playPulse: () => void;
}

/** The scale stays 1 when the system asks for reduced motion. */
export function useScaleAnimation(): ScaleAnimation {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  return {
    scaleStyle: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{ scale: isMotionReduced ? 1 : scale.get() }],
    })),
    pressHandlers: {
      onPressIn: () => scale.set(withTiming(PRESSED_SCALE, TIMING_CONFIG)),
      onPressOut: () => scale.set(withTiming(1, TIMING_CONFIG)),
    },
    playPulse: () =>
      scale.set(withSequence(withTiming(PULSE_SCALE, TIMING_CONFIG), withSpring(1, SPRING_CONFIG))),
  };
}
