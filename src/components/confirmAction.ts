import { create } from 'zustand';
import { i18n } from '@/i18n';

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Closes the open confirmation dialog, if any, and resolves its promise with `isConfirmed`. */
export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

/** Opens a dialog. Resolves to true if the member confirms, and to false on any dismissal. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise(resolve => {
    useConfirmationStore.setState({ confirmation: { ...options, resolve } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}
