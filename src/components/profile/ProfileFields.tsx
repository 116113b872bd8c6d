import { getAge, IDENTITIES, MAX_DISPLAY_NAME_LENGTH, type Identity } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/ServicesContext';
import { CityField } from '../CityField';
import { FormChipSelect } from '../FormChipSelect';
import { FormTextField } from '../FormTextField';
import type { TextFieldProps } from '../TextField';
import { birthDateSchema } from './birthDateSchema';

// Onboarding and Edit profile share these fields. Each reads its form from a FormProvider.

interface ProfileValues {
  displayName: string;
  birthDate: string;
  identity: Identity;
  homeCityId: string;
}

const INITIAL_PICKER_DATE = '2000-01-01';

export function DisplayNameField(
  props: Pick<TextFieldProps, 'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'>,
): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('profile.fields.displayName')}
      characterLimit={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export function BirthDateField(): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController<ProfileValues, 'birthDate'>({ name: 'birthDate' });
  const isValid = birthDateSchema.safeParse(field.value).success;
  return (
    <DateTimePicker
      mode="date"
      label={t('profile.fields.birthDate')}
      placeholder={t('profile.fields.birthDatePlaceholder')}
      value={field.value}
      onChange={field.onChange}
      initialValue={INITIAL_PICKER_DATE}
      hint={
        isValid ? t('profile.fields.ageHint', { age: getAge(field.value, new Date()) }) : undefined
      }
      error={fieldState.error?.message}
    />
  );
}

export function IdentityField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  return (
    <FormChipSelect
      control={control}
      name="identity"
      label={t('profile.fields.identity')}
      options={IDENTITIES.map(value => ({ value, label: t(`members.identities.${value}`) }))}
    />
  );
}

export function HomeCityField({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileValues, 'homeCityId'>({ name: 'homeCityId' });
  return (
    <CityField
      label={t('profile.fields.homeCity')}
      cityId={field.value}
      onChange={city => field.onChange(city.id)}
      hint={hint}
      error={fieldState.error?.message}
    />
  );
}
