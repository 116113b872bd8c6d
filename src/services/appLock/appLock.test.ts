import { DAY_MS, getPinDelayMs } from '@carnation/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { useAppLock } from '@/stores/appLock';
import { createSessionServices } from '../../../dev/testing/sessionServices';
import {
  createBackgroundLockListener,
  SYSTEM_DIALOG_TIMEOUT_MS,
  withSystemDialog,
} from './backgroundLock';
import { checkDevicePin, restoreAppLock, saveDevicePin } from './devicePin';

const services = createSessionServices('http://127.0.0.1:1');
const resetStore = () => useAppLock.setState(useAppLock.getInitialState());

beforeEach(() => {
  vi.useFakeTimers();
  resetStore();
});
afterEach(() => vi.useRealTimers());

test('the delay never shrinks with more failures and is at most a day', () => {
  fc.assert(
    fc.property(fc.nat(30), failureCount => {
      expect(getPinDelayMs(failureCount + 1)).toBeGreaterThanOrEqual(getPinDelayMs(failureCount));
      expect(getPinDelayMs(failureCount)).toBeLessThanOrEqual(DAY_MS);
    }),
  );
});

test('distinguishes the PIN, the duress PIN and any other', async () => {
  const pinsArbitrary = fc.uniqueArray(fc.stringMatching(/^\d{6}$/), {
    minLength: 3,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(pinsArbitrary, async ([pin, duressPin, otherPin]) => {
      await saveDevicePin(services, pin, duressPin);
      expect(await checkDevicePin(services, otherPin)).toBe('wrong');
      expect(await checkDevicePin(services, duressPin)).toBe('duress');
      expect(await checkDevicePin(services, pin)).toBe('correct');
    }),
    { numRuns: 10 },
  );
});

test('the stored record has the same shape with and without a duress PIN', async () => {
  const readShape = async () =>
    (await services.secureStorage.getItem('appLock.pin')).replace(/[0-9a-f]{64}/g, 'HEX');
  await saveDevicePin(services, '042917');
  const expectedShape = await readShape();
  await saveDevicePin(services, '123456', '555555');
  expect(await readShape()).toBe(expectedShape);
});

test('the delay survives a restart and a changed clock, and the correct PIN resets it', async () => {
  await saveDevicePin(services, '042917');
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    expect(await checkDevicePin(services, '000000')).toBe('wrong');
  }
  resetStore();
  await restoreAppLock(services);
  vi.setSystemTime(Date.now() + DAY_MS);
  expect(await checkDevicePin(services, '042917')).toBe('delayed');
  vi.advanceTimersByTime(30_000);
  expect(await checkDevicePin(services, '042917')).toBe('correct');
  await restoreAppLock(services);
  expect(await checkDevicePin(services, '042917')).toBe('correct');
});

test.each([
  ['android', SYSTEM_DIALOG_TIMEOUT_MS, false],
  ['android', SYSTEM_DIALOG_TIMEOUT_MS + 1, true],
  ['android', -1, true],
  ['ios', 1, true],
])(
  'on %s, %i ms in the background behind a dialog gives isLocked %s',
  async (platform, elapsedMs, expected) => {
    useAppLock.setState({ hasPin: true });
    const changeAppState = createBackgroundLockListener(platform);
    await withSystemDialog(async () => changeAppState('background'));
    vi.setSystemTime(Date.now() + elapsedMs);
    changeAppState('active');
    expect(useAppLock.getState().isLocked).toBe(expected);
    changeAppState('background');
    expect(useAppLock.getState().isLocked).toBe(true);
  },
);
