import type { Me } from '@carnation/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AreaParamList } from './routes';

export type TabName = 'Home' | 'Map' | 'Members' | 'Chats' | 'Profile';
export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = AreaParamList & {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  SignInPin: { email: string; code: string; resetAt?: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RouteName = keyof RootStackParamList;
export type RouteArguments = {
  [Name in RouteName]: undefined extends RootStackParamList[Name]
    ? [name: Name, params?: RootStackParamList[Name]]
    : [name: Name, params: RootStackParamList[Name]];
}[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

export type AccountState = Me['status'] | 'signedOut';

export interface ScreenDefinition<Name extends RouteName = RouteName> {
  /** Called when the route opens, so that the screen's modules are not evaluated at launch. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** The account states in which the route exists. Defaults to `BROWSING_STATES`. */
  states?: readonly AccountState[];
  isModeratorOnly?: boolean;
  options?: NativeStackNavigationOptions;
}

export interface TabDefinition {
  getComponent: () => ComponentType;
  useBadgeCount?: () => number;
}

interface SessionComponentDefinition {
  component: ComponentType;
  /** Defaults to `pending` and `approved`. */
  states?: readonly Me['status'][];
}

export interface AreaRoutes {
  screens?: { [Name in RouteName]?: ScreenDefinition<Name> };
  tabs?: Partial<Record<TabName, TabDefinition>>;
  /** Headless components that stay mounted, outside the navigator, while a member is signed in. */
  sessionComponents?: readonly SessionComponentDefinition[];
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
