import type { MemberSummary, Ranking } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';

const HIGHLIGHTED_RANK_COUNT = 3;

export function LeaderboardRow({
  member,
  rank,
  points,
}: Ranking & { member: MemberSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const me = useMe();
  const rankText = useFormat().formatNumber(rank);
  const pointsText = t('challenge.pointCount', { count: points });
  return (
    <ListRow
      title={member.displayName}
      aria-label={t('challenge.rankLabel', {
        rank: rankText,
        name: member.displayName,
        points: pointsText,
      })}
      isHighlighted={member.id === me.id}
      leading={
        <View style={styles.leading}>
          <AppText
            variant="subheading"
            tone={rank <= HIGHLIGHTED_RANK_COUNT ? 'primary' : 'secondary'}
            isCentered
            style={styles.rank}
          >
            {rankText}
          </AppText>
          <Avatar photo={member.photo} size={40} />
        </View>
      }
      trailing={
        <AppText variant="labelStrong" tone="secondary">
          {pointsText}
        </AppText>
      }
      onPress={() => navigation.push('MemberProfile', { memberId: member.id })}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rank: { minWidth: 28 },
}));
