import { hasEventEnded } from '@carnation/contract';
import type { CommunityEvent, Input, Paged } from '@carnation/contract';
import { toMemberSummary } from '../../access/memberSummary';
import type { RequestContext, ServerContext } from '../../core/context';
import { ApiError, requireFound } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { toPhoto } from '../../storage/photoUrls';
import { getCity } from '../cities/directory';
import { findEvent, findEvents } from './readRepository';
import type { EventRow } from './readRepository';
import { lockEvent } from './writeRepository';
import type { EventRecord } from './writeRepository';

function toEvent(context: ServerContext, { event, ...row }: EventRow): CommunityEvent {
  return {
    id: event.id,
    title: event.title,
    description: event.description,
    startAt: event.startAt.toISOString(),
    endAt: event.endAt.toISOString(),
    venue: event.venue,
    lat: event.lat,
    lng: event.lng,
    cityId: event.cityId,
    city: getCity(event.cityId),
    hostType: event.hostType,
    hostId: event.hostId,
    hostName: row.hostName,
    creator: row.creator && toMemberSummary(context, row.creator),
    attendeeCount: event.attendeeCount,
    attendeePhotos: row.attendeePreview.map(
      ({ avatar, isBlurred }) => avatar && toPhoto(context, avatar, isBlurred),
    ),
    areAttendeesVisible: row.areAttendeesVisible,
    attendanceState: row.attendanceState,
    seriesId: event.seriesId,
    hasLaterDates: row.hasLaterDates,
    canManage: row.canManage,
    isCancelled: event.isCancelled,
    isPast: hasEventEnded(event, context.clock.now()),
    hidden: event.isHidden,
  };
}

export async function getEvent(
  context: RequestContext,
  { id }: Input<'getEvent'>,
): Promise<CommunityEvent> {
  return toEvent(context, requireFound(await findEvent(context, id)));
}

export async function listEvents(
  context: RequestContext,
  input: Input<'listEvents'>,
): Promise<Paged<CommunityEvent>> {
  return mapPage(await findEvents(context, input), row => toEvent(context, row));
}

export async function requireManagedEvent(
  context: RequestContext,
  eventId: string,
): Promise<EventRecord> {
  const { event, canManage } = requireFound(await findEvent(context, eventId));
  if (!canManage) {
    throw new ApiError('host_required', `the viewer does not host eventId ${eventId}`);
  }
  return event;
}

export function requireOpenEvent({ clock }: ServerContext, event: EventRecord): void {
  if (hasEventEnded(event, clock.now())) {
    throw new ApiError('event_ended', `eventId ${event.id} ended at ${event.endAt.toISOString()}`);
  }
  if (event.isCancelled) {
    throw new ApiError('event_cancelled', `eventId ${event.id} is cancelled`);
  }
}

/** Runs `operation` in a transaction that holds the locks of the affected dates. */
export function withEventLock<Result>(
  context: RequestContext,
  { id, includesLaterDates = false }: { id: string; includesLaterDates?: boolean },
  operation: (transaction: RequestContext) => Promise<Result>,
): Promise<Result> {
  return withTransaction(context, async transaction => {
    await lockEvent(transaction, id, includesLaterDates);
    return operation(transaction);
  });
}
