import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupRemovals, useLiftGroupRemoval } from '@/api/groups';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MemberRow } from '@/components/members/MemberRow';
import { showNotice } from '@/components/notices';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import type { ScreenProps } from '@/navigation/types';

export function GroupRemovalsScreen({ route }: ScreenProps<'GroupRemovals'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'groups.removals' });
  const { groupId } = route.params;
  const removals = useGroupRemovals(groupId);
  const liftRemoval = useLiftGroupRemoval();
  useScreenshotBlocking();

  async function allowMember(memberId: string): Promise<void> {
    await liftRemoval.mutateAsync({ id: groupId, memberId });
    showNotice(t('lifted'));
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <PagedList
        query={removals}
        getKey={member => member.id}
        renderItem={member => (
          <MemberRow
            member={member}
            action={
              <Button
                label={t('lift')}
                variant="tinted"
                size="small"
                onPress={() => allowMember(member.id)}
              />
            }
          />
        )}
        empty={<EmptyState icon={UserRoundX} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
