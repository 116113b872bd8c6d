import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '@/stores/preferences';
import { darkTheme, lightTheme, type Theme } from './tokens';

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore(state => state.theme);
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
