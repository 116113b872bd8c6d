import type { MemberSummary } from '@carnation/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

interface MemberRowProps {
  member: MemberSummary;
  /** Defaults to the age. */
  subtitle?: string;
  trailing?: ReactNode;
  action?: ReactNode;
  isPadded?: boolean;
  /** Defaults to opening the profile. */
  onPress?: () => void;
}

export function MemberRow({
  member,
  subtitle,
  onPress,
  ...rowProps
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={member.displayName}
      subtitle={subtitle ?? t('members.age', { count: member.age })}
      leading={<Avatar photo={member.photo} isOnline={member.isOnline} />}
      onPress={onPress ?? (() => navigation.push('MemberProfile', { memberId: member.id }))}
      {...rowProps}
    />
  );
}
