import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type Ref } from 'react';
import { isMessage, type ThreadRow } from './threadItem';

/** Within this fraction of the list's height from its end, the list follows new messages. */
const END_THRESHOLD = 0.4;
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface ThreadScroll {
  listProps: Partial<FlashListProps<ThreadRow>> & { ref: Ref<FlashListRef<ThreadRow>> };
  isAtEnd: boolean;
  scrollToEnd(): void;
}

/** Keeps the newest message in view, unless the member has scrolled back and sent nothing since. */
export function useThreadScroll(rows: ThreadRow[]): ThreadScroll {
  const ref = useRef<FlashListRef<ThreadRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const scrollToEnd = useCallback(() => ref.current?.scrollToEnd({ animated: false }), []);
  const lastItem = rows.at(-1)?.item;
  const pendingId = lastItem && !isMessage(lastItem) ? lastItem.clientId : null;

  useEffect(() => {
    if (pendingId !== null) {
      scrollToEnd();
    }
  }, [pendingId, scrollToEnd]);

  return {
    isAtEnd,
    scrollToEnd,
    listProps: {
      ref,
      maintainVisibleContentPosition: CONTENT_POSITION,
      // The keyboard, a banner and a growing composer all shorten the list.
      onLayout: () => isAtEnd && scrollToEnd(),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
        setIsAtEnd(distance <= layoutMeasurement.height * END_THRESHOLD);
      },
    },
  };
}
