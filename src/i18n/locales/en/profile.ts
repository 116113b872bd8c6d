export const profile = {
  openSettings: 'Open settings',
  location: {
    denied: 'Allow Carnation to use your location in your phone’s settings.',
    unavailable: 'We couldn’t find your position. Check that location is turned on and try again.',
  },
  fields: {
    displayName: 'Display name',
    birthDate: 'Birth date',
    birthDatePlaceholder: 'Choose a date',
    ageHint: 'Your profile will say you’re {{age}}.',
    identity: 'Identity',
    homeCity: 'Home city',
    homeCityHint: 'You can move it to the city your phone is in. Any other city needs Premium.',
    pronouns: 'Pronouns',
    pronounsPlaceholder: 'For example he/him or they/them',
    bio: 'About you',
    bioPlaceholder: 'What would you like people to know?',
  },
  faceCheck: {
    checking: 'Checking your photo on this phone…',
    oneFace: 'One face found. Looks good.',
    noFace:
      'We can’t see a face in this photo. Please upload a clear, well-lit photo of your face.',
    severalFaces:
      'There’s more than one person in this photo. Please upload a photo of one face: yours.',
    failed: 'We couldn’t check this photo. Please try again or choose another.',
  },
  protection: {
    title: 'Extra privacy where you are',
    message:
      'Unless you choose otherwise, your photos are blurred for people you don’t follow, your distance and follow lists are hidden, and we send no push or e-mail notices.',
    review: 'Review privacy settings',
  },
  edit: { title: 'Edit profile', saved: 'Your profile is saved.' },
  completion: {
    label: 'Your profile is {{percent}}% complete',
    photo: 'Add a clear photo of your face.',
    bio: 'Write a few words about yourself.',
    interests: 'Add interests, so people have something to talk about.',
    pronouns: 'Add your pronouns.',
  },
  links: {
    visitors: 'See who looked at your profile',
    premiumOffer: 'More photos, more filters and no ads',
    premiumUntil: 'Active until {{date}}',
  },
  interests: {
    label: 'Interests',
    hint: '{{selectedCount}} of {{limit}} chosen',
    draft: 'Add your own interest',
    add: 'Add',
    suggestions: {
      travel: 'Travel',
      cooking: 'Cooking',
      film: 'Film',
      music: 'Music',
      books: 'Books',
      running: 'Running',
      hiking: 'Hiking',
      gaming: 'Gaming',
      art: 'Art',
      dancing: 'Dancing',
      drag: 'Drag',
      volunteering: 'Volunteering',
    },
  },
  photos: {
    title: 'Photos',
    hint: 'Tap a photo for options, or hold and drag it. Photo changes save straight away.',
    freeHint: 'Tap your photo to replace it. With Premium you can show up to {{limit}}.',
    saving: 'Saving your photos',
    tile: 'Photo {{position}}, {{state}}',
    add: 'Add photo {{position}}',
    menuTitle: 'Photo {{position}}',
    replace: 'Replace photo',
    makePrimary: 'Make main photo',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    delete: 'Delete photo',
    deleteReplacement: 'Delete and keep the previous photo',
    confirmDelete: { title: 'Delete this photo?', message: 'This can’t be undone.' },
    states: {
      primary: 'Main',
      pending: 'In review',
      rejected: 'Not approved',
      hidden: 'Hidden',
      visible: 'Approved',
    },
    notPrimary: {
      noFace:
        'That would make photo {{position}} your main photo, and we can’t see a face in it. Put a photo of your face first.',
      severalFaces:
        'That would make photo {{position}} your main photo, and it shows more than one person. Put a photo of just you first.',
      failed:
        'We couldn’t check photo {{position}} for a face. Check your connection and try again.',
    },
    notes: {
      rejected: 'Photo {{position}} wasn’t approved',
      rejectedWithoutReason: 'Replace it with another photo.',
      reported: 'Photo {{position}} was reported. It’s hidden until a moderator has looked at it.',
      replacement:
        'Your new photo {{position}} is in review. The previous one stays up until it’s approved.',
      expired: 'Only your main photo is visible. The others are kept, and come back with Premium.',
      renew: 'See Premium',
    },
  },
  picker: { title: 'Add a photo', gallery: 'Choose from gallery', camera: 'Take a photo' },
} as const;
