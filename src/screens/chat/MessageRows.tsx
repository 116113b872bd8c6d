import type { Photo } from '@carnation/contract';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useMe } from '@/api/me';
import { AnimatedList } from '@/components/AnimatedList';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles } from '@/theme';
import { MessageRow } from './MessageRow';
import {
  getItemKey,
  isFirstOfDay,
  isMessage,
  listThreadRows,
  type ThreadItem,
  type ThreadRow,
} from './threadItem';
import { useThreadScroll } from './useThreadScroll';

interface MessageRowsProps {
  items: ThreadItem[];
  arePhotosCovered: boolean;
  hasOlderMessages: boolean;
  /** Offers a button for the older messages instead of a spinner. */
  hasFailed: boolean;
  onLoadOlder: () => Promise<void>;
  onSelect: (key: string) => void;
  onOpenPhoto: (photo: Photo) => void;
}

const getRowKey = ({ item }: ThreadRow): string => getItemKey(item);

export const MessageRows = memo(
  ({
    items,
    arePhotosCovered,
    hasOlderMessages,
    hasFailed,
    onLoadOlder,
    onSelect,
    onOpenPhoto,
  }: MessageRowsProps): ReactElement => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { id: memberId, isPremium } = useMe();
    const isOnline = useIsOnline();
    const rows = useMemo(() => listThreadRows(items), [items]);
    const { listProps, isAtEnd, scrollToEnd } = useThreadScroll(rows);
    const renderRow = useCallback(
      ({ item: row }: ListRenderItemInfo<ThreadRow>) => {
        const { item } = row;
        const isOwn = !isMessage(item) || item.senderId === memberId;
        return (
          <MessageRow
            item={item}
            isOwn={isOwn}
            isRead={isOwn && isPremium && isMessage(item) && item.readAt !== null}
            isPhotoCovered={!isOwn && arePhotosCovered}
            hasDaySeparator={isFirstOfDay(row)}
            onSelect={onSelect}
            onOpenPhoto={onOpenPhoto}
          />
        );
      },
      [memberId, isPremium, arePhotosCovered, onSelect, onOpenPhoto],
    );

    return (
      <>
        <AnimatedList
          {...listProps}
          isThread
          data={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          ListHeaderComponent={
            <View style={styles.header}>
              {hasOlderMessages &&
                (hasFailed ? (
                  <Button
                    variant="text"
                    size="small"
                    label={t('common.showMore')}
                    isDisabled={!isOnline}
                    onPress={onLoadOlder}
                  />
                ) : (
                  <ActivityIndicator aria-label={t('common.loading')} />
                ))}
            </View>
          }
          onStartReached={onLoadOlder}
          onStartReachedThreshold={1}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
        {!isAtEnd && (
          <IconButton
            icon={ChevronDown}
            label={t('chat.jumpToLatest')}
            onPress={scrollToEnd}
            style={styles.jumpButton}
          />
        )}
      </>
    );
  },
);

const useStyles = createStyles(({ colors, shadows, sizes, spacing }) => ({
  content: { paddingBottom: spacing.sm },
  header: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  jumpButton: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
