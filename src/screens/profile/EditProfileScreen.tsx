import { MAX_BIO_LENGTH, MAX_PRONOUNS_LENGTH } from '@carnation/contract';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useUpdateProfile } from '@/api/profile';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import {
  BirthDateField,
  DisplayNameField,
  HomeCityField,
  IdentityField,
} from '@/components/profile/ProfileFields';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { commitInterestDraft, editProfileSchema, getDefaultValues } from './editProfileForm';
import { InterestsField } from './InterestsField';
import { PhotoGrid } from './PhotoGrid';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const updateProfile = useUpdateProfile();
  const form = useZodForm(editProfileSchema, getDefaultValues(me));
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);
  const isApproved = me.status === 'approved';

  const submitForm = form.handleSubmit(async values => {
    await updateProfile.mutateAsync(values);
    showNotice(t('profile.edit.saved'));
    closeScreen();
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('profile.edit.title')}
        submitLabel={t('common.save')}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={() => commitInterestDraft(form) && submitForm()}
      >
        {/* A new photo resubmits a rejected profile, which would close this form unsaved. */}
        {me.status !== 'rejected' && <PhotoGrid />}
        <DisplayNameField />
        <FormTextField
          control={form.control}
          name="pronouns"
          label={t('profile.fields.pronouns')}
          placeholder={t('profile.fields.pronounsPlaceholder')}
          characterLimit={MAX_PRONOUNS_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {!isApproved && <BirthDateField />}
        <IdentityField />
        <FormTextField
          control={form.control}
          name="bio"
          label={t('profile.fields.bio')}
          placeholder={t('profile.fields.bioPlaceholder')}
          characterLimit={MAX_BIO_LENGTH}
          multiline
        />
        <InterestsField />
        <HomeCityField
          hint={isApproved && !me.isPremium ? t('profile.fields.homeCityHint') : undefined}
        />
      </FormScreen>
    </FormProvider>
  );
}
