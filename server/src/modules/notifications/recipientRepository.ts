import type { AccountStatus, Language } from '@carnation/contract';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { BATCH_SIZE } from '../../db/batches';
import { NIL_UUID } from '../../db/paging';
import { accounts, eventAttendees, members } from '../../db/schema';
import type { NewNotification } from './writeRepository';

interface MailRecipient {
  id: string;
  status: AccountStatus;
  email: string;
  language: Language;
}

export async function findMailRecipient(
  { db }: ServerContext,
  id: string,
): Promise<MailRecipient | undefined> {
  const [row] = await db
    .select({
      id: members.id,
      status: members.status,
      email: accounts.email,
      language: accounts.language,
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.id))
    .where(eq(members.id, id));
  return row;
}

export async function findModeratorIds({ db }: ServerContext): Promise<string[]> {
  const rows = await db
    .select({ id: accounts.id })
    .from(accounts)
    .innerJoin(members, eq(members.id, accounts.id))
    .where(and(eq(accounts.role, 'moderator'), eq(members.status, 'approved')));
  return rows.map(row => row.id);
}

/**
 * Finds, in the order of their ids, the next batch of members who are invited or going to any of
 * `eventIds`, each with the first such date.
 */
export async function findEventRecipients(
  { db }: ServerContext,
  eventIds: string[],
  afterMemberId: string = NIL_UUID,
): Promise<NewNotification[]> {
  const { memberId, eventId, state } = eventAttendees;
  const eventIdsByMember = new Map<string, string>();
  // In a join, the planner would expect an average date, and sort all attendees for each batch.
  for (const id of eventIds.toReversed()) {
    const rows = await db
      .select({ memberId })
      .from(eventAttendees)
      .where(and(eq(eventId, id), gt(memberId, afterMemberId), ne(state, 'declined')))
      .orderBy(memberId)
      .limit(BATCH_SIZE);
    rows.forEach(row => eventIdsByMember.set(row.memberId, id));
  }
  return [...eventIdsByMember]
    .map(([recipientId, subjectId]) => ({ recipientId, subjectId }))
    .sort((first, second) => (first.recipientId < second.recipientId ? -1 : 1))
    .slice(0, BATCH_SIZE);
}
