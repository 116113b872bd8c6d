import type { CommunityEvent, Input } from '@carnation/contract';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { getEvent, requireManagedEvent, requireOpenEvent, withEventLock } from './events';
import {
  cancelCreatedEvents,
  deleteObsoleteEvents,
  detachHost,
  findOpenDates,
  updateEvents,
} from './writeRepository';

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

export async function cancelEventsOfAccount(
  context: ServerContext,
  accountId: string,
): Promise<void> {
  await deleteObsoleteEvents(context, accountId);
  const dates = await cancelCreatedEvents(context, accountId);
  await detachHost(context, accountId);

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
