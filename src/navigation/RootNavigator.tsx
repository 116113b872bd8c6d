import { getLanguageDirection, hasAccess, type Me } from '@carnation/contract';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { useOptionalMe } from '@/api/me';
import { SignedOutScreen } from '@/screens/auth/SignedOutScreen';
import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { SignInEmailScreen } from '@/screens/auth/SignInEmailScreen';
import { SignInPinScreen } from '@/screens/auth/SignInPinScreen';
import { ArrivalWarning } from '@/screens/rights/ArrivalWarning';
import { BROWSING_STATES, INITIAL_ROUTES } from './accountStates';
import { DeferredContent } from './DeferredContent';
import { ignoreRepeatedPush } from './ignoreRepeatedPush';
import { MainDrawer } from './MainDrawer';
import { navigationRef, openPendingRoute } from './navigationRef';
import { AREAS } from './routes';
import type { AreaRoutes, RootStackParamList, RouteName, ScreenDefinition } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

const shellRoutes: AreaRoutes = {
  screens: {
    Welcome: { getComponent: () => SignedOutScreen, states: ['signedOut'] },
    SignInEmail: { getComponent: () => SignInEmailScreen, states: ['signedOut'] },
    SignInCode: { getComponent: () => SignInCodeScreen, states: ['signedOut'] },
    SignInPin: { getComponent: () => SignInPinScreen, states: ['signedOut'] },
    Tabs: { getComponent: () => MainDrawer },
  },
};

const SCREENS = [shellRoutes, ...AREAS].flatMap(
  area => Object.entries(area.screens ?? {}) as [RouteName, ScreenDefinition][],
);

function getAvailableScreens(me: Me | null): typeof SCREENS {
  const isModerator = me !== null && hasAccess(me, 'moderator');
  return SCREENS.filter(
    ([, { states = BROWSING_STATES, isModeratorOnly }]) =>
      states.includes(me?.status ?? 'signedOut') && (isModerator || !isModeratorOnly),
  );
}

const renderScreenLayout: ComponentProps<typeof Stack.Navigator>['screenLayout'] = ({
  navigation,
  children,
}) => <DeferredContent isInitialRoute={!navigation.canGoBack()}>{children}</DeferredContent>;

export function RootNavigator(): ReactElement {
  const me = useOptionalMe();
  const direction = getLanguageDirection(useLanguage());
  const theme = useNavigationTheme();
  const initialRouteName = INITIAL_ROUTES[me?.status ?? 'signedOut'];
  return (
    // The key discards the history when a change of account state changes the initial route.
    <NavigationContainer
      key={initialRouteName}
      ref={navigationRef}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
      onReady={openPendingRoute}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        UNSTABLE_router={ignoreRepeatedPush}
      >
        {getAvailableScreens(me).map(([name, { getComponent, options }]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
        ))}
      </Stack.Navigator>
      {initialRouteName === 'Tabs' && <ArrivalWarning />}
    </NavigationContainer>
  );
}
