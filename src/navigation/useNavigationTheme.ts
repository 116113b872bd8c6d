import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '@/theme';

export function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.primary,
      },
    }),
    [isDark, colors],
  );
}
