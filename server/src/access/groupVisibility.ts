import { sql } from 'drizzle-orm';
import { groups } from '../db/schema';
import { nestSql } from '../db/sqlFragments';
import { isViewerInGroup } from './contentVisibility';
import { isMemberListed, matchesMember } from './memberVisibility';
import { isViewerApproved, viewerId } from './viewer';

export const areGroupMembersVisible = nestSql(
  sql<boolean>`${isViewerApproved} and (${groups.category} <> 'support' or ${isViewerInGroup(groups.id)})`,
);

/** The owner is one of the members, and is withheld wherever the member list would omit them. */
export const visibleGroupOwnerId = nestSql(
  sql<string | null>`case when ${groups.ownerId} = ${viewerId}
    or (${areGroupMembersVisible} and ${matchesMember(groups.ownerId, isMemberListed)})
    then ${groups.ownerId} end`,
);

export const isViewerRemovedFromGroup = nestSql(
  sql<boolean>`exists (select from group_removals removal
    where removal.group_id = ${groups.id} and removal.member_id = ${viewerId})`,
);
