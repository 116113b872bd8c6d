import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { useAppLock } from '@/stores/appLock';
import { registerSignOutCleanup } from '@/stores/session';
import { parseLink, type RouteTarget } from './parseLink';
import type { RootStackParamList, RouteName } from './types';

type RouteArguments = {
  [Name in RouteName]: undefined extends RootStackParamList[Name]
    ? [name: Name, params?: RootStackParamList[Name]]
    : [name: Name, params: RootStackParamList[Name]];
}[RouteName];

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

let pendingTarget: RouteTarget | null = null;

registerSignOutCleanup(() => {
  pendingTarget = null;
});

export function openPendingRoute(): void {
  if (
    pendingTarget !== null &&
    !useAppLock.getState().isLocked &&
    navigationRef.isReady() &&
    navigationRef.getRootState()?.routeNames.includes(pendingTarget.name)
  ) {
    const { name, params } = pendingTarget;
    pendingTarget = null;
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
  }
}

/** Navigates from outside a screen, as soon as a navigator that has the route is mounted. */
export function openRoute(...[name, params]: RouteArguments): void {
  pendingTarget = { name, params };
  openPendingRoute();
}

/** Opens a `carnation://` link like `openRoute`. Ignores any other URL. */
export function openLink(url: string): void {
  pendingTarget = parseLink(url) ?? pendingTarget;
  openPendingRoute();
}
