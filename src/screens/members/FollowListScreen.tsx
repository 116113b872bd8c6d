import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useFollowList } from '@/api/relations';
import { EmptyState } from '@/components/EmptyState';
import { MemberRow } from '@/components/members/MemberRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFindMembersAction } from '@/hooks/useFindMembersAction';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import type { ScreenProps } from '@/navigation/types';

export function FollowListScreen({ route }: ScreenProps<'FollowList'>): ReactElement {
  const { t } = useTranslation();
  const { memberId, direction } = route.params;
  const isOwnList = useMe().id === memberId;
  const members = useFollowList(memberId, direction);
  const findMembersAction = useFindMembersAction();
  useScreenshotBlocking();
  return (
    <Screen header={<ScreenHeader title={t(`members.profile.${direction}`)} />}>
      <PagedList
        query={members}
        getKey={member => member.id}
        renderItem={member => <MemberRow member={member} />}
        empty={
          <EmptyState
            icon={Users}
            title={t('members.followLists.emptyTitle')}
            message={t(
              isOwnList
                ? 'members.followLists.ownEmptyMessage'
                : 'members.followLists.emptyMessage',
            )}
            action={isOwnList ? findMembersAction : undefined}
          />
        }
      />
    </Screen>
  );
}
