import { adInputSchema, MAX_AD_TEXT_LENGTH, MAX_AD_TITLE_LENGTH } from '@carnation/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCreateAd, useDeleteAd, useUpdateAd } from '@/api/ads';
import { AppText } from '@/components/AppText';
import { confirmAction } from '@/components/confirmAction';
import { CountryField } from '@/components/CountryField';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { showNotice } from '@/components/notices';
import { openWebLink } from '@/components/openWebLink';
import { PhotoField } from '@/components/PhotoField';
import { PhotoPreview } from '@/components/PhotoPreview';
import { AdCard } from '@/components/posts/AdCard';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePhotoAttachment } from '@/hooks/usePhotoAttachment';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/types';

const DIRTY_CHANGE = { shouldDirty: true };

export function AdEditorScreen({ route }: ScreenProps<'AdEditor'>): ReactElement {
  const { t } = useTranslation();
  const ad = route.params?.ad;
  const createAd = useCreateAd();
  const updateAd = useUpdateAd();
  const deleteAd = useDeleteAd();
  const attachment = usePhotoAttachment();
  const { control, formState, handleSubmit, setValue, trigger, watch } = useZodForm(adInputSchema, {
    advertiser: ad?.advertiser ?? '',
    title: ad?.title ?? '',
    text: ad?.text ?? '',
    linkUrl: ad?.linkUrl ?? '',
    photoUrl: ad?.photo?.url ?? null,
    countryCode: ad?.countryCode ?? null,
    isActive: ad?.isActive ?? true,
  });
  const values = watch();
  const photoUri = attachment.photo?.uri ?? values.photoUrl;
  const { closeScreen } = useDiscardGuard(formState.isDirty || !!attachment.photo);

  const submitAd = handleSubmit(async fields => {
    const input = { ...fields, photoUrl: (await attachment.uploadPhoto()) ?? fields.photoUrl };
    await (ad ? updateAd.mutateAsync({ ...input, id: ad.id }) : createAd.mutateAsync(input));
    showNotice(t('feed.ads.saved'));
    closeScreen();
  });

  async function confirmDeletion(id: string): Promise<void> {
    const title = t('feed.ads.deleteTitle');
    if (await confirmAction({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
      deleteAd.mutate({ id }, { onSuccess: closeScreen });
    }
  }

  async function openLink(): Promise<void> {
    if (await trigger('linkUrl', { shouldFocus: true })) {
      openWebLink(values.linkUrl.trim());
    }
  }

  return (
    <FormScreen
      title={t(ad ? 'feed.ads.edit' : 'feed.ads.create')}
      headerActions={
        ad && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('common.delete')}
            onPress={() => confirmDeletion(ad.id)}
          />
        )
      }
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitAd}
    >
      <AppText variant="overline">{t('feed.ads.preview')}</AppText>
      <AdCard
        advertiser={values.advertiser || t('feed.ads.advertiser')}
        title={values.title || t('feed.ads.headline')}
        text={values.text || t('feed.ads.text')}
        image={photoUri && <PhotoPreview uri={photoUri} style={StyleSheet.absoluteFill} />}
        onPress={openLink}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('feed.ads.headline')}
        characterLimit={MAX_AD_TITLE_LENGTH}
      />
      <FormTextField control={control} name="advertiser" label={t('feed.ads.advertiser')} />
      <FormTextField
        control={control}
        name="text"
        label={t('feed.ads.text')}
        multiline
        characterLimit={MAX_AD_TEXT_LENGTH}
      />
      <FormTextField
        control={control}
        name="linkUrl"
        label={t('feed.ads.link')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PhotoField
        attachment={attachment}
        savedPhoto={values.photoUrl && ad ? ad.photo : null}
        onRemoveSavedPhoto={() => setValue('photoUrl', null, DIRTY_CHANGE)}
      />
      <CountryField
        countryCode={values.countryCode}
        nullLabel={t('feed.ads.everyCountry')}
        onChange={countryCode => setValue('countryCode', countryCode, DIRTY_CHANGE)}
      />
      <SettingsGroup>
        <SettingsRow
          type="switch"
          title={t('feed.ads.isActive')}
          value={!!values.isActive}
          onValueChange={isActive => setValue('isActive', isActive, DIRTY_CHANGE)}
        />
      </SettingsGroup>
    </FormScreen>
  );
}
