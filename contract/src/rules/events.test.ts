import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/limits';
import { addLocalWeeks } from './events';
import { getLocalTimeMs, parseLocalTime, resolveLocalTime } from './localTime';

const timeZoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/Chicago',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const instantArbitrary = fc
  .nat(2 * 365 * 48)
  .map(slotIndex => new Date(Date.UTC(2027, 0) + slotIndex * 30 * MINUTE_MS));
const formatWeekdayTime = (instant, timeZone) =>
  instant.toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

test.each([
  ['2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30Z', true],
  ['2027-03-28', '03:00', 'Europe/Berlin', '2027-03-28T01:00Z', false],
  ['2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30Z', false],
  ['2027-03-14', '02:00', 'America/Chicago', '2027-03-14T08:00Z', true],
  ['2027-01-01', '00:15', 'Pacific/Kiritimati', '2026-12-31T10:15Z', false],
])('resolves %s %s in %s to %s', (date, time, timeZone, expected, isSkipped) => {
  expect(resolveLocalTime(parseLocalTime({ date, time }), timeZone)).toEqual({
    instant: new Date(expected),
    isSkipped,
  });
});

test('the local time of any instant resolves to it, or to its earlier occurrence', () => {
  fc.assert(
    fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
      const resolved = resolveLocalTime(getLocalTimeMs(instant, timeZone), timeZone);
      expect(resolved.isSkipped).toBe(false);
      expect([0, HOUR_MS / 2, HOUR_MS]).toContain(instant - resolved.instant);
      expect(formatWeekdayTime(resolved.instant, timeZone)).toBe(
        formatWeekdayTime(instant, timeZone),
      );
    }),
  );
});

test('a weekly date keeps its local weekday and start time across daylight saving', () => {
  fc.assert(
    fc.property(
      instantArbitrary,
      fc.integer({ min: 1, max: 2000 }),
      fc.nat(25),
      timeZoneArbitrary,
      (startAt, minuteCount, weekCount, timeZone) => {
        const endAt = new Date(startAt.getTime() + minuteCount * MINUTE_MS);
        const period = addLocalWeeks({ startAt, endAt }, weekCount, timeZone);
        fc.pre(period !== null);

        expect(formatWeekdayTime(period.startAt, timeZone)).toBe(
          formatWeekdayTime(startAt, timeZone),
        );
        expect(Math.abs(period.startAt - startAt - weekCount * 7 * DAY_MS)).toBeLessThanOrEqual(
          HOUR_MS,
        );
        expect(period.endAt - period.startAt).toBeGreaterThan(0);
      },
    ),
  );
});

test('a skipped end moves forward, and a skipped start gives no period', () => {
  const addWeek = (start, end) =>
    addLocalWeeks({ startAt: new Date(start), endAt: new Date(end) }, 1, 'Europe/Berlin');
  expect(addWeek('2027-03-20T22:00+01:00', '2027-03-21T02:00+01:00').endAt).toEqual(
    new Date('2027-03-28T03:00+02:00'),
  );
  expect(addWeek('2027-03-21T02:30+01:00', '2027-03-21T06:00+01:00')).toBeNull();
});
