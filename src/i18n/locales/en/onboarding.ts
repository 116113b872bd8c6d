export const onboarding = {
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
