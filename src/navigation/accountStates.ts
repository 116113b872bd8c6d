import type { AccountState, RouteName } from './types';

/** The states in which a member sees the tabs. */
export const BROWSING_STATES = ['pending', 'approved'] as const;
export const SIGNED_IN_STATES = ['new', 'rejected', 'banned', ...BROWSING_STATES] as const;
const ALL_STATES = ['signedOut', ...SIGNED_IN_STATES] as const;

export const INITIAL_ROUTES: Record<AccountState, RouteName> = {
  signedOut: 'Welcome',
  new: 'Onboarding',
  rejected: 'Rejected',
  banned: 'Banned',
  pending: 'Tabs',
  approved: 'Tabs',
};

const STATES_BY_ROUTE: Partial<Record<RouteName, readonly AccountState[]>> = {
  Onboarding: ['new'],
  Rejected: ['rejected'],
  Banned: ['banned'],
  EditProfile: ['rejected', ...BROWSING_STATES],
  Rights: ['new', 'rejected', ...BROWSING_STATES],
  LegalDocument: ALL_STATES,
};

/** Returns the states in which route `name` exists when its definition names none. */
export function getDefaultStates(name: RouteName): readonly AccountState[] {
  return STATES_BY_ROUTE[name] ?? BROWSING_STATES;
}
