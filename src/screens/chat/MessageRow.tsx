import type { Photo } from '@carnation/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { UserText } from '@/components/UserText';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { getFailureText } from './chatTexts';
import { MessagePhoto, PendingPhoto, PHOTO_WIDTH } from './MessagePhoto';
import { MessageStatus } from './MessageStatus';
import { getItemDate, getItemKey, isMessage, type ThreadItem } from './threadItem';

interface MessageRowProps {
  item: ThreadItem;
  isOwn: boolean;
  isRead: boolean;
  isPhotoCovered: boolean;
  hasDaySeparator: boolean;
  onSelect: (key: string) => void;
  onOpenPhoto: (photo: Photo) => void;
}

export const MessageRow = memo((props: MessageRowProps): ReactElement => {
  const { item, isOwn, isRead, isPhotoCovered, hasDaySeparator, onSelect, onOpenPhoto } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayLabel } = useFormat();
  const [message, entry] = isMessage(item) ? [item, null] : [null, item];
  const selectItem = (): void => onSelect(getItemKey(item));
  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {hasDaySeparator && (
        <AppText role="heading" aria-level={2} variant="caption" style={styles.daySeparator}>
          {formatDayLabel(getItemDate(item))}
        </AppText>
      )}
      {message?.state === 'unsent' || message?.state === 'erased' ? (
        <AppText variant="caption" style={styles.removed}>
          {t(`chat.message.${message.state}`)}
        </AppText>
      ) : (
        // A bubble can hold links and a photo, so its accessible button is their sibling.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={selectItem}
          onLongPress={selectItem}
          style={({ pressed }) => [
            styles.bubble,
            isOwn ? styles.own : styles.received,
            pressed && styles.pressed,
          ]}
        >
          <AppPressable
            aria-label={t(isOwn ? 'chat.message.ownLabel' : 'chat.message.receivedLabel')}
            onPress={selectItem}
            style={StyleSheet.absoluteFill}
          />
          {message?.photo && (
            <MessagePhoto
              key={message.id}
              photo={message.photo}
              isCovered={isPhotoCovered}
              onOpen={onOpenPhoto}
              onLongPress={selectItem}
            />
          )}
          {entry?.localPhoto && <PendingPhoto photo={entry.localPhoto} />}
          <View style={[styles.texts, (message?.photo ?? entry?.localPhoto) && styles.caption]}>
            {item.text !== '' && <UserText hasLinks>{item.text}</UserText>}
            <MessageStatus item={item} isRead={isRead} />
          </View>
        </Pressable>
      )}
      {entry?.failureCode && (
        <AppText role="alert" variant="caption" tone="danger" style={styles.failure}>
          {getFailureText(t, entry.failureCode)}
        </AppText>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  daySeparator: { alignSelf: 'center', marginTop: spacing.sm, marginBottom: spacing.md },
  bubble: { maxWidth: '80%', padding: spacing.xs, borderRadius: radii.bubble },
  own: { borderBottomEndRadius: spacing.xs, backgroundColor: colors.ownBubble },
  received: { borderBottomStartRadius: spacing.xs, backgroundColor: colors.otherBubble },
  pressed: { opacity: 0.8 },
  texts: { gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  caption: { maxWidth: PHOTO_WIDTH },
  removed: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.bubble,
  },
  failure: { maxWidth: '80%', marginTop: spacing.xs },
}));
