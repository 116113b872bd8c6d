import type { Group } from '@carnation/contract';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupMembers } from '@/api/groups';
import { AvatarStack } from '@/components/AvatarStack';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SettingsGroup } from '@/components/SettingsGroup';
import { useMeetingPointLabel } from './useMeetingPointLabel';

interface GroupOverviewProps {
  group: Group;
  onOpenMembers: () => void;
}

export function GroupOverview({ group, onOpenMembers }: GroupOverviewProps): ReactElement {
  const { t } = useTranslation();
  const meetingPointLabel = useMeetingPointLabel(group.city, group);
  const { canListMembers } = group;
  const members = useGroupMembers(group.id, canListMembers).data?.pages[0]?.items ?? [];
  const isSupportGroup = group.category === 'support';
  const audience = isSupportGroup ? 'groupMembers' : 'approvedMembers';
  return (
    <SettingsGroup>
      <ListRow
        title={t('groups.members.title')}
        subtitle={t(`groups.members.audiences.${audience}`)}
        numberOfLines={3}
        leading={
          <Icon icon={isSupportGroup || !canListMembers ? Lock : UsersRound} tone="primary" />
        }
        trailing={canListMembers && <AvatarStack photos={members.map(member => member.photo)} />}
        hasChevron={canListMembers}
        isPadded={false}
        onPress={canListMembers ? onOpenMembers : undefined}
      />
      {!!meetingPointLabel && (
        <ListRow
          title={t('groups.meetingPoint.label')}
          subtitle={meetingPointLabel}
          numberOfLines={2}
          leading={<Icon icon={MapPin} tone="primary" />}
          isPadded={false}
        />
      )}
    </SettingsGroup>
  );
}
