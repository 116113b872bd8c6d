import type { Diagnostics } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuotedText } from '@/components/QuotedText';

interface DiagnosticsCardProps {
  label: string;
  diagnostics: Diagnostics;
}

export function DiagnosticsCard({ label, diagnostics }: DiagnosticsCardProps): ReactElement {
  const { t } = useTranslation();
  const { appVersion, deviceModel, recentErrors } = diagnostics;
  const lines = [
    t('settings.feedback.appVersion', { version: appVersion }),
    t('settings.feedback.deviceModel', { model: deviceModel }),
    recentErrors.join('\n') || t('settings.feedback.noErrors'),
  ];
  return <QuotedText label={label} text={lines.join('\n')} />;
}
