import type { Community, CommunityInput, Me } from '@carnation/contract';
import type { ReactElement } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/FormScreen';
import { showNotice } from '@/components/notices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { CommunityFields, type CommunityFieldsProps } from './CommunityFields';

interface CommunityFormProps<Values extends CommunityInput> extends CommunityFieldsProps {
  form: UseFormReturn<Values, unknown, Values>;
  isEditing: boolean;
  onSave: (values: Values) => Promise<Community>;
}

export function getDefaultValues(
  community: Community | undefined,
  me: Me,
): Partial<CommunityInput> {
  return {
    name: community?.name ?? '',
    description: community?.description ?? '',
    cityId: community?.cityId ?? me.currentCity?.id,
  };
}

export function CommunityForm<Values extends CommunityInput>({
  form,
  isEditing,
  onSave,
  ...fieldsProps
}: CommunityFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const { closeScreen, replaceScreen } = useDiscardGuard(isDirty);
  const { kind } = fieldsProps;

  const submitForm = form.handleSubmit(async values => {
    const { id } = await onSave(values);
    showNotice(isEditing ? t('communities.saved') : t(`${kind}s.created`));
    if (isEditing) {
      closeScreen();
    } else if (kind === 'group') {
      replaceScreen('GroupDetail', { groupId: id });
    } else {
      replaceScreen('PageDetail', { pageId: id });
    }
  });

  return (
    <FormScreen
      padding="form"
      title={isEditing ? t(`${kind}s.edit`) : t(`${kind}s.create`)}
      submitLabel={isEditing ? t('common.save') : t(`${kind}s.form.submit`)}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      <FormProvider {...form}>
        <CommunityFields {...fieldsProps} />
      </FormProvider>
    </FormScreen>
  );
}
