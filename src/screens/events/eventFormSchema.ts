import {
  citySchema,
  coordinatesSchema,
  DAY_MS,
  eventTextsSchema,
  findPeriodViolation,
  getLocalTimeMs,
  instantSchema,
  MAX_EVENT_DURATION_DAYS,
  parseLocalTime,
  resolveLocalTime,
  serializeLocalTime,
  type City,
  type CommunityEvent,
  type LocalDateTime,
  type ResolvedLocalTime,
} from '@carnation/contract';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export function isValidLocalTime({ date, time }: LocalDateTime): boolean {
  return instantSchema.safeParse(`${date}T${time}:00Z`).success;
}

function resolveInCity(localTime: LocalDateTime, city: City): ResolvedLocalTime {
  return resolveLocalTime(parseLocalTime(localTime), city.timeZone);
}

const localTimeSchema = z.object({ date: z.string(), time: z.string() }).refine(isValidLocalTime);

export const eventFormSchema = eventTextsSchema
  .required()
  .extend({
    city: citySchema,
    position: coordinatesSchema
      .nullable()
      .refine(position => position !== null, { params: { rule: 'choiceRequired' } }),
    start: localTimeSchema,
    end: localTimeSchema,
    dateCount: z.number(),
    includesLaterDates: z.boolean(),
  })
  .superRefine((values, context) => {
    if (![values.start, values.end].every(isValidLocalTime)) {
      return;
    }
    const start = resolveInCity(values.start, values.city);
    const end = resolveInCity(values.end, values.city);
    const rule =
      start.isSkipped || end.isSkipped
        ? 'skippedLocalTime'
        : findPeriodViolation({ startAt: start.instant, endAt: end.instant }, new Date());
    if (rule) {
      context.addIssue({
        code: 'custom',
        path: [start.isSkipped ? 'start' : 'end'],
        params: { rule, limit: MAX_EVENT_DURATION_DAYS },
      });
    }
  });

export type EventFormValues = z.input<typeof eventFormSchema>;
export type EventFormControl = Control<EventFormValues, unknown, z.output<typeof eventFormSchema>>;

/** The fields of one group are sent together, because later dates take all of them or none. */
const FIELD_GROUPS = [
  ['title'],
  ['description'],
  ['venue'],
  ['startAt', 'endAt'],
  ['cityId', 'lat', 'lng'],
] as const;
type EventContent = Pick<CommunityEvent, (typeof FIELD_GROUPS)[number][number]>;

/** A new event is proposed for tomorrow evening. */
export function getInitialValues(city: City, event?: CommunityEvent): EventFormValues {
  const toLocalTime = (time: string | number): LocalDateTime =>
    serializeLocalTime(getLocalTimeMs(new Date(time), city.timeZone));
  const { date } = toLocalTime(Date.now() + DAY_MS);
  return {
    title: event?.title ?? '',
    description: event?.description ?? '',
    venue: event?.venue ?? '',
    city,
    position: event ? { lat: event.lat, lng: event.lng } : null,
    start: event ? toLocalTime(event.startAt) : { date, time: '19:00' },
    end: event ? toLocalTime(event.endAt) : { date, time: '21:00' },
    dateCount: 1,
    includesLaterDates: false,
  };
}

export function toEventContent({
  title,
  description,
  venue,
  city,
  ...values
}: EventFormValues): EventContent {
  const { lat, lng } = values.position ?? city;
  const startAt = resolveInCity(values.start, city).instant.toISOString();
  const endAt = resolveInCity(values.end, city).instant.toISOString();
  return { title, description, venue, cityId: city.id, lat, lng, startAt, endAt };
}

/** Returns only what was edited, so that later dates keep their own values of the other fields. */
export function getEventChanges(
  initialValues: EventFormValues,
  values: EventFormValues,
): Partial<EventContent> {
  const initialContent = toEventContent(initialValues);
  const content = toEventContent(values);
  const changedKeys = FIELD_GROUPS.filter(keys =>
    keys.some(key => content[key] !== initialContent[key]),
  ).flat();
  return Object.fromEntries(changedKeys.map(key => [key, content[key]]));
}
