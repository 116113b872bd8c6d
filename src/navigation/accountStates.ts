import type { AccountState, RouteName } from './types';

/** The states in which a member sees the tabs. */
export const BROWSING_STATES = ['pending', 'approved'] as const;
export const SIGNED_IN_STATES = ['new', 'rejected', 'banned', ...BROWSING_STATES] as const;
export const ALL_STATES = ['signedOut', ...SIGNED_IN_STATES] as const;

export const INITIAL_ROUTES: Record<AccountState, RouteName> = {
  signedOut: 'Welcome',
  new: 'Onboarding',
  rejected: 'Rejected',
  banned: 'Banned',
  pending: 'Tabs',
  approved: 'Tabs',
};
