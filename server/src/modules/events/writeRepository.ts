import { and, eq, gt, gte, isNull, lte, ne, not, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { isMemberActive, matchesMember } from '../../access/memberVisibility';
import type { ServerContext } from '../../core/context';
import { events } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';

export type EventRecord = typeof events.$inferSelect;
type NewEvent = typeof events.$inferInsert;

function isInSeriesOf(eventId: string): SQL {
  return sql`(${events.id} = ${eventId}
    or ${events.seriesId} = (select origin.series_id from events origin where origin.id = ${eventId}))`;
}

export async function insertEvents({ db }: ServerContext, rows: NewEvent[]): Promise<void> {
  await db.insert(events).values(rows);
}

/** Serialises the writes to a date, or to all dates of its series, until the transaction ends. */
export async function lockEvent(
  { db }: ServerContext,
  eventId: string,
  includesSeries: boolean,
): Promise<void> {
  await db
    .select({ id: events.id })
    .from(events)
    .where(includesSeries ? isInSeriesOf(eventId) : eq(events.id, eventId))
    .orderBy(events.id)
    .for('no key update');
}

/** Finds, in order, the dates from `event` on that are neither past nor cancelled. */
export function findOpenDates(
  { db, clock }: ServerContext,
  event: EventRecord,
  includesLaterDates: boolean,
): Promise<EventRecord[]> {
  return db
    .select()
    .from(events)
    .where(
      and(
        includesLaterDates ? isInSeriesOf(event.id) : eq(events.id, event.id),
        gte(events.seriesIndex, event.seriesIndex),
        gt(events.endAt, clock.now()),
        not(events.isCancelled),
      ),
    )
    .orderBy(events.seriesIndex);
}

export async function updateEvents(
  { db }: ServerContext,
  eventIds: string[],
  changes: Partial<NewEvent>,
): Promise<void> {
  await db.update(events).set(changes).where(isAnyId(events.id, eventIds));
}

/** Deletes every date of the event, without an access check. Does nothing for an unknown `eventId`. */
export async function removeEvent({ db }: ServerContext, eventId: string): Promise<void> {
  await db.delete(events).where(isInSeriesOf(eventId));
}

/**
 * Deletes the past and cancelled events of a member, except those of groups. Deletes all events of a
 * banned or hidden member, which would become visible once they have no creator.
 */
export async function deleteObsoleteEvents(
  { db, clock }: ServerContext,
  creatorId: string,
): Promise<void> {
  const isClosed = or(lte(events.endAt, clock.now()), events.isCancelled);
  const isObsolete = or(
    and(isClosed, ne(events.hostType, 'group')),
    not(matchesMember(creatorId, isMemberActive)),
  );
  await db.delete(events).where(and(eq(events.creatorId, creatorId), isObsolete));
}

/** A cancelled date outlasts its deleted host only so that attendees see the cancellation. */
export async function deleteEndedDetachedEvents({ db, clock }: ServerContext): Promise<void> {
  await db.delete(events).where(and(isNull(events.hostId), lte(events.endAt, clock.now())));
}

/** Does ahead of the deletion what the foreign key would, so that a closed account's events stay visible. */
export async function clearEventCreator({ db }: ServerContext, creatorId: string): Promise<void> {
  await db.update(events).set({ creatorId: null }).where(eq(events.creatorId, creatorId));
}

/** Cancels the open dates whose `column` is `id`. */
export function cancelOpenDates(
  { db, clock }: ServerContext,
  column: 'creatorId' | 'hostId',
  id: string,
): Promise<EventRecord[]> {
  return db
    .update(events)
    .set({ isCancelled: true })
    .where(and(eq(events[column], id), gt(events.endAt, clock.now()), not(events.isCancelled)))
    .returning();
}
