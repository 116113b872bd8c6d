import { AppIconScreen } from '@/screens/safety/AppIconScreen';
import { AppSwitcherProtection } from '@/screens/safety/AppSwitcherProtection';
import { ChangeEmailScreen } from '@/screens/safety/ChangeEmailScreen';
import { DevicesScreen } from '@/screens/safety/DevicesScreen';
import { DuressPinScreen } from '@/screens/safety/DuressPinScreen';
import { PhoneProtectionScreen } from '@/screens/safety/PhoneProtectionScreen';
import { PinSetupScreen } from '@/screens/safety/PinSetupScreen';
import { PrivacySettingsScreen } from '@/screens/safety/PrivacySettingsScreen';
import type { PinSetupMode } from '@/screens/safety/usePinSetup';
import { SIGNED_IN_STATES } from '../accountStates';
import type { AreaRoutes } from '../types';

export type SafetyParamList = {
  PrivacySettings: undefined;
  PhoneProtection: undefined;
  PinSetup: { mode: PinSetupMode };
  DuressPin: undefined;
  AppIcon: undefined;
  Devices: undefined;
  ChangeEmail: undefined;
};

export const safetyRoutes: AreaRoutes = {
  screens: {
    PrivacySettings: { getComponent: () => PrivacySettingsScreen },
    PhoneProtection: { getComponent: () => PhoneProtectionScreen },
    PinSetup: { getComponent: () => PinSetupScreen },
    DuressPin: { getComponent: () => DuressPinScreen },
    AppIcon: { getComponent: () => AppIconScreen },
    Devices: { getComponent: () => DevicesScreen },
    ChangeEmail: { getComponent: () => ChangeEmailScreen },
  },
  sessionComponents: [{ component: AppSwitcherProtection, states: SIGNED_IN_STATES }],
};
