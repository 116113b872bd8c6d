import {
  DAY_MS,
  getLatestBirthDate,
  isFilterActive,
  NEW_MEMBER_DAY_COUNT,
  PREMIUM_FILTER_NAMES,
} from '@carnation/contract';
import type { Input, NearbyMember, Paged, PagingQuery, SuggestedMember } from '@carnation/contract';
import { requirePremium } from '../../access/premium';
import { getTimeFromNow } from '../../core/clock';
import type { RequestContext } from '../../core/context';
import { InvalidFieldError } from '../../core/errors';
import { mapPage, NIL_UUID } from '../../db/paging';
import type { Job } from '../../jobs/job';
import { toInterestColumns } from '../account/profile';
import { getSearchOrigin, toNearbyMember } from './nearbyMember';
import { decryptCursor, encryptCursor } from './searchCursor';
import { deleteUnusedSearchPoints, findNearestMembers } from './searchRepository';
import type { SearchCriteria } from './searchRepository';

async function listNearestMembers(
  context: RequestContext,
  criteria: SearchCriteria,
  { cursor, limit }: PagingQuery,
): Promise<Paged<NearbyMember>> {
  const start = cursor
    ? decryptCursor(context, cursor)
    : { origin: getSearchOrigin(context.viewer), chord: -1, lat: 0, lng: 0, id: NIL_UUID };
  const { origin } = start;
  const rows = await findNearestMembers(context, criteria, start, limit + 1);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => toNearbyMember(context, row, origin)),
    nextCursor: lastRow ? encryptCursor(context, origin, lastRow) : null,
  };
}

function toSearchCriteria(
  { clock }: RequestContext,
  input: Input<'searchMembers'>,
): SearchCriteria {
  const { query, maxDistanceKm, minAge, maxAge, isOnline, hasStory, identity = [] } = input;
  const interests = toInterestColumns(input.interests ?? []).searchInterests;
  return {
    query,
    maxDistanceKm,
    isOnline,
    hasStory,
    bornOnOrBefore: minAge !== undefined && getLatestBirthDate(minAge, clock.now()),
    bornAfter: maxAge !== undefined && getLatestBirthDate(maxAge + 1, clock.now()),
    identity: identity.length > 0 && identity,
    interests: interests.length > 0 && interests,
    createdAfter:
      input.isNewMember && getTimeFromNow(clock, -NEW_MEMBER_DAY_COUNT * DAY_MS).toISOString(),
  };
}

export async function searchMembers(
  context: RequestContext,
  input: Input<'searchMembers'>,
): Promise<Paged<NearbyMember>> {
  const premiumFilterName = PREMIUM_FILTER_NAMES.find(name => isFilterActive(input[name]));
  if (premiumFilterName) {
    requirePremium(context.viewer, premiumFilterName);
  }
  if (input.minAge && input.maxAge && input.minAge > input.maxAge) {
    throw new InvalidFieldError(
      'maxAge',
      `must be at least minAge ${input.minAge}, received ${input.maxAge}`,
    );
  }
  return listNearestMembers(context, toSearchCriteria(context, input), input);
}

export async function listFollowSuggestions(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<SuggestedMember>> {
  const page = await listNearestMembers(context, { isNotFollowed: true }, paging);
  return mapPage(page, member => ({ ...member, isFollowing: false }));
}

export const deleteUnusedSearchPointsJob: Job = {
  name: 'delete_unused_search_points',
  schedule: '41 3 * * *',
  run: deleteUnusedSearchPoints,
};
