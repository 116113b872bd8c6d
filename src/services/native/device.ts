import { getRandomValues, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import type { DeviceService } from '../device';

export const device: DeviceService = {
  appVersion: getVersion(),
  model: getModel(),
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  createUuid: randomUUID,
  getRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
};
