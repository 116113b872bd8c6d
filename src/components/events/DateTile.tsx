import type { CommunityEvent } from '@carnation/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { AppText } from '../AppText';
import { isEventOpen } from './isEventOpen';

export function DateTile({ event }: { event: CommunityEvent }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const isClosed = !isEventOpen(event);
  const tone = isClosed ? 'secondary' : 'primary';
  return (
    <View style={[styles.tile, isClosed && styles.closed]}>
      <AppText variant="captionStrong" tone={tone} style={styles.weekday}>
        {formatDate(event.startAt, 'weekday', event.city.timeZone)}
      </AppText>
      <AppText variant="title" tone={tone}>
        {formatDate(event.startAt, 'day', event.city.timeZone)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    minWidth: 58,
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
  },
  closed: { backgroundColor: colors.field },
  weekday: { marginTop: 2, marginBottom: -3, textTransform: 'uppercase' },
}));
