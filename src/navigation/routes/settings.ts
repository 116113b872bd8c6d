import type { AreaRoutes } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  Feedback: undefined;
  LegalDocument: { documentId: 'terms' | 'privacy' | 'rules' };
};

export const settingsRoutes: AreaRoutes = {
  screens: {},
};
