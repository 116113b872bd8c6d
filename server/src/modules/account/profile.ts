import { getAge, MAX_AGE, MIN_AGE, normalizeSearchText } from '@carnation/contract';
import type { Input, Me } from '@carnation/contract';
import { requirePremium } from '../../access/premium';
import { publishEvent } from '../../core/context';
import type { AccountContext, RequestContext } from '../../core/context';
import { ApiError, InvalidFieldError } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { requireKnownCity } from '../cities/directory';
import { requireOwnUpload } from '../uploads/service';
import { getMe } from './me';
import { insertProfilePhoto } from './photoRepository';
import { getAccountRows, insertMember, updateAccount, updateMember } from './repository';
import type { MemberRow } from './repository';

export function toNameColumns(displayName: string): Pick<MemberRow, 'displayName' | 'searchName'> {
  return { displayName, searchName: normalizeSearchText(displayName) };
}

/** Drops interests that differ only in case or accents. Filters are comma-separated, so keys are split at commas. */
export function toInterestColumns(
  interests: string[],
): Pick<MemberRow, 'interests' | 'searchInterests'> {
  const keys = interests.map(normalizeSearchText);
  return {
    interests: interests.filter(
      (interest, index) => keys.indexOf(normalizeSearchText(interest)) === index,
    ),
    searchInterests: [...new Set(keys.flatMap(key => key.split(/ ?, ?/)))].filter(Boolean),
  };
}

function requireAdult({ clock }: AccountContext, birthDate: string): void {
  const age = getAge(birthDate, clock.now());
  if (age < MIN_AGE) {
    throw new InvalidFieldError('birthDate', `must be at least ${MIN_AGE} years ago`, 'underage');
  }
  if (age > MAX_AGE) {
    throw new InvalidFieldError('birthDate', `must be at most ${MAX_AGE} years ago`);
  }
}

export async function submitOnboarding(
  context: AccountContext,
  { displayName, birthDate, identity, homeCityId, photoUrl }: Input<'submitOnboarding'>,
): Promise<Me> {
  const { id, role } = context.viewer;
  requireAdult(context, birthDate);
  requireKnownCity('homeCityId', homeCityId);
  const photo = await requireOwnUpload(context, id, photoUrl);
  // The first moderator has nobody to review them.
  const status = role === 'moderator' ? 'approved' : 'pending';
  const now = context.clock.now();

  await withTransaction(context, async transaction => {
    const profile = { id, ...toNameColumns(displayName), birthDate, identity, homeCityId };
    if (
      !(await insertMember(transaction, {
        ...profile,
        status,
        statusChangedAt: now,
        consentedAt: now,
        createdAt: now,
      }))
    ) {
      throw new ApiError('conflict', 'the account already has a profile');
    }
    await insertProfilePhoto(transaction, {
      id: photo.id,
      memberId: id,
      sortOrder: 0,
      review: status,
      createdAt: now,
    });
  });
  return getMe(context);
}

async function requireAllowedChanges(
  context: RequestContext,
  { birthDate, homeCityId, invisible }: Input<'updateMe'>,
): Promise<void> {
  const { viewer } = context;
  const isApproved = viewer.status === 'approved';
  if (birthDate !== undefined) {
    requireAdult(context, birthDate);
    if (isApproved && birthDate !== (await getAccountRows(context, viewer.id)).member?.birthDate) {
      throw new ApiError(
        'birth_date_locked',
        'birthDate cannot change after the profile is approved',
      );
    }
  }
  if (homeCityId !== undefined) {
    requireKnownCity('homeCityId', homeCityId);
    if (isApproved && homeCityId !== viewer.homeCityId && homeCityId !== viewer.deviceCityId) {
      requirePremium(viewer, 'a homeCityId other than the device city');
    }
  }
  if (invisible) {
    requirePremium(viewer, 'invisible');
  }
}

export async function updateMe(context: RequestContext, input: Input<'updateMe'>): Promise<Me> {
  await requireAllowedChanges(context, input);
  const { language, displayName, interests, ...columns } = input;
  const memberId = context.viewer.id;

  await withTransaction(context, async transaction => {
    await updateMember(transaction, memberId, {
      ...columns,
      ...(displayName && toNameColumns(displayName)),
      ...(interests && toInterestColumns(interests)),
    });
    if (language) {
      await updateAccount(transaction, memberId, { language });
    }
    if (columns.homeCityId) {
      await publishEvent(transaction, 'member.relocated', { memberId });
    }
    if (columns.defaultMessageLifetimeHours) {
      const lifetimeHours = columns.defaultMessageLifetimeHours;
      await publishEvent(transaction, 'member.messageLifetimeSet', { memberId, lifetimeHours });
    }
    if (columns.isPaused !== undefined) {
      await publishEvent(transaction, 'member.visibilityChanged', { memberId });
    }
  });
  return getMe(context);
}
