import { getPinDelayMs } from '@carnation/contract';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { useAppLock } from '@/stores/appLock';
import type { AppServices } from '../appServices';

const PIN_RECORD_KEY = 'appLock.pin';
const NEUTRAL_SIGN_IN_KEY = 'appLock.isSignInNeutral';
const HASH_LENGTH_BYTES = 32;
/** Low, because it runs in JavaScript at each unlock. The keychain is what protects the record. */
const ITERATION_COUNT = 1000;

const pinRecordSchema = z.object({
  salt: z.string(),
  pinHash: z.string(),
  /** Random when no duress PIN is set, so that the record does not show whether one is. */
  duressPinHash: z.string(),
  failureCount: z.number(),
});
type PinRecord = z.infer<typeof pinRecordSchema>;

type PinServices = Pick<AppServices, 'secureStorage' | 'device'>;
export type PinResult = 'correct' | 'duress' | 'wrong' | 'delayed';

function hashPin(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: ITERATION_COUNT, dkLen: HASH_LENGTH_BYTES }));
}

async function readPinRecord({ secureStorage }: PinServices): Promise<PinRecord | null> {
  const json = await secureStorage.getItem(PIN_RECORD_KEY);
  return json === null ? null : pinRecordSchema.parse(JSON.parse(json));
}

function writePinRecord({ secureStorage }: PinServices, record: PinRecord): Promise<void> {
  return secureStorage.setItem(PIN_RECORD_KEY, JSON.stringify(record));
}

function startDelay(failureCount: number): void {
  const delayMs = getPinDelayMs(failureCount);
  useAppLock.setState({ nextAttemptTime: delayMs > 0 ? performance.now() + delayMs : 0 });
}

/** Locks the app if a PIN is stored. A delay starts again in full, since no clock can be trusted. */
export async function restoreAppLock(services: PinServices): Promise<void> {
  const [record, neutralMarker] = await Promise.all([
    readPinRecord(services),
    services.secureStorage.getItem(NEUTRAL_SIGN_IN_KEY),
  ]);
  const hasPin = record !== null;
  useAppLock.setState({ hasPin, isLocked: hasPin, isSignInNeutral: neutralMarker !== null });
  startDelay(record?.failureCount ?? 0);
}

export async function saveDevicePin(
  services: PinServices,
  pin: string,
  duressPin?: string,
): Promise<void> {
  const createRandomHex = (): string =>
    bytesToHex(services.device.getRandomBytes(HASH_LENGTH_BYTES));
  const salt = createRandomHex();
  await services.secureStorage.setItem(NEUTRAL_SIGN_IN_KEY, 'true');
  await writePinRecord(services, {
    salt,
    pinHash: hashPin(pin, salt),
    duressPinHash: duressPin === undefined ? createRandomHex() : hashPin(duressPin, salt),
    failureCount: 0,
  });
  useAppLock.setState({ hasPin: true, isSignInNeutral: true });
}

/** Keeps the sign-in screen neutral. */
export async function eraseDevicePin({ secureStorage }: PinServices): Promise<void> {
  useAppLock.setState({ hasPin: false, isLocked: false, nextAttemptTime: 0 });
  await secureStorage.removeItem(PIN_RECORD_KEY);
}

export async function disableAppLock(services: PinServices): Promise<void> {
  await eraseDevicePin(services);
  await services.secureStorage.removeItem(NEUTRAL_SIGN_IN_KEY);
  useAppLock.setState({ isSignInNeutral: false });
}

export async function isDuressPin(services: PinServices, pin: string): Promise<boolean> {
  const record = await readPinRecord(services);
  return record !== null && hashPin(pin, record.salt) === record.duressPinHash;
}

/** Stores a failure before comparing, so that ending the process does not discard the attempt. */
export async function checkDevicePin(services: PinServices, pin: string): Promise<PinResult> {
  if (performance.now() < useAppLock.getState().nextAttemptTime) {
    return 'delayed';
  }
  const record = await readPinRecord(services);
  if (record === null) {
    return 'wrong';
  }
  const failureCount = record.failureCount + 1;
  await writePinRecord(services, { ...record, failureCount });
  switch (hashPin(pin, record.salt)) {
    case record.pinHash:
      await writePinRecord(services, { ...record, failureCount: 0 });
      return 'correct';
    case record.duressPinHash:
      return 'duress';
    default:
      startDelay(failureCount);
      return 'wrong';
  }
}
