import { MAX_INVITEE_COUNT, type Invitee } from '@carnation/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitees, useInviteToEvent } from '@/api/events';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { showNotice } from '@/components/notices';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import type { ScreenProps } from '@/navigation/types';
import { useScreenExit } from '@/navigation/useScreenExit';

export function InviteScreen({ route }: ScreenProps<'EventInvite'>): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { eventId } = route.params;
  const invitees = useInvitees(eventId);
  const invite = useInviteToEvent();
  useScreenshotBlocking();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  // A checked member who unfollows leaves the list, and could not be unchecked.
  const memberIds = checkedIds.filter(id =>
    invitees.data?.pages.some(page => page.items.some(member => member.id === id)),
  );

  function toggleMember(memberId: string): void {
    if (memberIds.includes(memberId)) {
      setCheckedIds(memberIds.filter(id => id !== memberId));
    } else if (memberIds.length < MAX_INVITEE_COUNT) {
      setCheckedIds([...memberIds, memberId]);
    } else {
      showNotice(t('events.invite.limit', { limit: MAX_INVITEE_COUNT }), { variant: 'warning' });
    }
  }

  function sendInvitations(): Promise<unknown> {
    return invite.mutateAsync(
      { id: eventId, memberIds },
      {
        onSuccess({ invitedCount }) {
          showNotice(t('events.invite.sent', { count: invitedCount }));
          closeScreen();
        },
        onError: () => invitees.refetch(),
      },
    );
  }

  function renderInvitee({ id, displayName, photo, isInvited }: Invitee): ReactElement {
    const rowProps = { title: displayName, leading: <Avatar photo={photo} /> };
    const isChecked = memberIds.includes(id);
    return isInvited ? (
      <ListRow {...rowProps} subtitle={t('events.invite.invited')} />
    ) : (
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isChecked}
        isHighlighted={isChecked}
        trailing={
          <Icon
            icon={isChecked ? CircleCheck : Circle}
            size={26}
            tone={isChecked ? 'primary' : 'secondary'}
          />
        }
        onPress={() => toggleMember(id)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('events.invite.title')} />}
      footer={
        <Button
          label={t('events.invite.send', { count: memberIds.length })}
          isDisabled={memberIds.length === 0}
          isLoading={invite.isPending}
          onPress={sendInvitations}
        />
      }
    >
      <PagedList
        query={invitees}
        getKey={member => member.id}
        renderItem={renderInvitee}
        empty={
          <EmptyState
            icon={UserRoundPlus}
            title={t('events.invite.emptyTitle')}
            message={t('events.invite.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
