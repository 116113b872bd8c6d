import { COMING_OUT_GROUP_ID } from '@carnation/contract';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '@/api/groups';
import { useMe } from '@/api/me';
import { useGroupPosts } from '@/api/posts';
import { JoinGroupButton } from '@/components/communities/JoinGroupButton';
import { summarizeGroup } from '@/components/communities/summarizeCommunity';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { CommunityDetail } from '../communities/CommunityDetail';
import { GroupOverview } from './GroupOverview';

export function GroupDetailScreen({ route, navigation }: ScreenProps<'GroupDetail'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const isApproved = useMe().status === 'approved';
  const query = useGroup(groupId);
  const posts = useGroupPosts(groupId);
  const group = query.data;
  if (!group) {
    return (
      <Screen header={<ScreenHeader title={t('groups.detailTitle')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const canPost = isApproved && (group.isMember || groupId === COMING_OUT_GROUP_ID);
  const openMembers = (): void => navigation.push('GroupMembers', { groupId });
  return (
    <CommunityDetail
      kind="group"
      community={group}
      summary={summarizeGroup(t, group)}
      action={<JoinGroupButton group={group} />}
      ownerActions={[
        {
          label: t('groups.members.manage'),
          description: t('groups.members.manageHint'),
          icon: UsersRound,
          onPress: openMembers,
        },
      ]}
      posts={posts}
      emptyTexts={
        !isApproved && group.category === 'support'
          ? { title: t('groups.posts.pendingTitle'), message: t('groups.posts.pendingMessage') }
          : {
              title: t('communities.noPosts'),
              message: canPost ? t('groups.posts.memberHint') : t('groups.posts.visitorHint'),
            }
      }
      canPost={canPost}
      onEdit={() => navigation.navigate('GroupForm', { group })}
      onRefresh={query.refetch}
    >
      <GroupOverview group={group} onOpenMembers={openMembers} />
    </CommunityDetail>
  );
}
