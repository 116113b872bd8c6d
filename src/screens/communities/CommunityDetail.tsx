import { COMING_OUT_GROUP_ID, type Community, type CommunityKind } from '@carnation/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshEvents } from '@/api/events';
import type { PostListQuery } from '@/api/posts';
import type { MenuAction } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { CommunitySummary } from '@/components/communities/summarizeCommunity';
import { EmptyState } from '@/components/EmptyState';
import { UpcomingEvents } from '@/components/events/UpcomingEvents';
import { FloatingButton } from '@/components/FloatingButton';
import { PostList } from '@/components/posts/PostList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { CommunityHeader } from './CommunityHeader';
import { CommunityMenu } from './CommunityMenu';

interface CommunityDetailProps {
  kind: CommunityKind;
  community: Community;
  summary: CommunitySummary;
  /** The join or follow button, which the owner does not get. */
  action: ReactNode;
  ownerActions?: MenuAction[];
  posts: PostListQuery;
  emptyTexts: { title: string; message: string };
  canPost: boolean;
  onEdit: () => void;
  onRefresh: () => unknown;
  /** Sections between the button and the posts. */
  children?: ReactNode;
}

export function CommunityDetail({
  kind,
  community,
  summary,
  action,
  ownerActions,
  posts,
  emptyTexts,
  canPost,
  onEdit,
  onRefresh,
  children,
}: CommunityDetailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const menu = community.id !== COMING_OUT_GROUP_ID && (
    <CommunityMenu kind={kind} community={community} ownerActions={ownerActions} />
  );
  const openEventForm = (): void =>
    navigation.navigate('EventForm', {
      hostType: kind,
      hostId: community.id,
      city: community.city ?? undefined,
    });

  return (
    <Screen header={<ScreenHeader title={t(`${kind}s.detailTitle`)} actions={menu} />}>
      <PostList
        query={posts}
        onRefresh={() => Promise.all([onRefresh(), refreshEvents()])}
        hasFloatingButton={canPost}
        header={
          <View style={styles.sections}>
            {community.hidden && (
              <Banner variant="warning" icon={EyeOff} message={t(`${kind}s.hidden`)} />
            )}
            <CommunityHeader summary={summary} />
            {community.isOwner ? (
              <Button label={t(`${kind}s.edit`)} variant="outline" onPress={onEdit} />
            ) : (
              action
            )}
            {children}
            <UpcomingEvents
              filters={{ hostId: community.id }}
              onCreate={canPost && community.id !== COMING_OUT_GROUP_ID ? openEventForm : undefined}
            />
            <SectionHeader title={t('communities.posts')} />
          </View>
        }
        empty={<EmptyState icon={MessagesSquare} {...emptyTexts} />}
      />
      {canPost && (
        <FloatingButton
          icon={Pencil}
          label={t(`${kind}s.writePost`)}
          onPress={() =>
            navigation.navigate('PostComposer', { scope: kind, scopeId: community.id })
          }
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  sections: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
