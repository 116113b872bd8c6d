import { endpoints } from '@carnation/contract';
import { matchQuery } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { queryClient } from '@/api/queryClient';
import { getQueryKey } from '@/api/queryKeys';
import { resolveConfirmation } from '@/components/confirmAction';
import { hideNotice } from '@/components/notices';
import { getActiveLanguage, i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import type { RouteTarget } from '@/navigation/parseLink';
import { useAppLock } from '@/stores/appLock';
import { usePreferencesStore } from '@/stores/preferences';
import { ApiError } from '@/utils/apiError';

const ACCOUNT_FILTER = { queryKey: getQueryKey(endpoints.getMe) };

/** Each opens a screen that has no route. */
const actions = {
  lockApp(): void {
    useAppLock.setState({ isLocked: true });
  },

  makeSignInNeutral(): void {
    useAppLock.setState({ isSignInNeutral: true });
  },

  /** Opens a route without its required params, and discards React's one report of the error. */
  crashScreen(): void {
    const logError = console.error;
    console.error = () => {
      console.error = logError;
    };
    navigationRef.resetRoot({ routes: [{ name: 'LegalDocument' }] });
  },

  failAccountQuery(): void {
    const error = new ApiError('unreachable', { message: 'failAccountQuery was called' });
    for (const query of queryClient.getQueryCache().findAll(ACCOUNT_FILTER)) {
      query.setState({ data: undefined, status: 'error', error });
    }
  },

  resetArrivalWarning(): void {
    queryClient.setQueryData(['acknowledgedCountries.arrival'], []);
  },
};

export type DriverAction = keyof typeof actions;

/** Lets the screen tests and `npm run screenshots` open any route without reloading the app. */
export const screenDriver = {
  /** Replaces the navigation state, so that only a new instance of `route` is mounted. */
  showRoute(route: RouteTarget): void {
    hideNotice();
    resolveConfirmation(false);
    useAppLock.setState({ isLocked: false, isSignInNeutral: false });
    navigationRef.resetRoot({ routes: [route] });
  },

  runAction: (action: DriverAction): void => actions[action](),

  /** Returns the text of `key` in the active language, with its placeholders. */
  getTemplate: (key: ParseKeys): string =>
    i18n.getResource(getActiveLanguage(), 'translation', key),

  getRouteName: (): string | undefined =>
    navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined,

  isIdle: (): boolean => queryClient.isFetching() + queryClient.isMutating() === 0,

  /** Removes every cached response except the account's, which the navigator needs. */
  clearCache(): void {
    queryClient.removeQueries({ predicate: query => !matchQuery(ACCOUNT_FILTER, query) });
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
