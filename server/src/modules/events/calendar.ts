import { Readable } from 'node:stream';
import type { Input } from '@carnation/contract';
import { ICalCalendar, ICalEventClass, ICalEventStatus } from 'ical-generator';
import { requireVisibleEvent } from '../../access/contentVisibility';
import type { RequestContext } from '../../core/context';
import type { Download } from '../../http/route';
import { getCity } from '../cities/directory';

/** Calendars are often shared, so the entry is private and names no host or attendee. */
export async function exportEventCalendar(
  context: RequestContext,
  { id }: Input<'exportEventCalendar'>,
): Promise<Download> {
  const event = await requireVisibleEvent(context, id);
  const calendar = new ICalCalendar({ prodId: '//Carnation//Events//EN' });
  calendar.createEvent({
    id: event.id,
    stamp: context.clock.now(),
    start: event.startAt,
    end: event.endAt,
    summary: event.title,
    description: event.description || null,
    location: `${event.venue}, ${getCity(event.cityId).name}`,
    class: ICalEventClass.PRIVATE,
    status: event.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return { fileName: 'event.ics', content: Readable.from(calendar.toString()) };
}
