import {
  createContext,
  useContext,
  useEffect,
  useId,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import { enqueueModal, useHasNestedModal, useIsFirstInModalQueue } from './modalQueue';

const ParentModalContext = createContext<string | null>(null);

interface QueuedModalProps {
  /** The accessible name. */
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A transparent modal, presented while mounted. An iOS view controller presents one modal at a
 * time, so a modal waits until its earlier siblings are dismissed. A nested modal does not wait.
 */
export function QueuedModal({
  label,
  onRequestClose,
  children,
}: QueuedModalProps): ReactElement | null {
  const id = useId();
  const parentId = useContext(ParentModalContext);
  const isFirstInQueue = useIsFirstInModalQueue({ id, parentId });
  const hasNestedModal = useHasNestedModal(id);
  // A native modal would cover the lock screen.
  const isBehindLock = useIsBehindLock();

  useEffect(() => {
    Keyboard.dismiss();
    return enqueueModal({ id, parentId });
  }, [id, parentId]);

  if (!isFirstInQueue || isBehindLock) {
    return null;
  }
  return (
    <Modal
      aria-label={label}
      aria-hidden={hasNestedModal}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onRequestClose}>
        <ParentModalContext value={id}>{children}</ParentModalContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
