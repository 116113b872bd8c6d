import { GROUP_RELATIONS, type GroupCategory, type GroupRelation } from '@carnation/contract';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroups } from '@/api/groups';
import { GroupCard } from '@/components/communities/GroupCard';
import type { ScreenProps } from '@/navigation/types';
import { CommunityDirectory } from '../communities/CommunityDirectory';
import { useDirectoryFilters } from '../communities/useDirectoryFilters';
import { getCategoryOptions } from './getCategoryOptions';

export function GroupsScreen({ route, navigation }: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation();
  const filters = useDirectoryFilters<GroupRelation, GroupCategory>(route.params?.city);
  const groups = useGroups({ ...filters.search, category: filters.category });
  return (
    <CommunityDirectory
      kind="group"
      icon={UsersRound}
      filters={filters}
      relations={GROUP_RELATIONS.map(value => ({ value, label: t(`groups.relations.${value}`) }))}
      categories={getCategoryOptions(t)}
      query={groups}
      renderItem={group => <GroupCard group={group} />}
      onCreate={() => navigation.navigate('GroupForm')}
    />
  );
}
