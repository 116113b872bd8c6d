import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { diffListKeys, type ListDiff } from '@/utils/diffListKeys';

export const EXIT_DURATION_MS = 140;
export const MOVE_DURATION_MS = 240;
/** Keeps the cost of a new message independent of the loaded history. */
const THREAD_DIFF_LENGTH = 50;

interface ListChange extends ListDiff {
  previousKeys: string[];
}

export interface ListTransition extends ListChange {
  /** The keys of the displayed items, including the removed ones. */
  keys: string[];
}

interface TransitionState<Item> {
  items: readonly Item[];
  keys: string[];
  /** Each removed item with its former index, in ascending order. */
  exitingEntries: [index: number, item: Item][];
  diff: ListChange | null;
}

/** A thread anchors its scroll position to its end, so that moving its items would jitter. */
function diffThreadKeys(previousKeys: string[], keys: string[]): ListDiff {
  const getNewestKeys = (allKeys: string[]): string[] =>
    allKeys.slice(-THREAD_DIFF_LENGTH).reverse();
  const { insertedKeys } = diffListKeys(getNewestKeys(previousKeys), getNewestKeys(keys));
  return { insertedKeys, removedKeys: [], hasMovedItems: false };
}

/**
 * Returns the items to display, and the running transition, if any. Removed items stay for
 * `EXIT_DURATION_MS`, and the others then have `MOVE_DURATION_MS` to close the gap.
 */
export function useListTransition<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  isThread: boolean,
): { displayedItems: readonly Item[]; transition: ListTransition | null } {
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState((): TransitionState<Item> => ({
    items,
    keys: items.map(getKey),
    exitingEntries: [],
    diff: null,
  }));
  const { keys, exitingEntries, diff } = state;

  function getNextState(): TransitionState<Item> {
    const nextKeys = items.map(getKey);
    if (nextKeys.length === keys.length && nextKeys.every((key, index) => key === keys[index])) {
      return { ...state, items };
    }
    const nextDiff = (isThread ? diffThreadKeys : diffListKeys)(keys, nextKeys);
    const { insertedKeys, removedKeys, hasMovedItems } = nextDiff;
    if (isMotionReduced || !(insertedKeys.length + removedKeys.length > 0 || hasMovedItems)) {
      return { items, keys: nextKeys, exitingEntries: [], diff: null };
    }
    return {
      items,
      keys: nextKeys,
      exitingEntries: [...state.items.entries()].filter(([, item]) =>
        removedKeys.includes(getKey(item)),
      ),
      diff: { ...nextDiff, previousKeys: diff?.previousKeys ?? keys },
    };
  }

  if (items !== state.items) {
    setState(getNextState());
  }

  useEffect(() => {
    if (diff === null) {
      return undefined;
    }
    const isExiting = diff.removedKeys.length > 0;
    const nextDiff = isExiting ? { ...diff, removedKeys: [] } : null;
    const timer = setTimeout(
      () => setState(current => ({ ...current, exitingEntries: [], diff: nextDiff })),
      // A transition starts some frames after its render, and must not be cut short.
      isExiting ? EXIT_DURATION_MS : 2 * MOVE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [diff]);

  const displayedItems = useMemo(
    () =>
      exitingEntries.reduce(
        (list, [index, item]) => [...list.slice(0, index), item, ...list.slice(index)],
        items,
      ),
    [items, exitingEntries],
  );
  const displayedKeys = exitingEntries.length === 0 ? keys : displayedItems.map(getKey);
  const transition = useMemo(() => diff && { ...diff, keys: displayedKeys }, [diff, displayedKeys]);
  return { displayedItems, transition };
}
