export const TEST_LOGINS = [
  { label: 'Free', email: 'sam@carnation.test' },
  { label: 'Premium', email: 'malik@carnation.test' },
  { label: 'Pending', email: 'theo@carnation.test' },
  { label: 'Page owner', email: 'andre@carnation.test' },
  { label: 'Moderator', email: 'robin@carnation.test' },
];
