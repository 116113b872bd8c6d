import type { GroupMember } from '@carnation/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup, useGroupMembers, useRemoveGroupMember, useTransferGroup } from '@/api/groups';
import { ActionMenu } from '@/components/ActionMenu';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { MemberRow } from '@/components/members/MemberRow';
import { showNotice } from '@/components/notices';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import type { ScreenProps } from '@/navigation/types';
import { isolateBidiText } from '@/utils/formatUserText';

export function GroupMembersScreen({
  route,
  navigation,
}: ScreenProps<'GroupMembers'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'groups.members' });
  const { groupId } = route.params;
  const isOwner = useGroup(groupId).data?.isOwner;
  const members = useGroupMembers(groupId);
  const mutations = { transfer: useTransferGroup(), removal: useRemoveGroupMember() };
  const [selectedMember, setSelectedMember] = useState<GroupMember>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useScreenshotBlocking();

  async function confirmOperation(
    operation: keyof typeof mutations,
    member: GroupMember,
  ): Promise<void> {
    const name = isolateBidiText(member.displayName);
    const isConfirmed = await confirmAction({
      title: t(`${operation}.title`, { name }),
      message: t(`${operation}.message`),
      confirmLabel: t(`${operation}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutations[operation].mutate(
        { id: groupId, memberId: member.id },
        { onSuccess: () => showNotice(t(`${operation}.done`, { name })) },
      );
    }
  }

  function renderMember(member: GroupMember): ReactElement {
    if (member.role === 'owner') {
      return <MemberRow member={member} trailing={<Badge label={t('owner')} tint="primary" />} />;
    }
    const menuButton = isOwner && (
      <IconButton
        icon={Ellipsis}
        label={t('options', { name: member.displayName })}
        onPress={() => {
          setSelectedMember(member);
          setIsMenuOpen(true);
        }}
      />
    );
    return <MemberRow member={member} action={menuButton} />;
  }

  const removalsButton = isOwner && (
    <Button
      label={t('openRemovals')}
      variant="text"
      size="small"
      onPress={() => navigation.navigate('GroupRemovals', { groupId })}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('title')} actions={removalsButton} />}>
      <PagedList
        query={members}
        getKey={member => member.id}
        renderItem={renderMember}
        empty={<EmptyState icon={UsersRound} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {selectedMember && (
        <ActionMenu
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          title={selectedMember.displayName}
          actions={[
            {
              label: t('transfer.action'),
              icon: KeyRound,
              onPress: () => confirmOperation('transfer', selectedMember),
            },
            {
              label: t('removal.action'),
              icon: UserRoundX,
              isDestructive: true,
              onPress: () => confirmOperation('removal', selectedMember),
            },
          ]}
        />
      )}
    </Screen>
  );
}
