import type { ModeratedMember } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';

const STATUS_TINTS = {
  pending: 'warning',
  approved: 'success',
  rejected: 'neutral',
  banned: 'danger',
} as const;

export function StatusBadge({ status }: Pick<ModeratedMember, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge tint={STATUS_TINTS[status]} label={t(`moderation.members.statuses.${status}`)} />;
}
