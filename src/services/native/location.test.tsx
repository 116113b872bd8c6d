import { LocationManager } from '@maplibre/maplibre-react-native';
import { getCurrentPositionAsync, getForegroundPermissionsAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  LocationManager: { addListener: jest.fn(), removeListener: jest.fn() },
}));
jest.useFakeTimers();
beforeEach(() => jest.resetAllMocks());

const createPosition = (latitude, longitude) => ({ coords: { latitude, longitude } });

test.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expectedStatus) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getPermissionStatus()).toBe(expectedStatus);
});

test('rejects without a fallback when location services are off', async () => {
  const error = { code: 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE' };
  getCurrentPositionAsync.mockRejectedValue(error);
  await expect(location.getCurrentPosition()).rejects.toBe(error);
  expect(LocationManager.addListener).not.toHaveBeenCalled();
});

describe('without Google Play services', () => {
  beforeEach(() => {
    getCurrentPositionAsync.mockRejectedValue({ code: 'ERR_LOCATION_REQUEST_REJECTED' });
    LocationManager.addListener.mockImplementation(listener => listener(createPosition(9, 9)));
  });

  test('resolves to a new system position, not the replayed one, and unsubscribes', async () => {
    const result = location.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(1000);
    const [listener] = LocationManager.addListener.mock.lastCall;
    listener(createPosition(1, 2));
    expect(await result).toEqual({ lat: 1, lng: 2 });
    expect(LocationManager.removeListener).toHaveBeenCalledWith(listener);
  });

  test('rejects and unsubscribes when no position arrives within the timeout', async () => {
    const result = location.getCurrentPosition().catch(error => error.message);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await result).toContain('timed out');
    expect(LocationManager.removeListener).toHaveBeenCalledTimes(1);
  });
});
