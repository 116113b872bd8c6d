import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { showNotice } from '@/components/notices';
import { createStyles } from '@/theme';
import { hasErrorCode } from '@/utils/apiError';
import { ReasonSheet, type ReasonPrompt } from './ReasonSheet';

/** The next item's button mounts at the same position, and must ignore the rest of a double tap. */
const ACTIVATION_DELAY_MS = 400;

interface DecisionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon'
> {
  successMessage: string;
  /** Asks for the reason that `onDecide` receives. */
  reasonPrompt?: ReasonPrompt;
  confirmation?: Parameters<typeof confirmAction>[0];
  onDecide: (reason: string) => Promise<unknown>;
  /** Called after the decision, and also when the item turns out to be decided, changed or deleted. */
  onSettled: () => Promise<unknown>;
}

export function DecisionButton({
  successMessage,
  reasonPrompt,
  confirmation,
  onDecide,
  onSettled,
  ...buttonProps
}: DecisionButtonProps): ReactElement {
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const [isPending, setIsPending] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  async function submitDecision(reason: string): Promise<void> {
    setIsPending(true);
    try {
      await onDecide(reason).then(
        () => showNotice(successMessage),
        error => {
          if (!hasErrorCode(error, 'already_decided', 'review_outdated', 'not_found')) {
            throw error;
          }
        },
      );
      await onSettled();
    } finally {
      setIsPending(false);
    }
  }

  async function handlePress(): Promise<void> {
    if (reasonPrompt) {
      setIsSheetOpen(true);
    } else if (!confirmation || (await confirmAction(confirmation))) {
      await submitDecision('');
    }
  }

  return (
    <>
      <Button
        {...buttonProps}
        isDisabled={!isActive}
        isLoading={isPending}
        onPress={handlePress}
        style={styles.button}
      />
      {reasonPrompt && (
        <ReasonSheet
          {...reasonPrompt}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onSubmit={submitDecision}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1 } }));
