import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '@/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

type Transform = { scale: number; x: number; y: number };

interface ZoomableViewProps {
  /** Width divided by height of the content, which is fitted into the view. */
  aspectRatio: number;
  children: ReactNode;
}

/** Fills its parent and lets the member pinch, double-tap and pan `children`. */
export function ZoomableView({ aspectRatio, children }: ZoomableViewProps): ReactElement {
  const styles = useStyles();
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  const clampToViewport = ({ scale, x, y }: Transform): Transform => {
    'worklet';
    const { width, height } = viewport.get();
    const contentWidth = Math.min(width, height * aspectRatio) * scale;
    const maxX = Math.max(0, (contentWidth - width) / 2);
    const maxY = Math.max(0, (contentWidth / aspectRatio - height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  const getZoomedTransform = (
    requestedScale: number,
    focalX: number,
    focalY: number,
  ): Transform => {
    'worklet';
    const current = transform.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const scaleRatio = scale / current.scale;
    const offsetX = focalX - viewport.get().width / 2;
    const offsetY = focalY - viewport.get().height / 2;
    return clampToViewport({
      scale,
      x: offsetX - (offsetX - current.x) * scaleRatio,
      y: offsetY - (offsetY - current.y) * scaleRatio,
    });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getZoomedTransform(transform.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampToViewport({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, x, y)));
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(() => ({
  content: { flex: 1, pointerEvents: 'none' },
}));
