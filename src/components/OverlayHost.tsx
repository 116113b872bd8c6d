import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import { ConfirmationDialog } from './ConfirmationDialog';
import { NoticeHost } from './NoticeHost';

const useHostStackStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Renders notices and confirmation dialogs. The app mounts one host and each sheet mounts another,
 * because a native modal covers the root view. Only the most recently mounted host renders.
 */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const isBehindLock = useIsBehindLock();
  const isTopmost = useHostStackStore(({ hostIds }) => hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStackStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => {
      useHostStackStore.setState(({ hostIds }) => ({
        hostIds: hostIds.filter(id => id !== hostId),
      }));
    };
  }, [hostId]);

  if (!isTopmost || isBehindLock) {
    return null;
  }
  return (
    <>
      <NoticeHost />
      <ConfirmationDialog />
    </>
  );
}
