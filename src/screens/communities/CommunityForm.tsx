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
import { Button } from '@/components/Button';
import { CityField } from '@/components/CityField';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppNavigation } from '@/navigation/useAppNavigation';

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
  onCreated: (id: string) => void;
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
  onCreated,
  ...fieldsProps
}: CommunityFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isDirty, isSubmitting } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);
  const { kind } = fieldsProps;

  const submitForm = form.handleSubmit(async values => {
    const { id } = await onSave(values);
    disableGuard();
    showNotice(isEditing ? t('communities.saved') : t(`${kind}s.created`));
    if (!navigation.isFocused()) {
      return;
    }
    if (isEditing) {
      navigation.goBack();
    } else {
      onCreated(id);
    }
  });

  return (
    <Screen
      isScrollable
      padding="form"
      header={<ScreenHeader title={isEditing ? t(`${kind}s.edit`) : t(`${kind}s.create`)} />}
      footer={
        <Button
          label={isEditing ? t('common.save') : t(`${kind}s.form.submit`)}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <CommunityFields {...fieldsProps} />
      </FormProvider>
    </Screen>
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
