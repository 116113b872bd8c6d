export const safety = {
  title: 'Privacy and safety',
  groups: {
    visibility: 'What others see',
    chats: 'Chats',
    phone: 'On this phone',
    account: 'Your account',
  },
  defaults: {
    title: 'Safe defaults are on',
    active:
      'Your home or your location is in a high-risk country. Unless you choose otherwise, we hide your distance and follow lists, blur your photos and send no notifications.',
    inactive:
      'In a high-risk country we hide your distance and follow lists and blur your photos, unless you’ve set them yourself.',
  },
  switches: {
    hideDistance: { title: 'Show my distance', subtitle: 'Never more exact than 1 km' },
    blurPhotos: { title: 'Blur my photos', subtitle: 'Except for people I follow' },
    hideFollowLists: { title: 'Show my follow lists', subtitle: 'Who I follow and who follows me' },
    hideOnlineState: { title: 'Show when I’m online', subtitle: 'A green dot on my photo' },
    shareReadReceipts: {
      title: 'Share read receipts',
      subtitle: 'Premium members see when I read',
    },
    invisible: { title: 'Invisible visits', subtitle: 'Stay out of visitor lists' },
    isPaused: {
      title: 'Pause my profile',
      subtitle: 'Hide from search, the map and lists. Chats continue.',
    },
    showNotificationPreviews: {
      title: 'Notification previews',
      subtitle: 'Show names and messages',
    },
  },
  lifetimeFootnote:
    'A timer applies to new messages in your new chats, and in existing chats that have none. Either of you can change it in a chat. Turning this off leaves existing chats as they are.',
  appSwitcherFootnote:
    'With a PIN, a neutral icon or the safe defaults, the app’s content is hidden in the app switcher.',
  blocked: { title: 'Blocked members', subtitle: 'You can’t see or message each other' },
  paused: {
    title: 'Your profile is paused',
    message: 'You’re hidden from search, the map and lists. Your chats continue.',
    resume: 'Show my profile again',
  },
  offer: {
    heading: 'Protect this <em>phone</em>',
    message:
      'If someone takes or searches your phone, a PIN, disappearing messages and a neutral icon leave them less to find. All three are free.',
    footnote: 'You can change these at any time in Privacy and safety.',
  },
  pin: {
    title: 'PIN lock',
    subtitle: 'Ask each time the app opens',
    change: 'Change PIN',
    enter: 'Enter your PIN',
    enterCurrent: 'Enter your current PIN',
    choose: 'Choose a PIN',
    chooseMessage: 'You’ll need it to open the app and to sign in. Don’t reuse your phone’s code.',
    repeat: 'Enter it again',
    repeatMessage: 'A forgotten PIN takes 7 days to reset. Your other devices will be signed out.',
    disableMessage: 'This turns the PIN off and signs out your other devices.',
    mismatch: 'The two didn’t match. Choose again.',
    mustDiffer: 'Choose different digits from your PIN.',
    alreadySet: 'Your account already has a PIN. Enter it first.',
    progress: 'Digits entered: {{digitCount}} of {{total}}',
    deleteDigit: 'Delete last digit',
    delayInSeconds_one: 'Too many wrong tries. Wait {{count}} second.',
    delayInSeconds_other: 'Too many wrong tries. Wait {{count}} seconds.',
    delayInMinutes_one: 'Too many wrong tries. Wait {{count}} minute.',
    delayInMinutes_other: 'Too many wrong tries. Wait {{count}} minutes.',
    delayInHours_one: 'Too many wrong tries. Wait {{count}} hour.',
    delayInHours_other: 'Too many wrong tries. Wait {{count}} hours.',
    results: {
      enable: 'PIN lock is on.',
      change: 'Your PIN is changed. If you use a second PIN, set it again.',
      disable: 'PIN lock is off.',
      setDuress: 'Saved.',
      removeDuress: 'This phone has no second PIN now.',
    },
  },
  duress: {
    title: 'Second PIN',
    heading: 'If you’re <em>forced</em> to unlock',
    effect:
      'Enter your second PIN instead of the real one. Without any message, the app signs out, erases its data from this phone and shows a plain sign-in screen. Your account and chats are still there when you sign in again.',
    scope:
      'It works on this phone only, until you sign out or change your PIN. This screen looks the same whether you have one or not.',
    warning:
      'Someone watching may notice that the app has signed out, and erasing data during a search is an offence in some places. Only you can judge what is safer.',
    set: 'Set a second PIN',
    remove: 'Use no second PIN',
    choose: 'Choose a second PIN',
    chooseMessage: 'Pick digits that you won’t type by mistake.',
    repeatMessage: 'From now on, these digits sign you out and clear this phone.',
  },
  lock: {
    forgot: 'Forgot your PIN?',
    forgotMessage:
      'Sign out to erase the app’s data from this phone. When you next sign in, you can ask for a PIN reset, which takes 7 days.',
    resetCancelled:
      'Someone used your e-mail to ask for a PIN reset. We’ve cancelled it. If it wasn’t you, change your e-mail address.',
  },
  icon: {
    title: 'App icon',
    message:
      'Choose what shows on your home screen. With a neutral icon, the sign-in screen doesn’t say what the app is for.',
    names: { default: 'Carnation', notes: 'Notes', calculator: 'Calculator', weather: 'Weather' },
    iosLimits:
      'Your iPhone still shows the name Carnation under the icon, in search and in Settings.',
    androidLimits:
      'The name on your home screen changes too, and the app may close. Your phone’s settings and the app store still show Carnation.',
  },
  devices: {
    title: 'Signed-in devices',
    subtitle: 'See where you’re signed in',
    onlyCurrent: 'Only this phone',
    summary_one: 'This phone and {{count}} other',
    summary_other: 'This phone and {{count}} others',
    message:
      'Sign out a device that you’ve lost or don’t recognise. Set a PIN too, so that your e-mail alone can’t sign it back in.',
    current: 'This phone',
    unknown: 'Unknown device',
    signedIn: 'Signed in {{date}}',
    lastUsed: 'Last used {{date}}',
    signOut: 'Sign out {{name}}',
    confirmTitle: 'Sign out {{name}}?',
    confirmMessage:
      'It loses access to your account now. What it has saved is erased when it next connects.',
  },
  email: {
    title: 'Change e-mail',
    message: 'You sign in with {{email}}. We’ll send a code to the new address to confirm it.',
    label: 'New e-mail address',
    hint: 'Choose one that only you can open.',
    codeLabel: 'Confirmation code',
    changed: 'Your e-mail address is changed.',
  },
} as const;
