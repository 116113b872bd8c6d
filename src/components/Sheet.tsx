import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import { confirmDiscard } from './confirmAction';
import { OverlayHost } from './OverlayHost';
import { QueuedModal } from './QueuedModal';
import { SheetPanel, type SheetContentProps } from './SheetPanel';

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Called when the member asks to close the sheet. The owner then sets `isOpen` to false. */
  onClose: () => void;
  /** Asks before discarding typed text. */
  isDirty?: boolean;
}

/** A bottom sheet. It is hidden while another screen covers the screen that renders it. */
export function Sheet({
  isOpen,
  onClose,
  isDirty = false,
  ...contentProps
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const isBehindLock = useIsBehindLock();
  const isVisible = useIsFocused() && isOpen && !isBehindLock;
  const [isPanelShown, setIsPanelShown] = useState(false);
  // Locking unmounts the panel without its closing animation.
  if (isBehindLock && isPanelShown) {
    setIsPanelShown(false);
  }
  // The closing animation shows the last content, even if the owner has already cleared it.
  const visibleContentProps = useRef(contentProps);
  if (isVisible) {
    visibleContentProps.current = contentProps;
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  if (!isVisible && !isPanelShown) {
    return null;
  }
  return (
    <QueuedModal
      label={visibleContentProps.current.title ?? t('common.moreOptions')}
      onRequestClose={requestClose}
    >
      <SheetPanel
        {...visibleContentProps.current}
        isOpen={isVisible}
        isShown={isPanelShown}
        onShownChange={setIsPanelShown}
        onRequestClose={requestClose}
      />
      {isVisible && <OverlayHost />}
    </QueuedModal>
  );
}
