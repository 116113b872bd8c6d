import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { events, groups, members, pages } from '../db/schema';
import { nestSql } from '../db/sqlFragments';
import { isViewerInGroup } from './contentVisibility';
import { areFollowListsHidden, isFollowing, isMemberListed } from './memberVisibility';
import { isViewerApproved, viewerId } from './viewer';

// The constants read a row of `events` that is left-joined to its hosting `groups` and `pages` rows.

const isViewerInHostGroup = isViewerInGroup(events.hostGroupId);
/** A deleted host may have been a support group. */
const areParticipantsVisible = sql`${events.hostId} is not null
  and (${groups.category} is distinct from 'support' or ${isViewerInHostGroup})`;

export const isEventCreatorVisible = nestSql(
  sql<boolean>`${events.hostType} <> 'page' and ${areParticipantsVisible}
    and (${members.id} = ${viewerId} or ${isMemberListed})`,
);

export const areAttendeesVisible = nestSql(
  sql<boolean>`${isViewerApproved} and ${areParticipantsVisible}`,
);

/** The creator of a group's event loses the right on leaving the group: changes reach its feed. */
export const canManageEvent = nestSql(sql<boolean>`coalesce(
  ${viewerId} in (${events.hostId}, ${groups.ownerId}, ${pages.ownerId})
  or (${events.creatorId} = ${viewerId} and ${isViewerInHostGroup}), false)`);

/** The viewer, who manages `event`, may invite the row of `members` to it. */
export function isMemberInvitable({
  hostPageId,
  hostGroupId,
}: typeof events.$inferSelect): SQL<boolean> {
  if (hostPageId) {
    // An invitation to the owner's personal followers would link the owner to the page.
    return nestSql(sql<boolean>`${isFollowing(members.id, hostPageId)}
      and ${members.id} <> ${viewerId} and not ${areFollowListsHidden}`);
  }
  // An invitation from a support group would tell an outsider that the inviter is a member.
  return nestSql(sql<boolean>`${isFollowing(members.id, viewerId)} and not exists (
    select from groups host where host.id = ${hostGroupId} and host.category = 'support' and not exists (
      select from group_members membership
      where membership.group_id = host.id and membership.member_id = ${members.id}))`);
}
