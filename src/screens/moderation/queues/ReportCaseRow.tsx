import type { ReportCase, ReportTargetType } from '@carnation/contract';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import type { QueueRowProps } from './QueueView';

const TARGET_ICONS: Record<ReportTargetType, LucideIcon> = {
  user: UserRound,
  photo: Image,
  post: FileText,
  comment: MessageSquareText,
  message: MessageCircle,
  group: UsersRound,
  page: Store,
  event: CalendarDays,
};

export function ReportCaseRow({
  reportCase,
  ...rowProps
}: QueueRowProps & { reportCase: ReportCase }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const styles = useStyles();
  const { targetType, owner, reasons, reportCount, isUrgent, state } = reportCase;
  const target = t(`moderation.cases.targets.${targetType}`);
  const tint = isUrgent ? 'danger' : 'neutral';
  const openLabel = isUrgent
    ? t('moderation.urgent')
    : t('moderation.cases.reportCount', { count: reportCount });
  return (
    <ListRow
      numberOfLines={2}
      {...rowProps}
      title={
        owner ? t('moderation.cases.titleWithOwner', { target, name: owner.displayName }) : target
      }
      subtitle={reasons.map(reason => t(`reports.reasons.${reason}`)).join(' · ')}
      leading={<IconTile icon={TARGET_ICONS[targetType]} tint={tint} />}
      trailing={
        <View style={styles.status}>
          <AppText variant="caption">{formatRelativeTime(reportCase.queuedAt)}</AppText>
          <Badge
            tint={tint}
            label={state === 'open' ? openLabel : t(`moderation.cases.states.${state}`)}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: { alignItems: 'flex-end', gap: spacing.xxs },
}));
