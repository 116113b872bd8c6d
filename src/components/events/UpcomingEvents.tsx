import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEvents, type EventFilters } from '@/api/events';
import { createStyles } from '@/theme';
import { getPagedItems } from '@/utils/getPagedItems';
import { AppText } from '../AppText';
import { NextPageStatus } from '../PagedList';
import { QueryView } from '../QueryView';
import { SectionHeader } from '../SectionHeader';
import { EventCard } from './EventCard';

const PAGE_SIZE = 2;

interface UpcomingEventsProps {
  filters: EventFilters;
  /** Without it, the section is omitted while there is no event. */
  onCreate?: () => void;
}

export function UpcomingEvents({ filters, onCreate }: UpcomingEventsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useEvents({ ...filters, limit: PAGE_SIZE });
  const events = getPagedItems(query.data, event => event.id);
  if (events.length === 0 && !onCreate && !query.isError) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('events.upcoming')}
        action={onCreate && { label: t('events.create'), onPress: onCreate }}
      />
      <QueryView query={query} skeleton="text" isPadded={false}>
        {() =>
          events.length > 0 ? (
            events.map(event => <EventCard key={event.id} event={event} />)
          ) : (
            <AppText tone="secondary">{t('events.noneUpcoming')}</AppText>
          )
        }
      </QueryView>
      <NextPageStatus query={query} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ section: { gap: spacing.md } }));
