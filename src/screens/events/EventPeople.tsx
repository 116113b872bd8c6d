import type { CommunityEvent } from '@carnation/contract';
import Store from 'lucide-react-native/icons/store';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { AvatarStack } from '@/components/AvatarStack';
import { useAttendance } from '@/components/events/useAttendance';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MemberRow } from '@/components/members/MemberRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** The rows of the host, the organiser and the attendees. */
export function EventPeople({ event }: { event: CommunityEvent }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isApproved = useMe().status === 'approved';
  const { countLabel } = useAttendance(event);
  const { hostType, hostId, hostName, creator, attendeePhotos } = event;
  if (!hostId || !hostName) {
    return null;
  }
  const hostLabel = t(`events.detail.hostTypes.${hostType}`);
  const hasAttendeeList = attendeePhotos.length > 0;
  const restrictionKey = isApproved ? 'attendeesPrivate' : 'attendeesPending';

  return (
    <>
      {hostType !== 'user' && (
        <ListRow
          title={hostName}
          subtitle={hostLabel}
          leading={<IconTile icon={hostType === 'group' ? UsersRound : Store} />}
          isPadded={false}
          hasChevron
          onPress={() =>
            hostType === 'group'
              ? navigation.push('GroupDetail', { groupId: hostId })
              : navigation.push('PageDetail', { pageId: hostId })
          }
        />
      )}
      {creator && (
        <MemberRow
          member={creator}
          subtitle={hostType === 'user' ? hostLabel : t('events.detail.organiser')}
          isPadded={false}
        />
      )}
      <ListRow
        title={countLabel}
        subtitle={t(
          `events.detail.${event.areAttendeesVisible ? 'attendeesPublic' : restrictionKey}`,
        )}
        numberOfLines={4}
        leading={<IconTile icon={UserRoundCheck} />}
        trailing={<AvatarStack photos={attendeePhotos} />}
        isPadded={false}
        hasChevron={hasAttendeeList}
        onPress={
          hasAttendeeList
            ? () => navigation.push('EventAttendees', { eventId: event.id })
            : undefined
        }
      />
    </>
  );
}
