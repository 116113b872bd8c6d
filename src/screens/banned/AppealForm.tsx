import { appealFormSchema, MAX_APPEAL_LENGTH } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateAppeal } from '@/api/moderation';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { SectionHeader } from '@/components/SectionHeader';
import { useZodForm } from '@/hooks/useZodForm';

export function AppealForm(): ReactElement {
  const { t } = useTranslation();
  const createAppeal = useCreateAppeal();
  const { control, handleSubmit } = useZodForm(appealFormSchema, { text: '' });
  return (
    <>
      <SectionHeader title={t('moderation.banned.appealTitle')} />
      <FormTextField
        control={control}
        name="text"
        label={t('moderation.banned.appealLabel')}
        hint={t('moderation.banned.appealHint')}
        multiline
        characterLimit={MAX_APPEAL_LENGTH}
      />
      <Button
        label={t('moderation.banned.submit')}
        isLoading={createAppeal.isPending}
        onPress={handleSubmit(values => createAppeal.mutateAsync(values))}
      />
    </>
  );
}
