export const APP_ICON_NAMES = ['default', 'notes', 'calculator', 'weather'] as const;

export type AppIconName = (typeof APP_ICON_NAMES)[number];

export interface AppIconService {
  getCurrentIcon(): AppIconName;
  setIcon(name: AppIconName): Promise<void>;
}
