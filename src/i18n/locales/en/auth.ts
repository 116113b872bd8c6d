export const auth = {
  welcome: {
    title: 'Find your people,\nat home and away',
    message: 'Friends, groups and events for gay, bi and queer men and non-binary people.',
    continue: 'Continue with e-mail',
    adultsOnly: 'For adults 18 and over',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  email: {
    title: 'What’s your <em>e-mail</em>?',
    message: 'We’ll send you a code to sign in or join. There’s no password to remember.',
    neutralTitle: 'Sign in',
    neutralMessage: 'Enter your e-mail address and we’ll send you a code.',
    label: 'E-mail address',
    placeholder: 'you@example.com',
    privacy: 'Other members never see your address, and our e-mails are discreet.',
    submit: 'Send code',
  },
  code: {
    title: 'Enter your <em>code</em>',
    message: 'We sent 6 digits to <email/>. They work for 10 minutes.',
    label: 'Sign-in code',
    resendCountdown: 'Send a new code in {{time}}',
    resend: 'Send a new code',
    resent: 'We sent you a new code.',
  },
  pin: {
    message: 'This account is protected by a PIN.',
    codeExpired: 'Your code has expired. Go back and ask for a new one.',
    resetTitle: 'Reset your PIN?',
    resetMessage:
      'To protect your account, this takes 7 days. After that you can sign in with a code alone. Entering the right PIN cancels the reset.',
    resetAction: 'Start the reset',
    resetPending:
      'A reset was requested. From {{time}} you can sign in without the PIN. Entering the right PIN cancels it.',
  },
  signOut: 'Sign out',
} as const;
