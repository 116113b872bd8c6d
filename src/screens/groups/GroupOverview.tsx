import type { Group } from '@carnation/contract';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGroupMembers } from '@/api/groups';
import { AvatarStack } from '@/components/AvatarStack';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PositionMap } from '@/components/map/PositionMap';
import { SettingsGroup } from '@/components/SettingsGroup';
import { createStyles } from '@/theme';

interface GroupOverviewProps {
  group: Group;
  onOpenMembers: () => void;
}

export function GroupOverview({ group, onOpenMembers }: GroupOverviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { canListMembers, city, lat, lng } = group;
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
      {city && lat !== null && lng !== null && (
        <View>
          <ListRow
            title={t('groups.meetingPoint.label')}
            leading={<Icon icon={MapPin} tone="primary" />}
            isPadded={false}
          />
          <PositionMap
            city={city}
            position={{ lat, lng }}
            center={{ lat, lng }}
            style={styles.map}
          />
        </View>
      )}
    </SettingsGroup>
  );
}

const useStyles = createStyles(({ radii }) => ({
  map: { height: 130, marginBottom: 14, borderRadius: radii.tile },
}));
