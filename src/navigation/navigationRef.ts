import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import { useAppLock } from '@/stores/appLock';
import { registerSignOutCleanup } from '@/stores/session';
import { parseLink, type RouteTarget } from './parseLink';
import type { RootStackParamList, RouteArguments } from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

let pendingTarget: RouteTarget | null = null;

registerSignOutCleanup(() => {
  pendingTarget = null;
});

/** `navigate` would reuse the open screen, and its input, for the record in `params`. */
function createOpenAction({ name, params }: RouteTarget): NavigationAction {
  const route = navigationRef.getCurrentRoute();
  return route?.name === name && JSON.stringify(route.params) !== JSON.stringify(params)
    ? StackActions.push(name, params)
    : CommonActions.navigate(name, params, { pop: name === 'Tabs' });
}

export function openPendingRoute(): void {
  if (
    pendingTarget !== null &&
    !useAppLock.getState().isLocked &&
    navigationRef.isReady() &&
    navigationRef.getRootState()?.routeNames.includes(pendingTarget.name)
  ) {
    const action = createOpenAction(pendingTarget);
    pendingTarget = null;
    navigationRef.dispatch(action);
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
