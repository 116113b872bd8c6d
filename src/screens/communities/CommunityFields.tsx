import {
  MAX_COMMUNITY_DESCRIPTION_LENGTH,
  MAX_COMMUNITY_NAME_LENGTH,
  type CommunityInput,
  type CommunityKind,
} from '@carnation/contract';
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityField } from '@/components/CityField';
import { FormTextField } from '@/components/FormTextField';

export interface CommunityFieldsProps {
  kind: CommunityKind;
  nameHint?: string;
  categoryField: ReactNode;
  onCityChange?: () => void;
  /** The fields after the city. */
  children?: ReactNode;
}

export function CommunityFields({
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
