import { pageInputSchema } from '@carnation/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useCreatePage, useUpdatePage } from '@/api/pages';
import { Banner } from '@/components/Banner';
import { FormChipSelect } from '@/components/FormChipSelect';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/types';
import { CommunityForm, getDefaultValues } from '../communities/CommunityForm';
import { getTypeOptions } from './getTypeOptions';

export function PageFormScreen({ route }: ScreenProps<'PageForm'>): ReactElement {
  const { t } = useTranslation();
  const page = route.params?.page;
  const createPage = useCreatePage();
  const updatePage = useUpdatePage();
  const form = useZodForm(pageInputSchema, {
    ...getDefaultValues(page, useMe()),
    type: page?.type,
  });
  return (
    <CommunityForm
      kind="page"
      form={form}
      isEditing={!!page}
      nameHint={page?.verified ? t('pages.form.verifiedHint') : undefined}
      onSave={values =>
        page ? updatePage.mutateAsync({ id: page.id, ...values }) : createPage.mutateAsync(values)
      }
      categoryField={
        <FormChipSelect
          control={form.control}
          name="type"
          label={t('pages.form.type')}
          options={getTypeOptions(t)}
        />
      }
    >
      <Banner icon={EyeOff} message={t('pages.form.privacyHint')} />
    </CommunityForm>
  );
}
