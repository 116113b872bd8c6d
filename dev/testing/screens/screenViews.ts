import type { RouteTarget } from '@/navigation/parseLink';
import type { TabName } from '@/navigation/types';
import { SCREEN_CATALOGUE, type ViewDefinition, type ViewStep } from './screenCatalogue';
import type { AccountName, ScreenFixtures } from './screenFixtures';

export interface ScreenView {
  /** Such as `Members` or `Members-filters`. */
  name: string;
  routeName: string;
  account: AccountName;
  steps: (Exclude<ViewStep, string | RegExp> | { role: 'button'; name: string | RegExp })[];
  isDialog: boolean;
  getRoute(fixtures: ScreenFixtures): RouteTarget;
}

const TABS: Record<TabName, true> = {
  Home: true,
  Map: true,
  Members: true,
  Chats: true,
  Profile: true,
};

export const SCREEN_VIEWS = Object.entries<ViewDefinition<object | undefined>[]>(
  SCREEN_CATALOGUE,
).flatMap(([routeName, definitions]) =>
  definitions.map(
    ({ variant, account = 'free', steps = [], isDialog = false, getParams }): ScreenView => ({
      name: variant ? `${routeName}-${variant}` : routeName,
      routeName,
      account,
      isDialog,
      steps: steps.map(step =>
        typeof step === 'string' || step instanceof RegExp ? { role: 'button', name: step } : step,
      ),
      getRoute: fixtures =>
        routeName in TABS
          ? { name: 'Tabs', params: { screen: routeName } }
          : { name: routeName, params: getParams?.(fixtures) },
    }),
  ),
);

export const VIEWS_BY_ACCOUNT = [...new Set(SCREEN_VIEWS.map(view => view.account))].map(
  account => ({
    account,
    views: SCREEN_VIEWS.filter(view => view.account === account),
  }),
);
