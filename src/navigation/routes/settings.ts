import { LanguageSynchronizer } from '@/screens/settings/LanguageSynchronizer';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { AreaRoutes } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  Feedback: undefined;
  LegalDocument: { documentId: 'terms' | 'privacy' | 'rules' };
};

export const settingsRoutes: AreaRoutes = {
  screens: { Settings: { component: SettingsScreen } },
  sessionComponents: [{ component: LanguageSynchronizer }],
};
