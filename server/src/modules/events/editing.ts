import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { CommunityEvent, Input } from '@carnation/contract';
import { publishEvent } from '../../core/context';
import type { RequestContext } from '../../core/context';
import { withTransaction } from '../../db/transaction';
import { resolvePositionCity } from '../cities/position';
import { upsertAttendance } from './attendeeRepository';
import { getEvent, requireManagedEvent, requireOpenEvent, withEventLock } from './events';
import { requireValidPeriod, requireWeeklyPeriod, resolveHostId } from './validation';
import { findOpenDates, insertEvents, updateEvents } from './writeRepository';

export function createEvent(
  context: RequestContext,
  { dateCount, startAt, endAt, ...content }: Input<'createEvent'>,
): Promise<CommunityEvent> {
  return withTransaction(context, async transaction => {
    const hostId = await resolveHostId(transaction, content.hostType, content.hostId);
    const period = { startAt, endAt };
    requireValidPeriod(transaction, period);
    const city = await resolvePositionCity(transaction, content, content.cityId);
    const creatorId = context.viewer.id;
    const firstId = randomUUID();
    const dates = Array.from({ length: dateCount }, (_, seriesIndex) => ({
      ...content,
      ...requireWeeklyPeriod(period, seriesIndex, city),
      id: seriesIndex === 0 ? firstId : randomUUID(),
      seriesId: dateCount > 1 ? firstId : null,
      seriesIndex,
      creatorId,
      hostId,
      cityId: city.id,
      createdAt: context.clock.now(),
    }));
    const eventIds = dates.map(date => date.id);
    await insertEvents(transaction, dates);
    // The first attendee of a page's event would be recognisable as the page's owner.
    if (content.hostType !== 'page') {
      await upsertAttendance(transaction, eventIds, 'going');
    }
    await publishEvent(transaction, 'event.changed', {
      eventIds,
      change: 'created',
      actorId: creatorId,
    });
    return getEvent(transaction, { id: firstId });
  });
}

export function updateEvent(
  context: RequestContext,
  input: Input<'updateEvent'>,
): Promise<CommunityEvent> {
  const { id, includesLaterDates, startAt, endAt, lat, lng, cityId, ...texts } = input;
  return withEventLock(context, input, async transaction => {
    const event = await requireManagedEvent(transaction, id);
    requireOpenEvent(transaction, event);
    const period = { startAt: startAt ?? event.startAt, endAt: endAt ?? event.endAt };
    requireValidPeriod(transaction, period);
    const position = { lat: lat ?? event.lat, lng: lng ?? event.lng };
    const city = await resolvePositionCity(transaction, position, cityId ?? event.cityId);
    const hasLocation = (cityId ?? lat ?? lng) !== undefined;

    const eventIds: string[] = [];
    for (const date of await findOpenDates(transaction, event, includesLaterDates)) {
      const weekCount = date.seriesIndex - event.seriesIndex;
      const changes = {
        ...texts,
        ...(hasLocation && { ...position, cityId: city.id }),
        ...((startAt ?? endAt) && requireWeeklyPeriod(period, weekCount, city)),
      };
      if (!isDeepStrictEqual({ ...date, ...changes }, date)) {
        await updateEvents(transaction, [date.id], changes);
        eventIds.push(date.id);
      }
    }
    if (eventIds.length > 0) {
      await publishEvent(transaction, 'event.changed', {
        eventIds,
        change: 'updated',
        actorId: context.viewer.id,
      });
    }
    return getEvent(transaction, { id });
  });
}
