import type { Post } from '@carnation/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { UserText } from '../UserText';

export function AnnouncedEventCard({ event }: { event: NonNullable<Post['event']> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const { isCancelled } = event;
  return (
    <Card
      variant={isCancelled ? 'filled' : 'tinted'}
      style={styles.card}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Icon icon={isCancelled ? CalendarX : CalendarDays} size={26} tone="primary" />
      <View style={styles.texts}>
        <AppText variant="captionStrong" tone="primary">
          {t(`feed.post.eventChanges.${isCancelled ? 'cancelled' : event.change}`)}
        </AppText>
        <UserText variant="subheading">{event.title}</UserText>
        <AppText variant="caption">{formatDate(event.startAt, 'dateTime', event.timeZone)}</AppText>
        <UserText variant="caption" numberOfLines={1}>
          {event.venue}
        </UserText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, borderRadius: radii.tile },
  texts: { flex: 1, gap: spacing.xxs },
}));
