import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTodayChallenge } from '@/api/challenge';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';

export function ChallengeBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: challenge } = useTodayChallenge();
  const details = challenge && [
    challenge.streak > 0 && t('challenge.streakDays', { count: challenge.streak }),
    challenge.entry
      ? t('challenge.doneForToday')
      : t('challenge.pointsToWin', { count: challenge.points }),
  ];
  return (
    <GradientCard style={styles.card}>
      <Icon icon={Flame} size={26} tone="onPrimary" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone="onPrimary">
          {t('challenge.today')}
        </AppText>
        {details && (
          <AppText variant="caption" tone="onPrimary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        )}
      </View>
      <Button
        variant="onGradient"
        size="small"
        label={t(challenge?.entry ? 'challenge.topList' : 'challenge.play')}
        onPress={() => navigation.navigate('Challenge')}
      />
    </GradientCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
}));
