import { feedbackTextSchema, MAX_FEEDBACK_LENGTH, type Diagnostics } from '@carnation/contract';
import Bug from 'lucide-react-native/icons/bug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateFeedback } from '@/api/settings';
import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { useServices } from '@/services/ServicesContext';
import { getRecentErrors } from '@/stores/recentErrors';
import { DiagnosticsCard } from './DiagnosticsCard';

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const createFeedback = useCreateFeedback();
  const { control, formState, handleSubmit } = useZodForm(feedbackTextSchema, { text: '' });
  const { closeScreen } = useDiscardGuard(formState.isDirty);
  // A snapshot, so that what is sent equals what was shown.
  const [diagnostics, setDiagnostics] = useState<Diagnostics | null>(null);

  function collectDiagnostics(): Diagnostics {
    return {
      appVersion: device.appVersion,
      deviceModel: device.model,
      recentErrors: getRecentErrors(),
    };
  }

  const submitForm = handleSubmit(async ({ text }) => {
    await createFeedback.mutateAsync({ text, diagnostics });
    showNotice(t('settings.feedback.sent'));
    closeScreen();
  });

  return (
    <FormScreen
      padding="form"
      title={t('settings.feedback.title')}
      submitLabel={t('settings.feedback.send')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <TwoToneTitle>{t('settings.feedback.heading')}</TwoToneTitle>
      <AppText tone="secondary">{t('settings.feedback.message')}</AppText>
      <FormTextField
        control={control}
        name="text"
        label={t('settings.feedback.label')}
        multiline
        characterLimit={MAX_FEEDBACK_LENGTH}
      />
      <SettingsGroup>
        <SettingsRow
          type="switch"
          icon={Bug}
          title={t('settings.feedback.attachDiagnostics')}
          subtitle={t('settings.feedback.diagnosticsHint')}
          value={diagnostics !== null}
          onValueChange={isAttached => setDiagnostics(isAttached ? collectDiagnostics() : null)}
        />
      </SettingsGroup>
      {diagnostics && (
        <DiagnosticsCard label={t('settings.feedback.preview')} diagnostics={diagnostics} />
      )}
    </FormScreen>
  );
}
