import {
  LEADERBOARD_PERIODS,
  type LeaderboardPeriod,
  type TodayChallenge,
} from '@carnation/contract';
import Trophy from 'lucide-react-native/icons/trophy';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLeaderboard, useTodayChallenge } from '@/api/challenge';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { RadioChipRow } from '@/components/RadioChipRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { AnswerForm } from './AnswerForm';
import { ChallengeStats } from './ChallengeStats';
import { LeaderboardRow } from './LeaderboardRow';

export function ChallengeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const [period, setPeriod] = useState<LeaderboardPeriod>('daily');
  const today = useTodayChallenge();
  const leaderboard = useLeaderboard(period);
  const ownRanking = leaderboard.data?.pages[0]?.own;
  const { refetch: refetchChallenge } = today;
  const { refetch: refetchLeaderboard } = leaderboard;
  const refetchAll = useCallback(
    () => Promise.all([refetchChallenge(), refetchLeaderboard()]),
    [refetchChallenge, refetchLeaderboard],
  );

  const renderHeader = (challenge: TodayChallenge): ReactElement => (
    <View style={styles.header}>
      <ChallengeStats
        challenge={challenge}
        deadlineMs={today.dataUpdatedAt + challenge.remainingMs}
        onDeadline={refetchAll}
      />
      <AnswerForm key={challenge.id} challenge={challenge} refetchChallenge={refetchChallenge} />
      <View>
        <SectionHeader title={t('challenge.topList')} />
        <RadioChipRow
          isInsideGutter
          options={LEADERBOARD_PERIODS.map(value => ({
            value,
            label: t(`challenge.periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      {ownRanking && (
        <Banner
          variant="primary"
          icon={Trophy}
          message={`${t('challenge.ownRank', { rank: formatNumber(ownRanking.rank) })} · ${t('challenge.pointCount', { count: ownRanking.points })}`}
        />
      )}
    </View>
  );
  return (
    <Screen header={<ScreenHeader title={t('challenge.title')} />}>
      <QueryView query={{ ...today, refetch: refetchAll }} skeleton="cards">
        {challenge => (
          <PagedList
            query={leaderboard}
            header={renderHeader(challenge)}
            getKey={item => item.userId}
            renderItem={item => <LeaderboardRow {...item} />}
            onRefresh={refetchChallenge}
            empty={
              <EmptyState
                icon={Trophy}
                title={t('challenge.emptyTitle')}
                message={t('challenge.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
