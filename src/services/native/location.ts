import { LocationManager, type GeolocationPosition } from '@maplibre/maplibre-react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { DevicePosition, LocationService, PermissionStatus } from '../location';

/** Neither library has a timeout of its own, and a fix may never arrive indoors. */
const POSITION_TIMEOUT_MS = 20_000;
/** The code of expo-location on Android when Google Play services are missing or disabled. */
const PROVIDER_FAILURE_CODE = 'ERR_LOCATION_REQUEST_REJECTED';

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  // Android's "turn on location" dialog pauses the activity. A position is requested on every
  // return to the foreground, so declining the dialog would open it again.
  mayShowUserSettingsDialog: false,
};

function toPermissionStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  return response.granted || response.canAskAgain ? response.status : 'blocked';
}

/** Uses MapLibre's location engine, which calls Android's own providers. */
function waitForSystemPosition(signal: AbortSignal): Promise<GeolocationPosition> {
  return new Promise(resolve => {
    // `addListener` synchronously replays the previous position, however old it is.
    let isSubscribed = false;
    const handlePosition = (position: GeolocationPosition): void => {
      if (isSubscribed) {
        resolve(position);
      }
    };
    LocationManager.addListener(handlePosition);
    isSubscribed = true;
    signal.addEventListener('abort', () => LocationManager.removeListener(handlePosition));
  });
}

async function requestPosition(signal: AbortSignal): Promise<DevicePosition> {
  const { coords } = await Location.getCurrentPositionAsync(POSITION_OPTIONS).catch(
    (error: { code?: unknown }) => {
      if (error.code !== PROVIDER_FAILURE_CODE || signal.aborted) {
        throw error;
      }
      return waitForSystemPosition(signal);
    },
  );
  return { lat: coords.latitude, lng: coords.longitude };
}

function getCurrentPosition(): Promise<DevicePosition> {
  const controller = new AbortController();
  return new Promise<DevicePosition>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getCurrentPosition timed out after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    controller.signal.addEventListener('abort', () => clearTimeout(timer));
    requestPosition(controller.signal).then(resolve, reject);
  }).finally(() => controller.abort());
}

export const location: LocationService = {
  getPermissionStatus: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),
  getCurrentPosition,
  openSystemSettings: () => Linking.openSettings(),
};
