export const profile = {
  openSettings: 'Open settings',
  location: {
    denied: 'Allow Carnation to use your location in your phone’s settings.',
    unavailable: 'We couldn’t find your position. Check that location is turned on and try again.',
  },
  picker: { title: 'Add a photo', gallery: 'Choose from gallery', camera: 'Take a photo' },
} as const;
