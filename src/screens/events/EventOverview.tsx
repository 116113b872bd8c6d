import { HOUR_MS, type CommunityEvent } from '@carnation/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShareEventCalendar } from '@/api/events';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DateTile } from '@/components/events/DateTile';
import { isEventOpen } from '@/components/events/isEventOpen';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PositionMap } from '@/components/map/PositionMap';
import { SectionHeader } from '@/components/SectionHeader';
import { UserText } from '@/components/UserText';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { EventPeople } from './EventPeople';
import { HighRiskBanner } from './HighRiskBanner';

/** The end of a longer event is shown with its date. */
const MAX_UNDATED_DURATION_MS = 12 * HOUR_MS;

export function EventOverview({ event }: { event: CommunityEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDate, formatTime } = useFormat();
  const shareCalendar = useShareEventCalendar();
  const { id, startAt, endAt, city, lat, lng, isCancelled } = event;
  const isClosed = !isEventOpen(event);
  const hasEndDate = Date.parse(endAt) - Date.parse(startAt) > MAX_UNDATED_DURATION_MS;

  return (
    <>
      {isClosed && (
        <Banner
          variant={isCancelled ? 'danger' : 'info'}
          message={t(`events.detail.statuses.${isCancelled ? 'cancelled' : 'past'}`)}
        />
      )}
      {event.hidden && <Banner variant="warning" message={t('events.detail.statuses.hidden')} />}
      <View style={styles.heading}>
        <DateTile event={event} />
        <View style={styles.headingTexts}>
          <UserText role="heading" aria-level={2} variant="title">
            {event.title}
          </UserText>
          {event.seriesId !== null && !isClosed && (
            <Badge icon={Repeat} label={t('events.detail.weekly')} />
          )}
        </View>
      </View>
      <View>
        <ListRow
          title={formatDate(startAt, 'full', city.timeZone)}
          subtitle={t('events.detail.timeRange', {
            start: formatTime(startAt, city.timeZone),
            end: formatDate(endAt, hasEndDate ? 'dateTime' : 'time', city.timeZone),
            city: city.name,
          })}
          leading={<IconTile icon={Clock} />}
          numberOfLines={4}
          isPadded={false}
        />
        <ListRow
          title={event.venue}
          subtitle={city.name}
          leading={<IconTile icon={MapPin} />}
          numberOfLines={10}
          isPadded={false}
        />
        <EventPeople event={event} />
      </View>
      {!isClosed && (
        <View style={styles.actions}>
          <HighRiskBanner city={city} />
          {event.canManage && (
            <Button
              variant="outline"
              icon={UserRoundPlus}
              label={t('events.invite.title')}
              onPress={() => navigation.navigate('EventInvite', { eventId: id })}
            />
          )}
          <Button
            variant="tinted"
            icon={CalendarPlus}
            label={t('events.detail.addToCalendar')}
            isLoading={shareCalendar.isPending}
            onPress={() => shareCalendar.mutate({ id })}
          />
        </View>
      )}
      {event.description !== '' && (
        <View style={styles.section}>
          <SectionHeader title={t('events.detail.about')} />
          <UserText hasLinks>{event.description}</UserText>
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader title={t('events.detail.where')} />
        <PositionMap city={city} position={{ lat, lng }} center={{ lat, lng }} style={styles.map} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  headingTexts: { flex: 1, gap: spacing.xs },
  actions: { gap: spacing.md },
  section: { gap: spacing.sm },
  map: { height: 190, flexGrow: 0, borderRadius: radii.card },
}));
