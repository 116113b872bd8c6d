import type { TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '@/theme';
import { useIsRtl } from './useIsRtl';

/** Returns the themed props that every TextInput shares. */
export function useTextInputDefaults(): TextInputProps {
  const { colors, isDark } = useTheme();
  const isRtl = useIsRtl();
  return {
    // Unlike Text, TextInput does not mirror its alignment in a right-to-left layout.
    textAlign: isRtl ? 'right' : undefined,
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.primaryText,
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}
