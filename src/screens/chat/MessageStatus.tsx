import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { isMessage, type ThreadItem } from './threadItem';

export function MessageStatus({
  item,
  isRead,
}: {
  item: ThreadItem;
  isRead: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormat();
  if (!isMessage(item)) {
    const tone = item.failureCode ? 'danger' : 'secondary';
    return (
      <View style={styles.status}>
        <AppText variant="micro" tone={tone} style={styles.text}>
          {t(item.failureCode ? 'chat.status.failed' : 'chat.status.pending')}
        </AppText>
        <Icon icon={item.failureCode ? CircleAlert : Clock} size={13} tone={tone} />
      </View>
    );
  }
  return (
    <View style={styles.status}>
      {item.expiresAt !== null && (
        <View accessible role="img" aria-label={t('chat.status.disappearing')}>
          <Icon icon={Timer} size={13} tone="secondary" />
        </View>
      )}
      <AppText variant="micro" tone="secondary" style={styles.text}>
        {formatTime(item.sentAt)}
      </AppText>
      {isRead && (
        <View accessible role="img" aria-label={t('chat.status.read')}>
          <Icon icon={CheckCheck} size={14} tone="primary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ fonts, spacing }) => ({
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  text: { fontFamily: fonts.regular },
}));
