import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '@/stores/preferences';
import { darkTheme, lightTheme } from './tokens';
import { ThemeContext } from './useTheme';

/** Subscribes to the colour scheme once, on behalf of every styled component. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore(state => state.theme);
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
