import type { SuggestedMember } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFollowSuggestions } from '@/api/members';
import { useFindMembersAction } from '@/hooks/useFindMembersAction';
import { useFollowMember } from '@/hooks/useFollowMember';
import { createStyles } from '@/theme';
import { Button } from '../Button';
import { SectionHeader } from '../SectionHeader';
import { Skeleton } from '../Skeleton';
import { MemberRow } from './MemberRow';
import { useLocationLabels } from './useLocationLabels';

/** Renders nothing when there is nobody to suggest. */
export function FollowSuggestions(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const findMembersAction = useFindMembersAction();
  const { data, isLoading } = useFollowSuggestions();
  if (!data?.items.length) {
    return isLoading ? <Skeleton count={3} /> : null;
  }
  return (
    <View>
      <SectionHeader
        title={t('members.follow.suggestions')}
        action={{ ...findMembersAction, label: t('common.seeAll') }}
        style={styles.header}
      />
      {data.items.map(member => (
        <SuggestionRow key={member.id} member={member} />
      ))}
    </View>
  );
}

function SuggestionRow({ member }: { member: SuggestedMember }): ReactElement {
  const { t } = useTranslation();
  const toggleFollow = useFollowMember();
  const { city, distance } = useLocationLabels(member);
  const { displayName: name, isFollowing } = member;
  return (
    <MemberRow
      member={member}
      subtitle={distance || city}
      action={
        <Button
          label={isFollowing ? t('members.follow.active') : t('members.follow.action')}
          aria-label={t(
            isFollowing ? 'members.follow.followingName' : 'members.follow.followName',
            { name },
          )}
          variant={isFollowing ? 'success' : 'primary'}
          size="small"
          onPress={() => toggleFollow(member)}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
