import type { TodayChallenge } from '@carnation/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { createStyles } from '@/theme';

interface ChallengeStatsProps {
  challenge: TodayChallenge;
  /** The end of the challenge on the device's clock. */
  deadlineMs: number;
  onDeadline: () => unknown;
}

export function ChallengeStats({
  challenge,
  deadlineMs,
  onDeadline,
}: ChallengeStatsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const nowMs = useNow(1000);
  const hasEnded = nowMs >= deadlineMs;

  useEffect(() => {
    if (hasEnded) {
      onDeadline();
    }
  }, [hasEnded, onDeadline]);

  const stats = [
    { label: t('challenge.streak'), value: formatNumber(challenge.streak) },
    { label: t('challenge.points'), value: formatNumber(challenge.totalPoints) },
    {
      label: t('challenge.nextIn'),
      value: new Date(Math.max(0, deadlineMs - nowMs)).toISOString().slice(11, 19),
    },
  ];
  return (
    <GradientCard style={styles.card}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('common.labelWithValue', { label, value })}
          style={styles.stat}
        >
          <AppText variant="heading" tone="onPrimary" style={styles.value}>
            {value}
          </AppText>
          <AppText variant="caption" tone="onPrimary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </GradientCard>
  );
}

const useStyles = createStyles(() => ({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  stat: { flexGrow: 1, minWidth: 72, alignItems: 'center' },
  value: { fontVariant: ['tabular-nums'] },
}));
