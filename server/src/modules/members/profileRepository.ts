import type { Paged, PagingQuery } from '@carnation/contract';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import {
  areFollowListsHidden,
  isFollowing,
  isMemberListed,
  isMemberVisible,
} from '../../access/memberVisibility';
import { visibleStory } from '../../access/profileVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext, ServerContext } from '../../core/context';
import { prepareQuery } from '../../db/database';
import { createKeyset } from '../../db/paging';
import type { KeysetRow } from '../../db/paging';
import { accounts, members, profilePhotos, visits } from '../../db/schema';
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

/** Inserts nothing when the member `viewedId` has been deleted in the meantime. */
export async function upsertVisit(
  { db, clock, viewer }: RequestContext,
  viewedId: string,
): Promise<void> {
  const at = clock.now();
  await db
    .insert(visits)
    .select(
      sql`select ${viewer.id}::uuid, ${members.id}, ${at.toISOString()}::timestamptz
      from ${members} where ${members.id} = ${viewedId} for key share`,
    )
    .onConflictDoUpdate({ target: [visits.viewerId, visits.viewedId], set: { at } });
}

const visitKeyset = createKeyset(visits.at, visits.viewerId);

export function findVisitors(
  { db, viewer, viewerParams }: RequestContext,
  visitedAfter: Date,
  paging: PagingQuery,
): Promise<Paged<MemberSummaryRow & KeysetRow>> {
  return visitKeyset.readPage(paging, keysetParams =>
    db
      .select({ ...memberSummaryColumns, ...visitKeyset.columns })
      .from(visits)
      .innerJoin(members, eq(members.id, visits.viewerId))
      .where(
        and(
          eq(visits.viewedId, viewer.id),
          gt(visits.at, visitedAfter),
          isMemberListed,
          visitKeyset.condition,
        ),
      )
      .orderBy(...visitKeyset.order)
      .limit(visitKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

export async function deleteVisitsUntil({ db }: ServerContext, time: Date): Promise<void> {
  await db.delete(visits).where(lte(visits.at, time));
}
