export { TINTS, TONE_COLOR_NAMES, type Tint, type Tone } from './colors';
export { createStyles } from './createStyles';
export { ThemeProvider } from './ThemeProvider';
export { MAX_FONT_SCALE, type TextVariant, type Theme } from './tokens';
export { useTheme } from './useTheme';
