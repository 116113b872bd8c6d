import { decisionReasonSchema, MAX_DECISION_REASON_LENGTH } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { useZodForm } from '@/hooks/useZodForm';
import { serializeDecisionReason } from '@/utils/decisionReasons';

const PRESET_NAMES = {
  photo: ['noFace', 'notOwnPhoto', 'explicit'],
  profile: ['noFace', 'notOwnPhoto', 'explicit', 'profileText'],
  ban: ['harassment', 'outing', 'fake', 'underage'],
  appeal: ['banUpheld'],
} as const;

export interface ReasonPrompt {
  /** Also the label of the submit button. */
  title: string;
  message?: string;
  presetGroup: keyof typeof PRESET_NAMES;
}

interface ReasonSheetProps extends ReasonPrompt {
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (reason: string) => Promise<void>;
}

export function ReasonSheet({
  title,
  message,
  presetGroup,
  isOpen,
  onClose,
  onSubmit,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset, setValue } = useZodForm(decisionReasonSchema, {
    reason: '',
  });
  const reason = useWatch({ control, name: 'reason' });
  const presets: string[] = PRESET_NAMES[presetGroup].map(name => t(`moderation.presets.${name}`));

  function closeSheet(): void {
    onClose();
    reset();
  }

  const submitForm = handleSubmit(async values => {
    await onSubmit(serializeDecisionReason(t, values.reason));
    closeSheet();
  });

  return (
    <Sheet
      isOpen={isOpen}
      isDirty={reason !== '' && !presets.includes(reason)}
      title={title}
      onClose={closeSheet}
      footer={
        <Button
          label={title}
          variant="destructive"
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {!!message && <AppText tone="secondary">{message}</AppText>}
      <FormTextField
        control={control}
        name="reason"
        label={t('moderation.reason.label')}
        hint={t('moderation.reason.hint')}
        multiline
        characterLimit={MAX_DECISION_REASON_LENGTH}
      />
      <SettingsGroup title={t('moderation.reason.suggestions')}>
        {presets.map(preset => (
          <SettingsRow
            key={preset}
            type="radio"
            title={preset}
            isSelected={reason === preset}
            onPress={() => setValue('reason', preset, { shouldValidate: true })}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
