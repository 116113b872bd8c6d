import type { QueueName, QueueStatus } from '@carnation/contract';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Image from 'lucide-react-native/icons/image';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { formatQueueCount } from './formatQueueCount';

const QUEUE_ICONS: Record<QueueName, LucideIcon> = {
  reports: Flag,
  profiles: UserRoundCheck,
  photos: Image,
  appeals: Undo2,
};

interface QueueTileProps {
  queueName: QueueName;
  queue: QueueStatus;
  onPress: () => void;
}

export function QueueTile({
  queueName,
  queue: { count, oldestQueuedAt },
  onPress,
}: QueueTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeTime } = useFormat();
  const styles = useStyles();
  const title = t(`moderation.queues.${queueName}.title`);
  const total = formatQueueCount(count, formatNumber);
  const status = oldestQueuedAt
    ? t('moderation.queue.oldest', { time: formatRelativeTime(oldestQueuedAt) })
    : t('moderation.queue.clear');
  return (
    <Card
      aria-label={t('moderation.queue.label', { title, total, status })}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.summary}>
        <IconTile
          icon={QUEUE_ICONS[queueName]}
          size={40}
          tint={count > 0 ? 'primary' : 'neutral'}
        />
        <AppText variant="display" tone={count > 0 ? 'default' : 'secondary'}>
          {total}
        </AppText>
      </View>
      <View>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" tone={count > 0 ? 'secondary' : 'success'}>
          {status}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  tile: { flexGrow: 1, flexBasis: 132 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
