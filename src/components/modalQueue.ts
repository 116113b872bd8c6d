import { create } from 'zustand';

/** UIKit finishes dismissing a view controller asynchronously, also without an animation. */
const NATIVE_DISMISSAL_DELAY_MS = 100;

interface ModalEntry {
  id: string;
  /** The id of the enclosing modal, or null at the root. */
  parentId: string | null;
}

const useModalQueueStore = create<{ entries: ModalEntry[] }>(() => ({ entries: [] }));

/** Appends `entry` to the queue and returns the function that removes it. */
export function enqueueModal(entry: ModalEntry): () => void {
  useModalQueueStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  return () => {
    setTimeout(() => {
      useModalQueueStore.setState(({ entries }) => ({
        entries: entries.filter(candidate => candidate !== entry),
      }));
    }, NATIVE_DISMISSAL_DELAY_MS);
  };
}

export function useIsFirstInModalQueue({ id, parentId }: ModalEntry): boolean {
  return useModalQueueStore(
    ({ entries }) => entries.find(entry => entry.parentId === parentId)?.id === id,
  );
}

export function useHasNestedModal(id: string): boolean {
  return useModalQueueStore(({ entries }) => entries.some(entry => entry.parentId === id));
}

/** Resolves when the next modal has been dismissed, or immediately if none is presented. */
export function waitForModalDismissal(): Promise<void> {
  if (useModalQueueStore.getState().entries.length === 0) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const unsubscribe = useModalQueueStore.subscribe((state, previousState) => {
      if (state.entries.length < previousState.entries.length) {
        unsubscribe();
        resolve();
      }
    });
  });
}
