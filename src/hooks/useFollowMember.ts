import type { MemberSummary } from '@carnation/contract';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useSetMemberFollow } from '@/api/relations';
import { confirmAction } from '@/components/confirmAction';
import { isolateBidiText } from '@/utils/formatUserText';
import { useRequireApproval } from './useRequireApproval';

type FollowableMember = Pick<MemberSummary, 'id' | 'displayName'> & { isFollowing: boolean };

/** Returns a function that toggles a follow. It asks before a follow reveals blurred photos. */
export function useFollowMember(): (member: FollowableMember) => Promise<void> {
  const { t } = useTranslation();
  const { blurPhotos } = useMe();
  const requireApproval = useRequireApproval();
  const follow = useSetMemberFollow(true);
  const unfollow = useSetMemberFollow(false);

  function confirmPhotoReveal(displayName: string): Promise<boolean> {
    const name = isolateBidiText(displayName);
    return confirmAction({
      title: t('members.follow.revealTitle', { name }),
      message: t('members.follow.revealMessage', { name }),
      confirmLabel: t('members.follow.revealConfirm'),
    });
  }

  async function toggleFollow({ id, displayName, isFollowing }: FollowableMember): Promise<void> {
    const target = { targetType: 'user', targetId: id } as const;
    if (isFollowing) {
      unfollow.mutate(target);
    } else if (!blurPhotos || (await confirmPhotoReveal(displayName))) {
      follow.mutate(target);
    }
  }

  return async member => requireApproval(() => toggleFollow(member));
}
