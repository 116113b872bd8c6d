import type { Me, OwnPhoto } from '@carnation/contract';
import { useFocusEffect } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshMe, useMe } from '@/api/me';
import { useMemberProfile } from '@/api/members';
import { Button } from '@/components/Button';
import { ProfileAbout } from '@/components/members/ProfileAbout';
import { ProfileCover } from '@/components/members/ProfileCover';
import { ProfileStats } from '@/components/members/ProfileStats';
import { ProtectionBanner } from '@/components/profile/ProtectionBanner';
import { ReviewBanner } from '@/components/ReviewBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDeferredIsFocused } from '@/hooks/useDeferredIsFocused';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { getPhotoState } from './getPhotoState';
import { PausedBanner } from './PausedBanner';
import { PhotoReviewNotes } from './PhotoReviewNotes';
import { ProfileCompletion } from './ProfileCompletion';
import { ProfileLinks } from './ProfileLinks';

function getCoverPhotos({ photos, isPremium }: Me): OwnPhoto[] {
  return photos.filter(photo => photo.isPrimary || getPhotoState(photo, isPremium) === 'visible');
}

export function MyProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const me = useMe();
  const isApproved = me.status === 'approved';
  const publicProfile = useMemberProfile(me.id, useDeferredIsFocused() && isApproved).data;
  // Other members change the follower count while this tab stays mounted.
  useFocusEffect(
    useCallback(() => {
      void refreshMe();
    }, []),
  );

  const previewButton = isApproved && (
    <Button
      variant="text"
      size="small"
      label={t('profile.preview')}
      onPress={() => navigation.navigate('MemberProfile', { memberId: me.id })}
    />
  );

  return (
    <Screen
      isScrollable
      padding="none"
      onRefresh={refreshMe}
      header={
        <ScreenHeader
          variant="large"
          title={t('navigation.tabs.Profile')}
          actions={previewButton}
        />
      }
    >
      <ProfileCover
        photos={getCoverPhotos(me)}
        displayName={me.displayName ?? ''}
        age={me.age ?? 0}
        details={[
          me.identity ? t(`members.identities.${me.identity}`) : '',
          me.pronouns,
          me.currentCity?.name ?? '',
        ]}
        isReviewed={isApproved}
        heightRatio={0.44}
      />
      <View style={styles.sections}>
        <ReviewBanner />
        <PausedBanner />
        <ProfileStats
          member={{ ...me, displayName: me.displayName ?? '' }}
          rank={publicProfile?.rank}
        />
        <Button
          variant="outline"
          icon={Pencil}
          label={t('profile.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <PhotoReviewNotes />
        <ProfileCompletion me={me} />
        <ProfileAbout bio={me.bio} interests={me.interests} story={publicProfile?.story ?? null} />
        <ProfileLinks />
        <ProtectionBanner />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  sections: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
