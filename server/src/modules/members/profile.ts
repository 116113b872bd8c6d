import { getMaxPhotoCount } from '@carnation/contract';
import type { Input, MemberProfile } from '@carnation/contract';
import { isPremiumActive } from '../../access/premium';
import type { RequestContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { toPhoto } from '../../storage/photoUrls';
import { findRanking } from '../challenge/scoreRepository';
import { getCity } from '../cities/directory';
import { getSearchOrigin, toNearbyMember } from './nearbyMember';
import { findVisibleProfile } from './profileRepository';
import type { ProfileRow } from './profileRepository';
import { recordVisit } from './visits';

function toMemberProfile(
  context: RequestContext,
  row: ProfileRow,
  rank: number | null,
): MemberProfile {
  const maxPhotoCount = getMaxPhotoCount(isPremiumActive(row.premiumUntil, context.clock.now()));
  return {
    ...toNearbyMember(context, row, getSearchOrigin(context.viewer)),
    ...row.details,
    photos: row.approvedPhotos.slice(0, maxPhotoCount).map((photo, order) => ({
      ...toPhoto(context, photo, row.isBlurred),
      order,
      isPrimary: order === 0,
    })),
    city: getCity(row.currentCityId),
    rank,
  };
}

export async function getMember(
  context: RequestContext,
  { id }: Input<'getMember'>,
): Promise<MemberProfile> {
  const row = requireFound(await findVisibleProfile(context, id));
  await recordVisit(context, id);
  return toMemberProfile(context, row, (await findRanking(context, id))?.rank ?? null);
}
