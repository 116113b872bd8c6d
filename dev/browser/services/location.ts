import type { LocationService, PermissionStatus } from '@/services/location';
import { usePreviewControls } from './previewControls';

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { isLocationDenied, hasRequestedLocation } = usePreviewControls.getState();
  if (isLocationDenied) {
    return 'blocked';
  }
  return hasRequestedLocation ? 'granted' : 'undetermined';
}

export const location: LocationService = {
  getPermissionStatus,
  requestPermission() {
    usePreviewControls.setState({ hasRequestedLocation: true });
    return getPermissionStatus();
  },
  async getCurrentPosition() {
    const status = await getPermissionStatus();
    if (status !== 'granted') {
      throw new Error(`getCurrentPosition requires permission status granted, received ${status}`);
    }
    return usePreviewControls.getState().position;
  },
  async openSystemSettings() {
    // eslint-disable-next-line no-alert -- The dialog stands in for a screen outside the app.
    const isAllowed = window.confirm('System settings: allow Carnation to use your location?');
    usePreviewControls.setState({ isLocationDenied: !isAllowed, hasRequestedLocation: true });
    // react-native-web reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
