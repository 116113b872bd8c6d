import type { Input, Paged } from '@carnation/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isGroupVisible, isViewerInGroup } from '../../access/contentVisibility';
import {
  areGroupMembersVisible,
  isViewerRemovedFromGroup,
  visibleGroupOwnerId,
} from '../../access/groupVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext, ServerContext } from '../../core/context';
import { groups } from '../../db/schema';
import { searchCommunities } from '../communities/repository';

const groupColumns = {
  ...getTableColumns(groups),
  visibleOwnerId: visibleGroupOwnerId,
  isMember: isViewerInGroup(groups.id),
  isRemoved: isViewerRemovedFromGroup,
  canListMembers: areGroupMembersVisible,
};
export type GroupRow = SelectResultFields<typeof groupColumns>;
type NewGroup = typeof groups.$inferInsert;

/** An array makes the member's rows drive the plan, whatever the number of groups. */
function isJoinedBy(memberId: SQLWrapper | string): SQL<boolean> {
  return sql`${groups.id} = any(array(select membership.group_id from group_members membership
    where membership.member_id = ${memberId}))`;
}

export function findGroups(
  context: RequestContext,
  { category, relation, ...search }: Input<'listGroups'>,
): Promise<Paged<GroupRow>> {
  const conditions = [
    isGroupVisible,
    category && eq(groups.category, category),
    relation && { joined: isJoinedBy(viewerId), owned: eq(groups.ownerId, viewerId) }[relation],
  ];
  return searchCommunities(context, 'group', search, conditions, cursorColumns =>
    context.db
      .select({ ...groupColumns, ...cursorColumns })
      .from(groups)
      .$dynamic(),
  );
}

export async function findGroup(
  { db, viewerParams }: RequestContext,
  id: string,
): Promise<GroupRow | undefined> {
  const condition = and(eq(groups.id, id), isGroupVisible);
  const [row] = await db.select(groupColumns).from(groups).where(condition).execute(viewerParams);
  return row;
}

export async function lockJoinedGroups({ db }: ServerContext, memberId: string): Promise<void> {
  await db
    .select({ id: groups.id })
    .from(groups)
    .where(isJoinedBy(memberId))
    .orderBy(groups.id)
    .for('no key update');
}

export async function insertGroup({ db }: ServerContext, group: NewGroup): Promise<void> {
  await db.insert(groups).values(group);
}

export async function updateGroupRow(
  { db }: ServerContext,
  id: string,
  changes: Partial<NewGroup>,
): Promise<void> {
  await db.update(groups).set(changes).where(eq(groups.id, id));
}
