import type { AccountStatus, Language } from '@carnation/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { accounts, eventAttendees, events, members } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';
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

/** Finds each member who is invited or going to any of `eventIds`, with the earliest such date. */
export function findEventRecipients(
  { db }: ServerContext,
  eventIds: string[],
): Promise<NewNotification[]> {
  const { memberId, eventId, state } = eventAttendees;
  return db
    .selectDistinctOn([memberId], { recipientId: memberId, subjectId: eventId })
    .from(eventAttendees)
    .innerJoin(events, eq(events.id, eventId))
    .where(and(isAnyId(eventId, eventIds), ne(state, 'declined')))
    .orderBy(memberId, events.startAt);
}
