import type { Page } from '@carnation/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetPageFollow } from '@/api/pages';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import { Button } from '../Button';

interface FollowPageButtonProps {
  page: Page;
  size?: 'regular' | 'small';
}

export function FollowPageButton({
  page: { id, isFollowing },
  size,
}: FollowPageButtonProps): ReactElement {
  const { t } = useTranslation();
  const requireApproval = useRequireApproval();
  const followPage = useSetPageFollow(true);
  const unfollowPage = useSetPageFollow(false);
  const { mutate } = isFollowing ? unfollowPage : followPage;
  return (
    <Button
      label={isFollowing ? t('pages.following') : t('pages.follow')}
      icon={isFollowing ? Check : undefined}
      variant={isFollowing ? 'success' : 'primary'}
      size={size}
      onPress={() => requireApproval(() => mutate({ targetType: 'page', targetId: id }))}
    />
  );
}
