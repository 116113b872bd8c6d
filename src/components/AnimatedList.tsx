import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useRef, type ReactElement, type Ref } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import {
  EXIT_DURATION_MS,
  MOVE_DURATION_MS,
  useListTransition,
  type ListTransition,
} from '@/hooks/useListTransition';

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
      <FlashList {...listProps} data={displayedItems} CellRendererComponent={AnimatedCell} />
    </TransitionContext>
  );
}

/**
 * Has animated styles only during a transition, so that mounting it starts no worklet. `entering`
 * and `exiting` would not run, because FlashList recycles cells instead of unmounting them.
 */
function AnimatedCell({ index, style, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const transition = useContext(TransitionContext);
  const key = transition?.keys[index];
  // A cell that is recycled during a transition must not slide in from its previous position.
  const previousIndex = useRef(transition ? -1 : index);
  if (!transition) {
    previousIndex.current = index;
  }

  function getTransitionStyle(): (typeof styles)[keyof typeof styles] | null {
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

  return <Animated.View {...viewProps} style={[style, getTransitionStyle()]} />;
}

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
