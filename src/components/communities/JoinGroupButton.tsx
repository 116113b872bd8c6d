import type { Group } from '@carnation/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetMembership } from '@/api/groups';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { confirmAction } from '../confirmAction';

interface JoinGroupButtonProps {
  group: Group;
  size?: 'regular' | 'small';
}

export function JoinGroupButton({
  group: { id, isMember, isRemoved },
  size,
}: JoinGroupButtonProps): ReactElement {
  const { t } = useTranslation();
  const requireApproval = useRequireApproval();
  const joinGroup = useSetMembership(true);
  const leaveGroup = useSetMembership(false);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('groups.leaveTitle'),
      message: t('groups.leaveMessage'),
      confirmLabel: t('groups.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leaveGroup.mutate({ id });
    }
  }

  if (isRemoved) {
    return <Badge label={t('groups.removed')} />;
  }
  return isMember ? (
    <Button
      label={t('groups.joined')}
      icon={Check}
      variant="success"
      size={size}
      onPress={confirmLeaving}
    />
  ) : (
    <Button
      label={t('groups.join')}
      size={size}
      onPress={() => requireApproval(() => joinGroup.mutate({ id }))}
    />
  );
}
