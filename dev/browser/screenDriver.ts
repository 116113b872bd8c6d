import { endpoints } from '@carnation/contract';
import { matchQuery } from '@tanstack/react-query';
import { queryClient } from '@/api/queryClient';
import { getQueryKey } from '@/api/queryKeys';
import { resolveConfirmation } from '@/components/confirmAction';
import { hideNotice } from '@/components/notices';
import { navigationRef } from '@/navigation/navigationRef';
import type { RouteTarget } from '@/navigation/parseLink';
import { usePreferencesStore } from '@/stores/preferences';

/** Lets the screen tests and `npm run screenshots` open any route without reloading the app. */
export const screenDriver = {
  /** Replaces the navigation state, so that only a new instance of `route` is mounted. */
  showRoute(route: RouteTarget): void {
    hideNotice();
    resolveConfirmation(false);
    navigationRef.resetRoot({ routes: [route] });
  },

  getRouteName: (): string | undefined => navigationRef.getCurrentRoute()?.name,

  isIdle: (): boolean =>
    navigationRef.isReady() && queryClient.isFetching() + queryClient.isMutating() === 0,

  /** Removes every cached response except the account's, which the navigator needs. */
  clearCache(): void {
    const accountFilter = { queryKey: getQueryKey(endpoints.getMe) };
    queryClient.removeQueries({ predicate: query => !matchQuery(accountFilter, query) });
  },

  setTheme: usePreferencesStore.getState().setTheme,

  disableRetries(): void {
    queryClient.setQueryDefaults([], { retry: false });
  },
};

declare global {
  interface Window {
    screenDriver: typeof screenDriver;
  }
}
