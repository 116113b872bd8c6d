/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface DevicePosition {
  lat: number;
  lng: number;
}

export interface LocationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still allows it, and returns the new status. */
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects without permission, with location services off, or on timeout. */
  getCurrentPosition(): Promise<DevicePosition>;
  /** Opens this app's page in the system settings, which lists all of its permissions. */
  openSystemSettings(): Promise<void>;
}
