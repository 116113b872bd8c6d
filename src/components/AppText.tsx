import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  createStyles,
  MAX_FONT_SCALE,
  TONE_COLOR_NAMES,
  useTheme,
  type TextVariant,
  type Tone,
} from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

const DEFAULT_TONES: Partial<Record<TextVariant, Tone>> = {
  body: 'body',
  caption: 'secondary',
  overline: 'secondary',
};

export function AppText({
  variant = 'body',
  tone = DEFAULT_TONES[variant] ?? 'default',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors[TONE_COLOR_NAMES[tone]];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const useStyles = createStyles(theme => ({
  ...theme.typography,
  centered: { textAlign: 'center' },
}));
