import type { TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '@/theme';

/** Returns the themed props that every TextInput shares. */
export function useTextInputDefaults(): TextInputProps {
  const { colors, isDark } = useTheme();
  return {
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.primaryText,
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}
