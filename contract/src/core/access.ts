export const MEMBER_STATUSES = ['pending', 'approved', 'rejected', 'banned'] as const;

/** `new` is an account that has signed in and has not submitted a profile. */
export const ACCOUNT_STATUSES = ['new', ...MEMBER_STATUSES] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export const ROLES = ['member', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

const STATUSES_BY_ACCESS_LEVEL = {
  signedIn: ACCOUNT_STATUSES,
  notBanned: ['new', 'pending', 'rejected', 'approved'],
  profileOwner: ['pending', 'rejected', 'approved'],
  reader: ['pending', 'approved'],
  approved: ['approved'],
  moderator: ['approved'],
  banned: ['banned'],
} as const;

export type SessionAccessLevel = keyof typeof STATUSES_BY_ACCESS_LEVEL;
export type AccessLevel = 'public' | SessionAccessLevel;

export function hasAccess(
  account: { status: AccountStatus; role: Role },
  level: SessionAccessLevel,
): boolean {
  const statuses: readonly AccountStatus[] = STATUSES_BY_ACCESS_LEVEL[level];
  return (
    statuses.includes(account.status) && (level !== 'moderator' || account.role === 'moderator')
  );
}
