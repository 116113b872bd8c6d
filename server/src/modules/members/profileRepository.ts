import { and, eq, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { areFollowListsHidden, isFollowing, isMemberVisible } from '../../access/memberVisibility';
import { visibleStory } from '../../access/profileVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext } from '../../core/context';
import { prepareQuery } from '../../db/database';
import { accounts, members, profilePhotos } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';
import { selectPhoto } from '../../storage/photoUrls';
import type { StoredPhoto } from '../../storage/photoUrls';
import { nearbyMemberColumns } from './nearbyMember';

const approvedPhotos = nestSql(sql<StoredPhoto[]>`
  select coalesce(json_agg(${selectPhoto(profilePhotos.id)} order by ${profilePhotos.sortOrder}, ${profilePhotos.createdAt}), '[]')
  from ${profilePhotos}
  where ${profilePhotos.memberId} = ${members.id} and ${profilePhotos.review} = 'approved' and not ${profilePhotos.isHidden}`);

const profileColumns = {
  ...nearbyMemberColumns,
  approvedPhotos,
  premiumUntil: accounts.premiumUntil,
  details: {
    identity: members.identity,
    pronouns: members.pronouns,
    bio: members.bio,
    interests: members.interests,
    followerCount: members.followerCount,
    followingCount: members.followingCount,
    story: visibleStory,
    areFollowListsHidden,
    isFollowing: isFollowing(viewerId, members.id),
    isFollower: isFollowing(members.id, viewerId),
  },
};

export type ProfileRow = SelectResultFields<typeof profileColumns>;

const profileQuery = prepareQuery('find_member_profile', db =>
  db
    .select(profileColumns)
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.id))
    .where(and(eq(members.id, sql.placeholder('memberId')), isMemberVisible)),
);

export async function findVisibleProfile(
  { db, viewerParams }: RequestContext,
  memberId: string,
): Promise<ProfileRow | undefined> {
  const [row] = await profileQuery(db).execute({ ...viewerParams, memberId });
  return row;
}
