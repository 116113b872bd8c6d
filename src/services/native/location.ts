import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LocationService, PermissionStatus } from '../location';

/** expo-location has no timeout of its own, and a fix may never arrive indoors. */
const POSITION_TIMEOUT_MS = 20_000;

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  // Android's "turn on location" dialog pauses the activity. A position is requested on every
  // return to the foreground, so declining the dialog would open it again.
  mayShowUserSettingsDialog: false,
};

function toPermissionStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  return response.granted || response.canAskAgain ? response.status : 'blocked';
}

export const location: LocationService = {
  getPermissionStatus: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`getCurrentPosition timed out after ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      Location.getCurrentPositionAsync(POSITION_OPTIONS)
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
        .finally(() => clearTimeout(timer));
    }),
  openSystemSettings: () => Linking.openSettings(),
};
