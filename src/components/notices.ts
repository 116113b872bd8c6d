import { create } from 'zustand';
import { getErrorMessage } from '@/utils/errorMessage';
import type { BannerVariant } from './Banner';
import type { ButtonAction } from './Button';

interface NoticeOptions {
  /** Defaults to "success". */
  variant?: BannerVariant;
  title?: string;
  action?: ButtonAction;
}

interface Notice extends NoticeOptions {
  message: string;
}

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** Shows `message` at the top of the screen for a few seconds, replacing the current notice. */
export function showNotice(message: string, options: NoticeOptions = {}): void {
  useNoticeStore.setState({ notice: { message, variant: 'success', ...options } });
}

export function showErrorNotice(error: unknown): void {
  showNotice(getErrorMessage(error), { variant: 'danger' });
}

export function hideNotice(): void {
  useNoticeStore.setState({ notice: null });
}
