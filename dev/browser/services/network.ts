import type { NetworkService } from '@/services/network';
import { usePreviewControls } from './previewControls';

export const network: NetworkService = {
  subscribe(listener) {
    let wasOnline: boolean | undefined;
    const notifyOnChange = (): void => {
      const isOnline = navigator.onLine && !usePreviewControls.getState().isOffline;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    };
    const unsubscribeFromControls = usePreviewControls.subscribe(notifyOnChange);
    window.addEventListener('online', notifyOnChange);
    window.addEventListener('offline', notifyOnChange);
    notifyOnChange();
    return () => {
      unsubscribeFromControls();
      window.removeEventListener('online', notifyOnChange);
      window.removeEventListener('offline', notifyOnChange);
    };
  },
};
