import { DAY_MS, MAX_EVENT_DURATION_DAYS } from '@carnation/contract';
import type { AttendanceState, Input, Paged } from '@carnation/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isEventVisible } from '../../access/contentVisibility';
import {
  areAttendeesVisible,
  canManageEvent,
  isEventCreatorVisible,
} from '../../access/eventVisibility';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { arePhotosBlurred, isMemberListed } from '../../access/memberVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext } from '../../core/context';
import { prepareQuery } from '../../db/database';
import { createKeyset } from '../../db/paging';
import { eventAttendees, events, groups, members, pages } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';
import type { StoredPhoto } from '../../storage/photoUrls';

const PREVIEW_ATTENDEE_COUNT = 5;
const keyset = createKeyset(events.startAt, events.id, 'oldestFirst');

const eventColumns = {
  event: events,
  hostName: sql<string | null>`coalesce(${groups.name}, ${pages.name}, ${members.displayName})`,
  areAttendeesVisible,
  canManage: canManageEvent,
  attendanceState: nestSql(sql<AttendanceState | null>`select own.state from event_attendees own
    where own.event_id = ${events.id} and own.member_id = ${viewerId}`),
  hasLaterDates: nestSql(sql<boolean>`exists (select from events later
    where later.series_id = ${events.seriesId} and later.series_index > ${events.seriesIndex} and not later.is_cancelled)`),
  attendeePreview: nestSql(sql<{ avatar: StoredPhoto | null; isBlurred: boolean }[]>`
    select coalesce(json_agg(preview), '[]') from (
      select ${memberSummaryColumns.avatar} as avatar, ${arePhotosBlurred} as "isBlurred"
      from ${eventAttendees} join ${members} on ${members.id} = ${eventAttendees.memberId}
      where ${areAttendeesVisible} and ${eventAttendees.eventId} = ${events.id}
        and ${eventAttendees.state} = 'going' and ${isMemberListed}
      order by ${eventAttendees.updatedAt} desc, ${eventAttendees.memberId} desc
      limit ${sql.raw(String(PREVIEW_ATTENDEE_COUNT))}) preview`),
  ...keyset.columns,
};

export type EventRow = SelectResultFields<typeof eventColumns> & {
  creator: MemberSummaryRow | null;
};
type EventReader = (context: RequestContext, params: object) => Promise<EventRow[]>;

function createEventReader(name: string, condition: SQL): EventReader {
  const getQuery = prepareQuery(name, db =>
    db
      .select({ ...eventColumns, creator: memberSummaryColumns })
      .from(events)
      .leftJoin(groups, eq(groups.id, events.hostGroupId))
      .leftJoin(pages, eq(pages.id, events.hostPageId))
      .leftJoin(members, and(eq(members.id, events.creatorId), isEventCreatorVisible))
      .where(and(condition, isEventVisible))
      .orderBy(...keyset.order)
      .limit(keyset.limit),
  );
  return ({ db, viewerParams }, params) =>
    getQuery(db).execute({ ...viewerParams, ...params }) as Promise<EventRow[]>;
}

const cityIdParam = sql`${sql.placeholder('cityId')}::text`;
const hostIdParam = sql`${sql.placeholder('hostId')}::uuid`;
const isScheduled = sql`not ${events.isCancelled}`;
/** Without `coalesce`, the generic plan expects one match, and so reads and sorts every upcoming event. */
const matchesFilters = sql`coalesce((${cityIdParam} is null or ${events.cityId} = ${cityIdParam})
  and (${hostIdParam} is null or ${events.hostId} = ${hostIdParam}), false)`;

/** `indexCondition` selects the index that the list is read from. */
function createListReader(name: string, indexCondition: SQL): EventReader {
  return createEventReader(
    `list_${name}_events`,
    sql`${indexCondition} and ${keyset.condition}
      and ${events.startAt} < ${sql.placeholder('startsBefore')}::timestamptz
      and ${events.endAt} > ${sql.placeholder('endsAfter')}::timestamptz
      and ${matchesFilters}`,
  );
}

function hasAttendanceState(state: AttendanceState): SQL {
  return sql`${events.id} = any(array(select own.event_id from event_attendees own
    where own.member_id = ${viewerId} and own.state = ${state}))`;
}

const LIST_READERS = {
  all: createListReader('all', isScheduled),
  city: createListReader('city', sql`${events.cityId} = ${cityIdParam} and ${isScheduled}`),
  host: createListReader('host', sql`${events.hostId} = ${hostIdParam} and ${isScheduled}`),
  hosting: createListReader('own', sql`${events.creatorId} = ${viewerId} and ${isScheduled}`),
  invited: createListReader('invited', sql`${hasAttendanceState('invited')} and ${isScheduled}`),
  // Includes cancelled events, so that an attendee sees the cancellation.
  going: createListReader('going', hasAttendanceState('going')),
};
const readEventById = createEventReader('find_event', eq(events.id, sql.placeholder('id')));

export async function findEvent(
  context: RequestContext,
  id: string,
): Promise<EventRow | undefined> {
  const [row] = await readEventById(context, { id, rowLimit: 1 });
  return row;
}

export function findEvents(
  context: RequestContext,
  input: Input<'listEvents'>,
): Promise<Paged<EventRow>> {
  const {
    cityId = null,
    hostId = null,
    endsAfter = context.clock.now(),
    startsBefore = 'infinity',
  } = input;
  const listName = input.relation ?? (hostId ? 'host' : cityId ? 'city' : 'all');
  // No earlier event can still be running, so the index scan of the first page starts here.
  const earliestStart = new Date(endsAfter.getTime() - MAX_EVENT_DURATION_DAYS * DAY_MS);
  const filters = { cityId, hostId, startsBefore, endsAfter };
  return keyset.readPage(input, params =>
    LIST_READERS[listName](context, {
      ...filters,
      ...params,
      cursorTime: input.cursor ? params.cursorTime : earliestStart,
    }),
  );
}
