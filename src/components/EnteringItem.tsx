import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 220;
const START_OFFSET = 12;

interface EnteringItemProps {
  itemKey: string;
  /** From `useInsertedKeys`. The item deletes its key, so that it enters only once. */
  insertedKeys: Set<string>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades an inserted list item in. An `entering` animation would not run in a recycled cell. */
export function EnteringItem({
  itemKey,
  insertedKeys,
  style,
  children,
}: EnteringItemProps): ReactElement {
  const progress = useSharedValue(insertedKeys.has(itemKey) ? 0 : 1);
  const enteringStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));

  useLayoutEffect(() => {
    if (insertedKeys.delete(itemKey)) {
      progress.set(0);
      progress.set(withTiming(1, { duration: DURATION_MS }));
    }
  }, [insertedKeys, itemKey, progress]);

  return <Animated.View style={[style, enteringStyle]}>{children}</Animated.View>;
}
