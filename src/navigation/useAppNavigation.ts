import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

/** `useNavigation` with the root stack's methods: `push`, `replace` and `popTo`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
