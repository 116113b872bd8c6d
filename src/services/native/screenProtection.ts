import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenProtection } from '../screenProtection';

const APP_SWITCHER_KEY = 'appSwitcher';
const MAX_BLUR_INTENSITY = 1;

/** Disables first, because each call that enables adds another native observer. */
async function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  await disableAppSwitcherProtectionAsync();
  if (isEnabled) {
    await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  }
}

/** Android blanks a window with FLAG_SECURE in the app switcher. */
function setSecureFlag(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? preventScreenCaptureAsync(APP_SWITCHER_KEY)
    : allowScreenCaptureAsync(APP_SWITCHER_KEY);
}

export const screenProtection: ScreenProtection = {
  blockScreenshots: preventScreenCaptureAsync,
  allowScreenshots: allowScreenCaptureAsync,
  setHiddenInAppSwitcher: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureFlag,
};
