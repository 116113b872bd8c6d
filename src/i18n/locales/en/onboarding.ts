export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  submit: 'Send for review',
  readRights: 'Rights by country',
  name: {
    title: 'What’s your <em>name</em>?',
    message: 'This is what other members see. A first name or a nickname is fine.',
  },
  birthDate: {
    title: 'When’s your <em>birthday</em>?',
    message:
      'Carnation is for adults. Others see only your age, and the date can’t change once you’re approved.',
  },
  identity: {
    title: 'How do you <em>identify</em>?',
    message: 'Pick what fits best today. It shows on your profile, and you can change it any time.',
  },
  city: {
    title: 'Where is <em>home</em>?',
    message: 'We’ll start you off with the people, groups and events there.',
    hint: 'Not in the list? Choose the nearest large city.',
    privacy:
      'Where being queer can put you at risk, we blur your photos and hide your distance from the start.',
  },
  photo: {
    title: 'Add a photo of <em>you</em>',
    message: 'A moderator reviews every profile before it appears.',
    add: 'Add your photo',
    change: 'Change your photo',
    choose: 'Choose a photo',
    chooseAnother: 'Choose another photo',
    guidelines: {
      alone: 'Just you',
      light: 'Good light',
      noGroups: 'No groups',
      noSunglasses: 'No shades',
    },
  },
  consent: {
    title: 'One last <em>thing</em>',
    message: 'Location is up to you. The two boxes below are needed to join.',
    hasAcceptedTerms: 'I accept the terms and the community rules.',
    hasConsentedToProcessing:
      'I agree that Carnation stores my sexual orientation or gender identity and shows it to other members. I can withdraw this by deleting my account.',
    missing: 'Tick both boxes to join.',
    documents: { terms: 'Terms', rules: 'Community rules', privacy: 'Privacy notice' },
  },
  location: {
    allow: 'Allow location',
    undetermined: {
      title: 'See who’s nearby',
      message: 'We keep only an area of about 1 km, never your exact position.',
    },
    granted: {
      title: 'Location is on',
      message: 'We keep only an area of about 1 km. You’re on the map only when you choose to be.',
    },
    denied: { title: 'Location is off', message: 'That’s fine. We’ll use your home city instead.' },
    blocked: {
      title: 'Location is off',
      message: 'We’ll use your home city instead. You can allow location in your phone’s settings.',
    },
  },
  pending: {
    title: 'Your profile is in <em>review</em>',
    message: 'Thanks for joining. A moderator looks at every new profile by hand.',
    hidden: {
      title: 'Members can’t see you yet',
      message: 'Only moderators see your profile for now.',
    },
    browse: { title: 'Have a look around', message: 'Read posts, profiles, groups and events.' },
    approval: { title: 'Then join in', message: 'Chat, post and follow once you’re approved.' },
    dismiss: 'Start browsing',
  },
  approved: {
    title: 'Welcome to Carnation',
    message: 'Your profile is approved. You can now chat, post and follow.',
  },
  rejected: {
    title: 'Not approved <em>yet</em>',
    reason: 'What the moderator said',
    message: 'Correct your details if you need to, then send a new photo. We’ll take another look.',
    editProfile: 'Correct my profile',
  },
  signOut: {
    title: 'Sign out?',
    message: 'You can sign in again with your e-mail address.',
    draftMessage: 'What you’ve entered so far won’t be saved.',
  },
  banner: {
    pending: {
      title: 'We’re reviewing your profile',
      message: 'Look around in the meantime. You can chat, post and follow once it’s approved.',
    },
    hidden: {
      title: 'Your profile is hidden for now',
      message:
        'It was reported, and a moderator is taking a look. You can carry on with your chats, but not start new ones.',
    },
  },
} as const;
