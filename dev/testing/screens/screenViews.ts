import type { RouteTarget } from '@/navigation/parseLink';
import type { TabName } from '@/navigation/types';
import { SCREEN_CATALOGUE, type ViewDefinition } from './screenCatalogue';
import type { AccountName, ScreenFixtures } from './screenFixtures';
import { toViewStep, type ViewStep } from './viewSteps';

export interface ScreenView {
  /** Such as `Members` or `Members-filters`. */
  name: string;
  routeName: string;
  account: AccountName;
  steps: ViewStep[];
  exitStep?: ViewStep;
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
    ({
      variant,
      account = 'free',
      steps = [],
      exitStep,
      isDialog = false,
      getParams,
    }): ScreenView => ({
      name: variant ? `${routeName}-${variant}` : routeName,
      routeName,
      account,
      isDialog,
      steps: steps.map(toViewStep),
      exitStep: exitStep && toViewStep(exitStep),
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
