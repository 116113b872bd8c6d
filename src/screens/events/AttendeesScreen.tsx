import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendees } from '@/api/events';
import { EmptyState } from '@/components/EmptyState';
import { MemberRow } from '@/components/members/MemberRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import type { ScreenProps } from '@/navigation/types';

export function AttendeesScreen({ route }: ScreenProps<'EventAttendees'>): ReactElement {
  const { t } = useTranslation();
  const attendees = useAttendees(route.params.eventId);
  useScreenshotBlocking();
  return (
    <Screen header={<ScreenHeader title={t('events.attendees.title')} />}>
      <PagedList
        query={attendees}
        getKey={member => member.id}
        renderItem={member => <MemberRow member={member} />}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t('events.attendees.emptyTitle')}
            message={t('events.attendees.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
