import type { CommunityEvent } from '@carnation/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { storeEventDetail } from '@/api/events';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { AvatarStack } from '../AvatarStack';
import { Button } from '../Button';
import { Card } from '../Card';
import { UserText } from '../UserText';
import { DateTile } from './DateTile';
import { useAttendance } from './useAttendance';

export function EventCard({ event }: { event: CommunityEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDate, formatTime } = useFormat();
  const { isOpen, isGoing, countLabel, setAttendance } = useAttendance(event);
  const { title, startAt, city } = event;
  const details = [
    formatDate(startAt, 'dayMonth', city.timeZone),
    formatTime(startAt, city.timeZone),
    city.name,
  ];

  function openEvent(): void {
    storeEventDetail(event);
    navigation.push('EventDetail', { eventId: event.id });
  }

  return (
    <Card style={styles.card}>
      <AppPressable style={styles.summary} onPress={openEvent}>
        <DateTile event={event} />
        <View style={styles.texts}>
          <UserText variant="subheading" numberOfLines={2}>
            {title}
          </UserText>
          <AppText variant="caption">{details.join(' · ')}</AppText>
          <UserText variant="caption" numberOfLines={1}>
            {event.venue}
          </UserText>
        </View>
      </AppPressable>
      <View style={styles.footer}>
        {event.attendeePhotos.length > 0 && <AvatarStack photos={event.attendeePhotos} />}
        <View style={styles.status}>
          {isOpen && event.attendanceState === 'invited' && (
            <AppText variant="captionStrong" tone="primary">
              {t('events.badges.invited')}
            </AppText>
          )}
          <AppText variant="caption">{countLabel}</AppText>
        </View>
        {isOpen ? (
          <Button
            size="small"
            variant={isGoing ? 'success' : 'primary'}
            icon={isGoing ? Check : undefined}
            label={t(isGoing ? 'events.going' : 'events.join')}
            aria-label={t(isGoing ? 'events.leaveLabel' : 'events.joinLabel', { title })}
            onPress={() => setAttendance(isGoing ? 'declined' : 'going')}
          />
        ) : (
          <AppText variant="labelStrong" tone={event.isCancelled ? 'danger' : 'secondary'}>
            {t(`events.badges.${event.isCancelled ? 'cancelled' : 'past'}`)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  status: { flex: 1 },
}));
