import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '@/api/events';
import { useMe } from '@/api/me';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { EventForm } from './EventForm';

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactElement {
  const { eventId, hostType = 'user', hostId, city } = route.params ?? {};
  const { t } = useTranslation();
  const { currentCity } = useMe();
  const query = useEvent(eventId);
  const initialCity = eventId ? query.data?.city : (city ?? currentCity);
  return initialCity ? (
    <EventForm
      event={query.data}
      initialCity={initialCity}
      initialHost={{ scope: hostType === 'user' ? 'profile' : hostType, scopeId: hostId }}
    />
  ) : (
    <Screen header={<ScreenHeader title={t('events.form.editTitle')} />}>
      <QueryFallback query={query} skeleton="text" />
    </Screen>
  );
}
