import type { CommunityEvent, Input } from '@carnation/contract';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { getEvent, requireManagedEvent, requireOpenEvent, withEventLock } from './events';
import {
  cancelOpenDates,
  clearEventCreator,
  deleteObsoleteEvents,
  findOpenDates,
  updateEvents,
} from './writeRepository';
import type { EventRecord } from './writeRepository';

export function cancelEvent(
  context: RequestContext,
  input: Input<'cancelEvent'>,
): Promise<CommunityEvent> {
  return withEventLock(context, input, async transaction => {
    const event = await requireManagedEvent(transaction, input.id);
    if (!event.isCancelled) {
      requireOpenEvent(transaction, event);
    }
    const dates = await findOpenDates(transaction, event, input.includesLaterDates);
    const eventIds = dates.map(date => date.id);
    if (eventIds.length > 0) {
      await updateEvents(transaction, eventIds, { isCancelled: true });
      await publishEvent(transaction, 'event.changed', {
        eventIds,
        change: 'cancelled',
        actorId: context.viewer.id,
      });
    }
    return getEvent(transaction, input);
  });
}

/** `detachedDates` lose their `hostId`, so that they outlast the host and attendees see them cancelled. */
async function publishCancellations(
  context: ServerContext,
  dates: EventRecord[],
  detachedDates: EventRecord[],
): Promise<void> {
  const detachedIds = detachedDates.map(date => date.id);
  await updateEvents(context, detachedIds, { hostId: null, description: '' });

  const eventIdsBySeries = new Map<string, string[]>();
  dates.sort((first, second) => first.seriesIndex - second.seriesIndex);
  for (const { id, seriesId } of dates) {
    const seriesKey = seriesId ?? id;
    eventIdsBySeries.set(seriesKey, [...(eventIdsBySeries.get(seriesKey) ?? []), id]);
  }
  for (const eventIds of eventIdsBySeries.values()) {
    await publishEvent(context, 'event.changed', { eventIds, change: 'cancelled', actorId: null });
  }
}

export async function cancelEventsOfAccount(
  context: ServerContext,
  accountId: string,
): Promise<void> {
  await deleteObsoleteEvents(context, accountId);
  const dates = await cancelOpenDates(context, 'creatorId', accountId);
  const detachedDates = dates.filter(date => date.hostType !== 'group');
  await publishCancellations(context, dates, detachedDates);
  await clearEventCreator(context, accountId);
}

export async function cancelEventsOfCommunity(
  context: ServerContext,
  communityId: string,
): Promise<void> {
  const dates = await cancelOpenDates(context, 'hostId', communityId);
  await publishCancellations(context, dates, dates);
}
