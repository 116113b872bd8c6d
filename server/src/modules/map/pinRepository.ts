import { and, desc, eq, gt, inArray, isNotNull, isNull, not, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isEventVisible, isGroupVisible, isPostVisible } from '../../access/contentVisibility';
import { memberSummaryColumns } from '../../access/memberSummary';
import { isPresenceVisible } from '../../access/presenceVisibility';
import type { RequestContext } from '../../core/context';
import { events, groups, members, posts, presences } from '../../db/schema';

const MAX_PIN_COUNT_PER_TYPE = 5000;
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
    .limit(MAX_PIN_COUNT_PER_TYPE)
    .execute(viewerParams);
}

export function findGroupPins(
  { db, viewerParams }: RequestContext,
  cityIds: string[],
): Promise<SelectResultFields<typeof groupColumns>[]> {
  return db
    .select(groupColumns)
    .from(groups)
    .where(and(inArray(groups.cityId, cityIds), isNotNull(groups.lat), isGroupVisible))
    .orderBy(desc(groups.memberCount))
    .limit(MAX_PIN_COUNT_PER_TYPE)
    .execute(viewerParams);
}

export function findPostPins(
  { db, viewerParams }: RequestContext,
  cityIds: string[],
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
    .limit(MAX_PIN_COUNT_PER_TYPE)
    .execute(viewerParams);
}

/** A weekly event has one pin: its next date. */
export function findEventPins(
  { db, clock, viewerParams }: RequestContext,
  cityIds: string[],
): Promise<SelectResultFields<typeof eventColumns>[]> {
  const seriesKey = sql`coalesce(${events.seriesId}, ${events.id})`;
  return db
    .selectDistinctOn([seriesKey], eventColumns)
    .from(events)
    .where(
      and(
        inArray(events.cityId, cityIds),
        gt(events.endAt, clock.now()),
        not(events.isCancelled),
        isEventVisible,
      ),
    )
    .orderBy(seriesKey, events.startAt)
    .limit(MAX_PIN_COUNT_PER_TYPE)
    .execute(viewerParams);
}
