import type { NotificationTarget } from '@carnation/contract';

export interface TrayNotification {
  target: NotificationTarget;
  title: string;
  body: string | null;
}

/** The operating system's notification area and its permission. */
export interface NotificationTray {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  display(notification: TrayNotification): Promise<void>;
  listDisplayedIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Call once at start. Also reports the tap that launched the app. */
  onPress(listener: (target: NotificationTarget) => void): void;
}
