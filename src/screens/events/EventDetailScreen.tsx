import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '@/api/events';
import { isEventOpen } from '@/components/events/isEventOpen';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { AttendanceBar } from './AttendanceBar';
import { EventMenu } from './EventMenu';
import { EventOverview } from './EventOverview';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useEvent(route.params.eventId);
  const event = query.data;
  return (
    <Screen
      isScrollable
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={t('events.detail.title')}
          actions={event && <EventMenu event={event} />}
        />
      }
      footer={event && isEventOpen(event) ? <AttendanceBar event={event} /> : undefined}
    >
      <QueryView query={query} isPadded={false}>
        {data => <EventOverview event={data} />}
      </QueryView>
    </Screen>
  );
}
