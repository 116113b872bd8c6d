import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshMe, useMe } from '@/api/me';
import { Button } from '@/components/Button';
import { ProtectionBanner } from '@/components/profile/ProtectionBanner';
import { ReviewBanner } from '@/components/ReviewBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ProfileCompletion } from './ProfileCompletion';
import { ProfileLinks } from './ProfileLinks';

export function MyProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  return (
    <Screen
      isScrollable
      onRefresh={refreshMe}
      header={<ScreenHeader variant="large" title={t('navigation.tabs.Profile')} />}
    >
      <ReviewBanner />
      <Button
        icon={Pencil}
        label={t('profile.edit.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ProfileCompletion me={me} />
      <ProfileLinks />
      <ProtectionBanner />
    </Screen>
  );
}
