import { format } from 'date-fns';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  clampPickerValue,
  getLocalPickerValue,
  parsePickerValue,
  serializePickerDate,
} from './pickerValue';

const instants = fc.date({ min: new Date('1980'), max: new Date('2100'), noInvalidDate: true });

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Sao_Paulo', 'Asia/Kathmandu'])(
  'picker values on a device in %s',
  timeZone => {
    beforeEach(() => {
      vi.stubEnv('TZ', timeZone);
    });
    afterEach(() => vi.unstubAllEnvs());

    it.each([
      ['date', 'yyyy-MM-dd'],
      ['time', 'HH:mm'],
    ])('round-trips any local %s', (mode, pattern) => {
      fc.assert(
        fc.property(instants, instant => {
          const value = format(instant, pattern);
          expect(getLocalPickerValue(mode, instant)).toBe(value);
          expect(serializePickerDate(mode, parsePickerValue(mode, value))).toBe(value);
        }),
      );
    });
  },
);

it.each([
  ['1999-12-31', '2000-01-01'],
  ['2005-06-15', '2005-06-15'],
  ['2027-01-07', '2009-01-07'],
])('clampPickerValue maps %s to %s within 2000-01-01 to 2009-01-07', (value, expectedValue) => {
  expect(clampPickerValue(value, '2000-01-01', '2009-01-07')).toBe(expectedValue);
});
