import { expect, test } from 'vitest';
import { getDateRange, type DateFilter } from './dateFilter';

// 00:30 on Thursday in Berlin, three days before daylight saving starts.
const THURSDAY = '2027-03-24T23:30Z';

test.each<[DateFilter, string, string | undefined, string]>([
  ['today', THURSDAY, undefined, '2027-03-25T23'],
  ['tomorrow', THURSDAY, '2027-03-25T23', '2027-03-26T23'],
  ['weekend', THURSDAY, '2027-03-25T23', '2027-03-28T22'],
  ['weekend', '2027-03-28T12:00Z', undefined, '2027-03-28T22'],
  ['week', THURSDAY, undefined, '2027-03-31T22'],
  [{ date: '2027-03-28' }, THURSDAY, '2027-03-27T23', '2027-03-28T22'],
])("%j at %s spans whole days in the city's time zone", (filter, now, start, end) => {
  expect(getDateRange(filter, 'Europe/Berlin', new Date(now))).toEqual({
    endsAfter: start && `${start}:00:00.000Z`,
    startsBefore: `${end}:00:00.000Z`,
  });
});
