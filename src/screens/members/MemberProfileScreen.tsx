import type { MemberProfile } from '@carnation/contract';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '@/api/me';
import { useMemberProfile } from '@/api/members';
import { useMemberPosts } from '@/api/posts';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PostList } from '@/components/posts/PostList';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UserText } from '@/components/UserText';
import { useDeferredIsFocused } from '@/hooks/useDeferredIsFocused';
import { useFindMembersAction } from '@/hooks/useFindMembersAction';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { hasErrorCode } from '@/utils/apiError';
import { ProfileHeader } from './ProfileHeader';
import { ProfileMenu } from './ProfileMenu';

/** The toolbar becomes opaque after scrolling this fraction of the window's height. */
const OPAQUE_TOOLBAR_OFFSET_RATIO = 0.3;

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation();
  const profile = useMemberProfile(route.params.memberId, useDeferredIsFocused());
  const findMembersAction = useFindMembersAction();
  useScreenshotBlocking();

  if (profile.data) {
    return (
      <ProfileContent key={profile.data.id} member={profile.data} onRefresh={profile.refetch} />
    );
  }
  return (
    <Screen header={<ScreenHeader />}>
      {hasErrorCode(profile.error, 'not_found') ? (
        <EmptyState
          icon={UserRoundX}
          title={t('members.profile.unavailableTitle')}
          message={t('members.profile.unavailableMessage')}
          action={findMembersAction}
        />
      ) : (
        <QueryFallback query={profile} />
      )}
    </Screen>
  );
}

interface ProfileContentProps {
  member: MemberProfile;
  onRefresh: () => unknown;
}

function ProfileContent({ member, onRefresh }: ProfileContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isOwnProfile = useMe().id === member.id;
  const posts = useMemberPosts(member.id);
  const [photoId, setPhotoId] = useState<string>();
  const [isToolbarOpaque, setIsToolbarOpaque] = useState(false);
  const coverPhoto = member.photos.find(photo => photo.id === photoId) ?? member.photos[0];
  const buttonVariant = isToolbarOpaque ? 'plain' : 'translucent';
  return (
    <Screen isFullBleed>
      <View style={[styles.toolbar, isToolbarOpaque && styles.opaqueToolbar, { paddingTop: top }]}>
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          variant={buttonVariant}
          isDirectional
          style={styles.backButton}
          onPress={navigation.goBack}
        />
        {isToolbarOpaque && (
          <UserText variant="heading" numberOfLines={1} style={styles.title}>
            {member.displayName}
          </UserText>
        )}
        {!isOwnProfile && (
          <View>
            <ProfileMenu member={member} photoId={coverPhoto?.id} variant={buttonVariant} />
          </View>
        )}
      </View>
      <PostList
        query={posts}
        header={<ProfileHeader member={member} onPhotoChange={photo => setPhotoId(photo.id)} />}
        empty={
          <AppText tone="secondary" style={styles.noPosts}>
            {t('members.profile.noPosts')}
          </AppText>
        }
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) =>
          setIsToolbarOpaque(nativeEvent.contentOffset.y > height * OPAQUE_TOOLBAR_OFFSET_RATIO)
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, shadows, spacing }) => ({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  opaqueToolbar: {
    backgroundColor: colors.background,
    boxShadow: shadows.card,
    pointerEvents: 'auto',
  },
  backButton: { marginVertical: spacing.sm },
  title: { flex: 1 },
  noPosts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
