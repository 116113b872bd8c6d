import { DAY_MS, MAX_EVENT_DURATION_DAYS } from '@carnation/contract';
import {
  and,
  desc,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  not,
  notExists,
  or,
  sql,
} from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isEventVisible, isGroupVisible, isPostVisible } from '../../access/contentVisibility';
import { memberSummaryColumns } from '../../access/memberSummary';
import { isPresenceVisible } from '../../access/presenceVisibility';
import { getTimeFromNow } from '../../core/clock';
import type { RequestContext } from '../../core/context';
import { events, groups, members, posts, presences } from '../../db/schema';

const EXCERPT_LENGTH = 140;

function selectPosition(table: typeof groups | typeof posts | typeof events): {
  id: SQL<string>;
  lat: SQL<number>;
  lng: SQL<number>;
} {
  return { id: sql`${table.id}`, lat: sql`${table.lat}`, lng: sql`${table.lng}` };
}

const memberColumns = { ...memberSummaryColumns, presence: presences };
const groupColumns = {
  ...selectPosition(groups),
  name: groups.name,
  memberCount: groups.memberCount,
};
const postColumns = {
  ...selectPosition(posts),
  excerpt: sql<string>`left(${posts.text}, ${EXCERPT_LENGTH})`,
  createdAt: posts.createdAt,
};
const eventColumns = {
  ...selectPosition(events),
  title: events.title,
  venue: events.venue,
  startAt: events.startAt,
  endAt: events.endAt,
};

export function findMemberPins(
  { db, clock, viewerParams }: RequestContext,
  cityIds: string[],
  rowLimit: number,
): Promise<SelectResultFields<typeof memberColumns>[]> {
  return db
    .select(memberColumns)
    .from(presences)
    .innerJoin(members, eq(members.id, presences.memberId))
    .where(
      and(
        inArray(presences.cityId, cityIds),
        gt(presences.expiresAt, clock.now()),
        isPresenceVisible,
      ),
    )
    .orderBy(desc(presences.expiresAt))
    .limit(rowLimit)
    .execute(viewerParams);
}

export function findGroupPins(
  { db, viewerParams }: RequestContext,
  cityIds: string[],
  rowLimit: number,
): Promise<SelectResultFields<typeof groupColumns>[]> {
  return db
    .select(groupColumns)
    .from(groups)
    .where(and(inArray(groups.cityId, cityIds), isNotNull(groups.lat), isGroupVisible))
    .orderBy(desc(groups.memberCount))
    .limit(rowLimit)
    .execute(viewerParams);
}

export function findPostPins(
  { db, viewerParams }: RequestContext,
  cityIds: string[],
  rowLimit: number,
  createdAfter: Date,
): Promise<SelectResultFields<typeof postColumns>[]> {
  const isOnMap = and(
    isNotNull(posts.lat),
    gt(posts.createdAt, createdAfter),
    not(posts.isSupportPost),
    isNull(posts.eventId),
  );
  return db
    .select(postColumns)
    .from(posts)
    .where(and(inArray(posts.cityId, cityIds), isOnMap, isPostVisible))
    .orderBy(desc(posts.createdAt))
    .limit(rowLimit)
    .execute(viewerParams);
}

const earlierDate = alias(events, 'earlier_date');

/** A weekly event has one pin: its next date. */
export function findEventPins(
  { db, clock, viewerParams }: RequestContext,
  cityIds: string[],
  rowLimit: number,
): Promise<SelectResultFields<typeof eventColumns>[]> {
  const isUpcoming = (date: typeof events | typeof earlierDate): SQL | undefined =>
    and(inArray(date.cityId, cityIds), gt(date.endAt, clock.now()), not(date.isCancelled));
  const earlierDates = db
    .select({ id: earlierDate.id })
    .from(earlierDate)
    .where(
      and(
        eq(earlierDate.seriesId, events.seriesId),
        sql`(${earlierDate.startAt}, ${earlierDate.id}) < (${events.startAt}, ${events.id})`,
        isUpcoming(earlierDate),
      ),
    );
  return db
    .select(eventColumns)
    .from(events)
    .where(
      and(
        isUpcoming(events),
        // No earlier event can still be running, so the index scan starts here.
        gte(events.startAt, getTimeFromNow(clock, -MAX_EVENT_DURATION_DAYS * DAY_MS)),
        or(isNull(events.seriesId), notExists(earlierDates)),
        isEventVisible,
      ),
    )
    .orderBy(events.startAt)
    .limit(rowLimit)
    .execute(viewerParams);
}
