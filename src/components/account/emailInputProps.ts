export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  autoFocus: true,
  inputMode: 'email',
  enterKeyHint: 'send',
} as const;
