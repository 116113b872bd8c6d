export type DevicePlatform = 'ios' | 'android' | 'web';

export interface DeviceService {
  appVersion: string;
  /** The hardware model, such as `Pixel 9`. Never the name that its owner gave the device. */
  model: string;
  platform: DevicePlatform;
  /** Returns a random version 4 UUID. */
  createUuid(): string;
  /** Returns `byteCount` cryptographically secure random bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}
