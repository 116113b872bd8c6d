import {
  MAX_COMMUNITY_DESCRIPTION_LENGTH,
  MAX_COMMUNITY_NAME_LENGTH,
  type Community,
  type CommunityInput,
  type CommunityKind,
  type Me,
} from '@carnation/contract';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useController, useFormContext, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityField } from '@/components/CityField';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface CommunityFieldsProps {
  kind: CommunityKind;
  nameHint?: string;
  categoryField: ReactNode;
  onCityChange?: () => void;
  /** The fields after the city. */
  children?: ReactNode;
}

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

function CommunityFields({
  kind,
  nameHint,
  categoryField,
  onCityChange,
  children,
}: CommunityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<CommunityInput>();
  const { field, fieldState } = useController({ control, name: 'cityId' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('communities.name')}
        placeholder={t(`${kind}s.form.namePlaceholder`)}
        hint={nameHint}
        autoCapitalize="words"
        characterLimit={MAX_COMMUNITY_NAME_LENGTH}
      />
      {categoryField}
      <FormTextField
        control={control}
        name="description"
        label={t('communities.description')}
        placeholder={t(`${kind}s.form.descriptionPlaceholder`)}
        multiline
        characterLimit={MAX_COMMUNITY_DESCRIPTION_LENGTH}
      />
      <CityField
        label={t('communities.city')}
        cityId={field.value}
        onChange={city => {
          if (city.id !== field.value) {
            field.onChange(city.id);
            onCityChange?.();
          }
        }}
        error={fieldState.error?.message}
      />
      {children}
    </>
  );
}
