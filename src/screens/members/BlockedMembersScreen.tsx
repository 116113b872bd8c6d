import type { BlockedMember } from '@carnation/contract';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedMembers, useDeleteBlock } from '@/api/relations';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { showNotice } from '@/components/notices';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormat } from '@/hooks/useFormat';
import { isolateBidiText } from '@/utils/formatUserText';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const blockedMembers = useBlockedMembers();
  return (
    <Screen header={<ScreenHeader title={t('members.blocked.title')} />}>
      <PagedList
        query={blockedMembers}
        getKey={member => member.id}
        renderItem={member => <BlockedMemberRow member={member} />}
        empty={
          <EmptyState
            icon={Ban}
            title={t('members.blocked.emptyTitle')}
            message={t('members.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function BlockedMemberRow({ member }: { member: BlockedMember }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const unblock = useDeleteBlock();
  const displayName = member.displayName || t('members.blocked.unnamed');

  async function confirmUnblock(): Promise<void> {
    const name = isolateBidiText(displayName);
    const isConfirmed = await confirmAction({
      title: t('members.blocked.unblockTitle', { name }),
      message: t('members.blocked.unblockMessage'),
      confirmLabel: t('members.blocked.unblock'),
    });
    if (isConfirmed) {
      await unblock.mutateAsync({ memberId: member.id });
      showNotice(t('members.blocked.unblocked', { name }));
    }
  }

  return (
    <ListRow
      title={displayName}
      subtitle={t('members.blocked.since', { date: formatDate(member.blockedAt) })}
      numberOfLines={2}
      leading={<Avatar photo={null} />}
      action={
        <Button
          label={t('members.blocked.unblock')}
          aria-label={t('members.blocked.unblockName', { name: displayName })}
          variant="tinted"
          size="small"
          onPress={confirmUnblock}
        />
      }
    />
  );
}
