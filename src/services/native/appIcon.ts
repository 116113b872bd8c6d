import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { APP_ICON_NAMES, type AppIconName, type AppIconService } from '../appIcon';

/** Each value names an iOS icon set and is the suffix of an Android activity alias. */
const NATIVE_ICON_NAMES: Record<AppIconName, string | null> = {
  default: null,
  notes: 'Notes',
  calculator: 'Calculator',
  weather: 'Weather',
};

export const appIcon: AppIconService = {
  getCurrentIcon() {
    const nativeName = getAppIconName();
    return APP_ICON_NAMES.find(name => NATIVE_ICON_NAMES[name] === nativeName) ?? 'default';
  },
  async setIcon(name) {
    await setAlternateAppIcon(NATIVE_ICON_NAMES[name]);
  },
};
