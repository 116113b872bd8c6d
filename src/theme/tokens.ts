import { darkColors, lightColors } from './colors';

export const MAX_FONT_SCALE = 2;

const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
  display: 'YesevaOne-Regular',
} as const;

const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 35 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const;

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  fonts,
  typography,
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: {
    control: 8,
    search: 10,
    tile: 12,
    bubble: 14,
    card: 16,
    sheet: 20,
    chip: 30,
    round: 999,
  },
  sizes: { touchTarget: 44, control: 50, header: 56, tabBar: 64, floatingButtonClearance: 96 },
  shadows: {
    card: '0 1px 4px rgba(0, 0, 0, 0.05)',
    raised: '0 4px 14px rgba(0, 0, 0, 0.2)',
  },
  gradients: {
    brand: ['#6C011C', '#D20236'],
    premium: ['#D20236', '#E60076'],
    photoScrim: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.85)'],
  } as const,
};

export type Theme = typeof lightTheme;
export type TextVariant = keyof typeof typography;

export const darkTheme: Theme = { ...lightTheme, isDark: true, colors: darkColors };
