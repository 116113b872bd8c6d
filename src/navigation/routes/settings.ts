import type { LegalDocumentId } from '@carnation/contract';
import { FeedbackInboxScreen } from '@/screens/settings/console/FeedbackInboxScreen';
import { UsageScreen } from '@/screens/settings/console/UsageScreen';
import { DataExportScreen } from '@/screens/settings/DataExportScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { FeedbackScreen } from '@/screens/settings/FeedbackScreen';
import { LanguageSynchronizer } from '@/screens/settings/LanguageSynchronizer';
import { LegalDocumentScreen } from '@/screens/settings/LegalDocumentScreen';
import { LicensesScreen } from '@/screens/settings/LicensesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ALL_STATES, SIGNED_IN_STATES } from '../accountStates';
import type { AreaRoutes } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  Feedback: undefined;
  LegalDocument: { documentId: LegalDocumentId };
  Licenses: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  FeedbackInbox: undefined;
  Usage: undefined;
};

export const settingsRoutes: AreaRoutes = {
  screens: {
    Settings: { getComponent: () => SettingsScreen },
    Feedback: { getComponent: () => FeedbackScreen },
    LegalDocument: { getComponent: () => LegalDocumentScreen, states: ALL_STATES },
    Licenses: { getComponent: () => LicensesScreen },
    DataExport: { getComponent: () => DataExportScreen, states: SIGNED_IN_STATES },
    DeleteAccount: { getComponent: () => DeleteAccountScreen, states: SIGNED_IN_STATES },
    FeedbackInbox: { getComponent: () => FeedbackInboxScreen, isModeratorOnly: true },
    Usage: { getComponent: () => UsageScreen, isModeratorOnly: true },
  },
  sessionComponents: [{ component: LanguageSynchronizer }],
};
