export const lightColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  field: '#F5F5F5',
  border: '#E0E0E0',
  divider: '#F0F0F0',
  control: '#8E8E93',
  skeleton: '#EDEDED',
  text: '#000000',
  textBody: '#333333',
  textSecondary: '#666666',
  /** Fill behind `onPrimary` content. Text, icons and outlines use `primaryText`. */
  primary: '#D20236',
  primaryText: '#D20236',
  primaryDisabled: '#E9A9B6',
  onPrimary: '#FFFFFF',
  tint: '#FDF2F5',
  success: '#1A7F37',
  successTint: '#EAF7EE',
  warning: '#6B4E00',
  warningTint: '#FFF4D6',
  danger: '#B00020',
  dangerFill: '#A8071F',
  dangerTint: '#FDEBEC',
  premiumPill: '#5E0B22',
  ownBubble: '#FDEAEF',
  otherBubble: '#F0F0F0',
  scrim: 'rgba(0, 0, 0, 0.55)',
  photoBackdrop: '#000000',
  successOnPhoto: '#5FD68A',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#121212',
  surface: '#1E1E1E',
  field: '#292929',
  border: '#3D3D3D',
  divider: '#2C2C2C',
  control: '#737378',
  skeleton: '#2C2C2C',
  text: '#FFFFFF',
  textBody: '#E6E6E6',
  textSecondary: '#A8A8A8',
  primaryText: '#FF6B8B',
  primaryDisabled: '#5C2130',
  tint: '#3A1620',
  success: '#5FD68A',
  successTint: '#14301E',
  warning: '#F5D27A',
  warningTint: '#382D0E',
  danger: '#FF8F8F',
  dangerTint: '#3D191A',
  ownBubble: '#4A1A28',
  otherBubble: '#292929',
};

/** Maps each foreground tone of text and icons to its colour token. */
export const TONE_COLOR_NAMES = {
  default: 'text',
  body: 'textBody',
  secondary: 'textSecondary',
  primary: 'primaryText',
  brand: 'primary',
  onPrimary: 'onPrimary',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
} as const satisfies Record<string, keyof ThemeColors>;

export type Tone = keyof typeof TONE_COLOR_NAMES;

/** Background and foreground pairs of tinted surfaces, each with a contrast of 4.5 or more. */
export const TINTS = {
  neutral: { background: 'field', tone: 'body' },
  primary: { background: 'tint', tone: 'primary' },
  success: { background: 'successTint', tone: 'success' },
  warning: { background: 'warningTint', tone: 'warning' },
  danger: { background: 'dangerTint', tone: 'danger' },
  premium: { background: 'premiumPill', tone: 'onPrimary' },
} as const satisfies Record<string, { background: keyof ThemeColors; tone: Tone }>;

export type Tint = keyof typeof TINTS;
