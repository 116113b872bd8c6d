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

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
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
