import type { AttendanceState, Paged, PagingQuery } from '@carnation/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import { isMemberInvitable } from '../../access/eventVisibility';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { isMemberListed } from '../../access/memberVisibility';
import type { RequestContext, ServerContext } from '../../core/context';
import type { DomainEvents } from '../../core/domainEvents';
import { createKeyset } from '../../db/paging';
import { eventAttendees, follows, members } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';
import type { EventRecord } from './writeRepository';

const attendeeKeyset = createKeyset(eventAttendees.updatedAt, eventAttendees.memberId);
const followerKeyset = createKeyset(follows.createdAt, follows.followerId);

export async function upsertAttendance(
  { db, clock, viewer }: RequestContext,
  eventIds: string[],
  state: AttendanceState,
): Promise<void> {
  const answer = { state, updatedAt: clock.now() };
  await db
    .insert(eventAttendees)
    .values(eventIds.map(eventId => ({ eventId, memberId: viewer.id, ...answer })))
    .onConflictDoUpdate({
      target: [eventAttendees.eventId, eventAttendees.memberId],
      set: answer,
      setWhere: ne(eventAttendees.state, state),
    });
}

/** Resolves to the ids of the members who had neither an invitation nor an answer. */
export async function insertInvitations(
  { db, clock }: ServerContext,
  { memberIds, ...invitation }: DomainEvents['event.invited'],
): Promise<string[]> {
  const sharedValues = { ...invitation, state: 'invited' as const, updatedAt: clock.now() };
  const rows = await db
    .insert(eventAttendees)
    .values(memberIds.map(memberId => ({ ...sharedValues, memberId })))
    .onConflictDoNothing()
    .returning({ memberId: eventAttendees.memberId });
  return rows.map(row => row.memberId);
}

export async function deleteInvitationsBetween(
  { db }: ServerContext,
  memberIds: [string, string],
): Promise<void> {
  await db
    .delete(eventAttendees)
    .where(
      and(
        isAnyId(eventAttendees.memberId, memberIds),
        isAnyId(eventAttendees.inviterId, memberIds),
        eq(eventAttendees.state, 'invited'),
      ),
    );
}

export function findAttendees(
  { db, viewerParams }: RequestContext,
  eventId: string,
  paging: PagingQuery,
): Promise<Paged<MemberSummaryRow>> {
  const isAttendee = and(eq(eventAttendees.eventId, eventId), eq(eventAttendees.state, 'going'));
  return attendeeKeyset.readPage(paging, keysetParams =>
    db
      .select({ ...memberSummaryColumns, ...attendeeKeyset.columns })
      .from(eventAttendees)
      .innerJoin(members, eq(members.id, eventAttendees.memberId))
      .where(and(isAttendee, isMemberListed, attendeeKeyset.condition))
      .orderBy(...attendeeKeyset.order)
      .limit(attendeeKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

export function findInvitees(
  { db, viewer, viewerParams }: RequestContext,
  event: EventRecord,
  paging: PagingQuery,
): Promise<Paged<MemberSummaryRow & { isInvited: boolean }>> {
  const isFollower = event.hostPageId
    ? eq(follows.pageId, event.hostPageId)
    : eq(follows.memberId, viewer.id);
  const isInvited = sql<boolean>`${eventAttendees.state} is not null`;
  return followerKeyset.readPage(paging, keysetParams =>
    db
      .select({ ...memberSummaryColumns, ...followerKeyset.columns, isInvited })
      .from(follows)
      .innerJoin(members, eq(members.id, follows.followerId))
      .leftJoin(
        eventAttendees,
        and(eq(eventAttendees.eventId, event.id), eq(eventAttendees.memberId, members.id)),
      )
      .where(and(isFollower, isMemberListed, isMemberInvitable(event), followerKeyset.condition))
      .orderBy(...followerKeyset.order)
      .limit(followerKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

/** Has one row for each of `memberIds` that the viewer may see. */
export function findInvitability(
  { db, viewerParams }: RequestContext,
  event: EventRecord,
  memberIds: string[],
): Promise<{ isInvitable: boolean }[]> {
  return db
    .select({ isInvitable: isMemberInvitable(event) })
    .from(members)
    .where(and(isAnyId(members.id, memberIds), isMemberListed))
    .execute(viewerParams);
}
