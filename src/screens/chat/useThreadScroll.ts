import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type Ref } from 'react';
import { isMessage, type ThreadItem } from './threadItem';

/** Within this fraction of the list's height from its end, the list follows new messages. */
const END_THRESHOLD = 0.4;
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface ThreadScroll {
  listProps: Partial<FlashListProps<ThreadItem>> & { ref: Ref<FlashListRef<ThreadItem>> };
  isAtEnd: boolean;
  scrollToEnd(): void;
}

/** Keeps the newest message in view, unless the member has scrolled back and sent nothing since. */
export function useThreadScroll(items: ThreadItem[]): ThreadScroll {
  const ref = useRef<FlashListRef<ThreadItem>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const scrollToEnd = useCallback(() => ref.current?.scrollToEnd({ animated: false }), []);
  const lastItem = items.at(-1);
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
