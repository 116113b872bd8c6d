import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppPressable } from '@/components/AppPressable';
import { useIsRtl } from '@/hooks/useIsRtl';
import { createStyles } from '@/theme';
import { getNearestIndex, getTileOffset, type Offset } from './gridLayout';

/** A shorter touch scrolls the screen or opens the tile's menu. */
const DRAG_DELAY_MS = 250;
const DRAG_SCALE = 1.08;
const TIMING = { duration: 180 };

interface DraggableTileProps {
  /** The stored index. */
  index: number;
  /** The index to draw the tile at, which differs from `index` until a move is saved. */
  displayIndex: number;
  tileCount: number;
  size: number;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
  onDrag: (toIndex: number) => void;
  onDrop: (toIndex: number) => void;
  children: ReactNode;
}

export function DraggableTile({
  index,
  displayIndex,
  tileCount,
  size,
  label,
  isDisabled,
  onPress,
  onDrag,
  onDrop,
  children,
}: DraggableTileProps): ReactElement {
  const styles = useStyles();
  const direction = useIsRtl() ? -1 : 1;
  const dragOffset = useSharedValue<Offset | null>(null);
  const targetIndex = useSharedValue(index);
  // A browser reports the end of a drag as a click too.
  const hasDragged = useRef(false);
  const origin = getTileOffset(index, size);

  function startDrag(): void {
    hasDragged.current = true;
  }

  function handlePress(): void {
    if (!hasDragged.current) {
      onPress();
    }
    hasDragged.current = false;
  }

  const gesture = Gesture.Pan()
    .enabled(!isDisabled && tileCount > 1)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      dragOffset.set(origin);
      targetIndex.set(index);
      scheduleOnRN(startDrag);
    })
    .onUpdate(({ translationX, translationY }) => {
      const offset = { x: origin.x + direction * translationX, y: origin.y + translationY };
      const nearestIndex = getNearestIndex(offset, size, tileCount);
      dragOffset.set(offset);
      if (nearestIndex !== targetIndex.get()) {
        targetIndex.set(nearestIndex);
        scheduleOnRN(onDrag, nearestIndex);
      }
    })
    .onEnd((_event, isCompleted) => {
      dragOffset.set(null);
      scheduleOnRN(onDrop, isCompleted ? targetIndex.get() : index);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const isDragged = dragOffset.get() !== null;
    const { x, y } = dragOffset.get() ?? getTileOffset(displayIndex, size);
    return {
      zIndex: isDragged ? 2 : 1,
      transform: [
        { translateX: isDragged ? direction * x : withTiming(direction * x, TIMING) },
        { translateY: isDragged ? y : withTiming(y, TIMING) },
        { scale: withTiming(isDragged ? DRAG_SCALE : 1, TIMING) },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.tile, { width: size, height: size }, animatedStyle]}>
        <AppPressable
          aria-label={label}
          disabled={isDisabled}
          onPressIn={() => {
            hasDragged.current = false;
          }}
          onPress={handlePress}
          style={styles.fill}
        >
          <View style={styles.content}>{children}</View>
        </AppPressable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: { position: 'absolute', top: 0, start: 0 },
  fill: { flex: 1 },
  content: { flex: 1, overflow: 'hidden', borderRadius: radii.tile, pointerEvents: 'none' },
}));
