import { expect, test } from 'vitest';
import { getEndAtTime } from './getEndAtTime';

const START = { date: '2027-01-31', time: '22:00' };

test.each([
  ['2027-02-01', '00:00', '23:30', '2027-01-31'],
  ['2027-01-31', '23:00', '03:00', '2027-02-01'],
  ['2027-01-31', '23:00', '22:00', '2027-02-01'],
  ['2027-02-01', '22:00', '23:00', '2027-01-31'],
  ['2027-02-03', '18:00', '23:00', '2027-02-03'],
  ['2027-02-01', '00:00', '', '2027-02-01'],
  ['2027-02-01', '', '23:30', '2027-01-31'],
])('an end on %s at %j, changed to %j, is on %s', (date, previousTime, time, expectedDate) => {
  expect(getEndAtTime(START, { date, time: previousTime }, time)).toEqual({
    date: expectedDate,
    time,
  });
});
