import type { Me, MemberProfile, Photo } from '@carnation/contract';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ProfileAbout } from '@/components/members/ProfileAbout';
import { ProfileCover } from '@/components/members/ProfileCover';
import { ProfileStats } from '@/components/members/ProfileStats';
import { useLocationLabels } from '@/components/members/useLocationLabels';
import { OfflineBanner } from '@/components/OfflineBanner';
import { SectionHeader } from '@/components/SectionHeader';
import { useFollowMember } from '@/hooks/useFollowMember';
import { useOpenConversation } from '@/hooks/useOpenConversation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { isolateBidiText } from '@/utils/formatUserText';

interface ProfileHeaderProps {
  member: MemberProfile;
  onPhotoChange: (photo: Photo) => void;
}

export function ProfileHeader({ member, onPhotoChange }: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const { city, distance } = useLocationLabels(member);
  const isOwnProfile = member.id === me.id;
  return (
    <>
      <ProfileCover
        photos={member.photos}
        displayName={member.displayName}
        age={member.age}
        details={[
          t(`members.identities.${member.identity}`),
          member.pronouns,
          city,
          isOwnProfile ? '' : distance,
        ]}
        isReviewed={member.photos.length > 0}
        isOnline={member.isOnline}
        onPhotoChange={onPhotoChange}
      />
      <OfflineBanner />
      <View style={styles.content}>
        <ProfileStats member={member} rank={member.rank} />
        {isOwnProfile ? <PreviewActions me={me} /> : <ContactActions member={member} />}
        {member.photo?.isBlurred && (
          <Banner
            icon={EyeOff}
            message={t('members.profile.blurred', { name: isolateBidiText(member.displayName) })}
          />
        )}
        <ProfileAbout bio={member.bio} interests={member.interests} story={member.story} />
        <SectionHeader title={t('members.profile.posts')} style={styles.postsHeader} />
      </View>
    </>
  );
}

function ContactActions({ member }: { member: MemberProfile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const toggleFollow = useFollowMember();
  const openConversation = useOpenConversation(member.id);
  const followLabel = member.isFollower
    ? t('members.follow.followBack')
    : t('members.follow.action');
  return (
    <View style={styles.buttons}>
      <Button
        label={member.isFollowing ? t('members.follow.active') : followLabel}
        variant={member.isFollowing ? 'success' : 'outline'}
        icon={member.isFollowing ? Check : undefined}
        style={styles.button}
        onPress={() => toggleFollow(member)}
      />
      <Button
        label={t('members.profile.message')}
        style={styles.button}
        onPress={openConversation}
      />
    </View>
  );
}

function PreviewActions({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const approvedKey = me.blurPhotos ? 'members.profile.blurredPreview' : 'members.profile.preview';
  return (
    <>
      <Banner
        icon={Eye}
        message={t(me.status === 'approved' ? approvedKey : 'members.profile.pendingPreview')}
      />
      <Button
        label={t('members.profile.edit')}
        variant="outline"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: 14, paddingHorizontal: spacing.lg, paddingTop: 14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '46%' },
  postsHeader: { marginVertical: spacing.xs },
}));
