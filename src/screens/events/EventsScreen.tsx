import { EVENT_RELATIONS, MINUTE_MS, type City, type EventRelation } from '@carnation/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvents } from '@/api/events';
import { useMe } from '@/api/me';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { CityFilterChip } from '@/components/CityFilterChip';
import { EmptyState } from '@/components/EmptyState';
import { EventCard } from '@/components/events/EventCard';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useNow } from '@/hooks/useNow';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import type { ScreenProps } from '@/navigation/types';
import { getDateRange, type DateFilter } from './dateFilter';
import { DateFilterChip } from './DateFilterChip';

interface Filters {
  city?: City;
  dateFilter: DateFilter;
  relation?: EventRelation;
}

export function EventsScreen({ route, navigation }: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const requireApproval = useRequireApproval();
  const currentCity = useMe().currentCity ?? undefined;
  const [publicFilters, setPublicFilters] = useState<Filters>({
    city: route.params?.city ?? currentCity,
    dateFilter: 'any',
  });
  // The member's own lists start unfiltered, so that no invitation to another city is missed.
  const [ownFilters, setOwnFilters] = useState<Filters | null>(null);
  const filters = ownFilters ?? publicFilters;
  const setFilters = ownFilters ? setOwnFilters : setPublicFilters;
  const { city, dateFilter, relation } = filters;
  const timeZone = (city ?? currentCity)?.timeZone ?? 'UTC';
  const now = new Date(useNow(MINUTE_MS));
  const events = useEvents({
    cityId: city?.id,
    relation,
    ...getDateRange(dateFilter, timeZone, now),
  });
  const createAction = {
    label: t('events.create'),
    onPress: () => requireApproval(() => navigation.navigate('EventForm', { city })),
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('events.title')}
          actions={<IconButton icon={Plus} tone="primary" {...createAction} />}
        />
      }
    >
      <ChipRow>
        <CityFilterChip city={city} onChange={value => setFilters({ ...filters, city: value })} />
        <DateFilterChip
          value={dateFilter}
          onChange={value => setFilters({ ...filters, dateFilter: value })}
        />
        {EVENT_RELATIONS.map(value => (
          <Chip
            key={value}
            role="checkbox"
            label={t(`events.relations.${value}`)}
            isSelected={value === relation}
            onPress={() =>
              setOwnFilters(value === relation ? null : { relation: value, dateFilter: 'any' })
            }
          />
        ))}
      </ChipRow>
      <PagedList
        key={JSON.stringify(filters)}
        query={events}
        layout="cards"
        getKey={event => event.id}
        renderItem={event => <EventCard event={event} />}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t(`events.empty.${relation ?? 'all'}.title`)}
            message={t(`events.empty.${relation ?? 'all'}.message`)}
            action={!relation || relation === 'hosting' ? createAction : undefined}
          />
        }
      />
    </Screen>
  );
}
