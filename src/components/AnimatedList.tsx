import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, memo, useContext, useRef, type ReactElement, type Ref } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import {
  EXIT_DURATION_MS,
  MOVE_DURATION_MS,
  useListTransition,
  type ListTransition,
} from '@/hooks/useListTransition';

/** FlashList's default on phones. Its default in a browser renders twice as many hidden rows. */
const DRAW_DISTANCE = 250;

const TransitionContext = createContext<ListTransition | null>(null);

interface AnimatedListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  /** True for a list that grows at its end. It only fades new items in. */
  isThread?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList that fades inserted items in and removed items out, and slides the others. */
export function AnimatedList<Item>({
  data,
  isThread = false,
  ...listProps
}: AnimatedListProps<Item>): ReactElement {
  const { displayedItems, transition } = useListTransition(data, listProps.keyExtractor, isThread);
  return (
    <TransitionContext value={transition}>
      <FlashList
        drawDistance={DRAW_DISTANCE}
        {...listProps}
        data={displayedItems}
        CellRendererComponent={AnimatedCell}
      />
    </TransitionContext>
  );
}

/**
 * Has animated styles only during a transition, so that mounting it starts no worklet. `entering`
 * and `exiting` would not run, because FlashList recycles cells instead of unmounting them.
 */
function AnimatedCell({ index, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const transition = useContext(TransitionContext);
  const key = transition?.keys[index];
  // A cell that is recycled during a transition must not slide in from its previous position.
  const previousIndex = useRef(transition ? -1 : index);
  if (!transition) {
    previousIndex.current = index;
  }

  function getTransitionStyle(): TransitionStyle {
    if (!transition || key === undefined) {
      return null;
    }
    if (transition.insertedKeys.includes(key)) {
      return styles.entering;
    }
    if (transition.removedKeys.includes(key)) {
      return styles.exiting;
    }
    const isRecycled = key !== transition.previousKeys[previousIndex.current];
    return transition.hasMovedItems && !isRecycled ? styles.moving : null;
  }

  return <CellView {...viewProps} transitionStyle={getTransitionStyle()} />;
}

type TransitionStyle = (typeof styles)[keyof typeof styles] | null;

/** Memoised, so that a transition renders only the cells that it animates. */
const CellView = memo(
  ({ style, transitionStyle, ...viewProps }: ViewProps & { transitionStyle: TransitionStyle }) => (
    <Animated.View {...viewProps} style={[style, transitionStyle]} />
  ),
);

const styles = css.create({
  entering: {
    animationName: { from: { opacity: 0, transform: [{ translateY: 12 }] } },
    animationDuration: MOVE_DURATION_MS,
  },
  exiting: {
    animationName: { to: { opacity: 0, transform: [{ scale: 0.96 }] } },
    animationDuration: EXIT_DURATION_MS,
    animationFillMode: 'forwards',
    pointerEvents: 'none',
  },
  moving: {
    transitionProperty: ['top', 'left'],
    transitionDuration: MOVE_DURATION_MS,
  },
});
