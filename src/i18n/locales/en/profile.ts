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
  picker: { title: 'Add a photo', gallery: 'Choose from gallery', camera: 'Take a photo' },
} as const;
