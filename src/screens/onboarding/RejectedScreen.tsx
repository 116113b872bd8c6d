import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshMe, useMe } from '@/api/me';
import { useAddProfilePhoto } from '@/api/profile';
import { SignOutRow } from '@/components/account/SignOutRow';
import { AppText } from '@/components/AppText';
import { QuotedText } from '@/components/QuotedText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import { Wordmark } from '@/components/Wordmark';
import type { ScreenProps } from '@/navigation/types';
import { AccountMenuButton } from './AccountMenuButton';
import { FacePhotoButton } from './FacePhotoButton';
import { FacePhotoField } from './FacePhotoField';
import { useFacePhoto } from './useFacePhoto';

export function RejectedScreen({ navigation }: ScreenProps<'Rejected'>): ReactElement {
  const { t } = useTranslation();
  const { statusReason } = useMe();
  const facePhoto = useFacePhoto();
  const addPhoto = useAddProfilePhoto();

  async function submitPhoto(): Promise<void> {
    const photoUrl = await facePhoto.uploadPhoto();
    if (photoUrl) {
      await addPhoto.mutateAsync({ photoUrl });
    }
  }

  return (
    <Screen
      isScrollable
      onRefresh={refreshMe}
      header={
        <ScreenHeader variant="large" actions={<AccountMenuButton />}>
          <Wordmark />
        </ScreenHeader>
      }
      footer={
        <FacePhotoButton
          facePhoto={facePhoto}
          label={t('onboarding.submit')}
          isLoading={facePhoto.isUploading || addPhoto.isPending}
          onPress={submitPhoto}
        />
      }
    >
      <TwoToneTitle>{t('onboarding.rejected.title')}</TwoToneTitle>
      <QuotedText isTinted label={t('onboarding.rejected.reason')} text={statusReason} />
      <AppText>{t('onboarding.rejected.message')}</AppText>
      <FacePhotoField facePhoto={facePhoto} />
      <SettingsGroup>
        <SettingsRow
          icon={Pencil}
          title={t('onboarding.rejected.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <SettingsRow
          icon={Scale}
          title={t('onboarding.readRights')}
          onPress={() => navigation.navigate('Rights')}
        />
        <SignOutRow />
      </SettingsGroup>
    </Screen>
  );
}
