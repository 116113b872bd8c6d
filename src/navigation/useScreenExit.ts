import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import type { RouteArguments } from './types';

export interface ScreenExit {
  closeScreen: () => void;
  replaceScreen: (...route: RouteArguments) => void;
}

/**
 * Removes the calling screen after asynchronous work. `navigation.goBack` and `navigation.replace`
 * act on the top of the stack, which by then can be another screen.
 */
export function useScreenExit(onExit?: () => void): ScreenExit {
  const navigation = useNavigation();
  const { key } = useRoute();

  function dispatchToOwnRoute(action: NavigationAction): void {
    const state = navigation.getState();
    if (state?.routes.some(route => route.key === key)) {
      onExit?.();
      navigation.dispatch({ ...action, target: state.key });
    }
  }

  return {
    closeScreen: () => dispatchToOwnRoute(CommonActions.goBack()),
    replaceScreen: (...[name, params]) => dispatchToOwnRoute(StackActions.replace(name, params)),
  };
}
