import type { MemberProfile } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FollowDirection } from '@/api/relations';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { isolateBidiText } from '@/utils/formatUserText';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { showNotice } from '../notices';

interface ProfileStatsProps {
  member: Pick<MemberProfile, 'id' | 'displayName' | 'followerCount' | 'followingCount'> & {
    areFollowListsHidden?: boolean;
  };
  rank: number | null | undefined;
}

export function ProfileStats({ member, rank }: ProfileStatsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatCount, formatNumber } = useFormat();

  function openFollowList(direction: FollowDirection): void {
    if (member.areFollowListsHidden) {
      const name = isolateBidiText(member.displayName);
      showNotice(t('members.followLists.hidden', { name }), { variant: 'info' });
    } else {
      navigation.push('FollowList', { memberId: member.id, direction });
    }
  }

  const stats = [
    {
      label: t('members.profile.followers'),
      value: formatCount(member.followerCount),
      onPress: () => openFollowList('followers'),
    },
    {
      label: t('members.profile.following'),
      value: formatCount(member.followingCount),
      onPress: () => openFollowList('following'),
    },
    {
      label: t('members.profile.rank'),
      value: rank
        ? t('members.profile.rankValue', { rank: formatNumber(rank) })
        : t('members.profile.noRank'),
      onPress: () => navigation.navigate('Challenge'),
    },
  ];
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, onPress }) => (
        <AppPressable
          key={label}
          aria-label={t('common.labelWithValue', { label, value })}
          style={styles.stat}
          onPress={onPress}
        >
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.5} isCentered>
            {label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row' },
  stat: { flex: 1, alignItems: 'center' },
}));
