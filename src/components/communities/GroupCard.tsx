import type { Group } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { storeGroupDetail } from '@/api/groups';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Badge } from '../Badge';
import { CommunityCard } from './CommunityCard';
import { JoinGroupButton } from './JoinGroupButton';
import { summarizeGroup } from './summarizeCommunity';

export function GroupCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CommunityCard
      summary={summarizeGroup(t, group)}
      action={
        group.isOwner ? (
          <Badge label={t('groups.owned')} tint="primary" />
        ) : (
          <JoinGroupButton group={group} size="small" />
        )
      }
      onPress={() => {
        storeGroupDetail(group);
        navigation.push('GroupDetail', { groupId: group.id });
      }}
    />
  );
}
