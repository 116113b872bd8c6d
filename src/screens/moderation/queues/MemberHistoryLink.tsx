import type { NamedMember, Photo } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function MemberHistoryLink({
  member,
}: {
  member: NamedMember & { photo?: Photo | null };
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card isPadded={false}>
      <ListRow
        title={member.displayName}
        subtitle={t('moderation.members.openHistory')}
        leading={<Avatar photo={member.photo ?? null} size={40} />}
        hasChevron
        onPress={() => navigation.push('MemberHistory', { memberId: member.id })}
      />
    </Card>
  );
}
