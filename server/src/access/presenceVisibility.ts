import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { members } from '../db/schema';
import { isBlockBetween, isMemberListed } from './memberVisibility';
import { isViewerApproved } from './viewer';

/** The viewer may see the pin of the row of `members`. */
export const isPresenceVisible = sql<boolean>`(${isViewerApproved} and ${isMemberListed})`;

/** The row of `members` may see the pin of `ownerId`. Only an active, unpaused member has a pin. */
export function canSeePresenceOf(ownerId: string): SQL<boolean> {
  return sql<boolean>`(${members.status} = 'approved' and not ${isBlockBetween(ownerId, members.id)})`;
}
