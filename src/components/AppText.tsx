import { getLanguageDirection, type TextDirection } from '@carnation/contract';
import { memo, type ReactElement } from 'react';
import { I18nManager, Text, type TextProps } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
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
  /** Sets the alignment and the line height. Defaults to the direction of the app's language. */
  textDirection?: TextDirection;
}

const DEFAULT_TONES: Partial<Record<TextVariant, Tone>> = {
  body: 'body',
  caption: 'secondary',
  overline: 'secondary',
};

/** Arabic script has taller ascenders and deeper descenders than the Latin typeface. */
const RTL_LINE_HEIGHT_RATIO = 1.6;

export const AppText = memo(
  ({
    variant = 'body',
    tone = DEFAULT_TONES[variant] ?? 'default',
    isCentered = false,
    textDirection,
    style,
    ...textProps
  }: AppTextProps): ReactElement => {
    const styles = useStyles();
    const { colors, typography } = useTheme();
    const language = useLanguage();
    const direction = textDirection ?? getLanguageDirection(language);
    const { fontSize, lineHeight } = typography[variant];
    const textStyle = {
      color: colors[TONE_COLOR_NAMES[tone]],
      lineHeight: direction === 'rtl' ? Math.round(fontSize * RTL_LINE_HEIGHT_RATIO) : lineHeight,
    };
    return (
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles[variant],
          styles[direction],
          textStyle,
          isCentered && styles.centered,
          style,
        ]}
        {...textProps}
      />
    );
  },
);

const useStyles = createStyles(theme => ({
  ...theme.typography,
  // A native right-to-left layout swaps "left" and "right".
  ltr: { textAlign: I18nManager.isRTL ? 'right' : 'left' },
  rtl: { textAlign: I18nManager.isRTL ? 'left' : 'right' },
  centered: { textAlign: 'center' },
}));
