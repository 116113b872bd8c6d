import type { CommunityEvent } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useAttendance } from '@/components/events/useAttendance';
import { createStyles } from '@/theme';

export function AttendanceBar({ event }: { event: CommunityEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isGoing, setAttendance } = useAttendance(event);
  const state = event.attendanceState;
  return (
    <View style={styles.bar}>
      {state && (
        <AppText variant="labelStrong" tone={isGoing ? 'success' : 'body'} isCentered>
          {t(`events.detail.statuses.${state}`)}
        </AppText>
      )}
      <View style={styles.buttons}>
        {state === 'invited' && (
          <Button
            variant="neutral"
            label={t('events.detail.decline')}
            style={styles.button}
            onPress={() => setAttendance('declined')}
          />
        )}
        <Button
          variant={isGoing ? 'neutral' : 'primary'}
          label={t(isGoing ? 'events.detail.leave' : 'events.detail.join')}
          style={styles.button}
          onPress={() => setAttendance(isGoing ? 'declined' : 'going')}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
}));
