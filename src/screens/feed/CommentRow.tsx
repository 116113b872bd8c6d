import type { PostComment } from '@carnation/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { UserText } from '@/components/UserText';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';

interface CommentRowProps {
  comment: PostComment;
  onOpenMenu: () => void;
}

export function CommentRow({ comment, onOpenMenu }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormat();
  const { author } = comment;
  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={author.displayName}
        onPress={() => navigation.navigate('MemberProfile', { memberId: author.id })}
      >
        <Avatar photo={author.photo} size={36} />
      </AppPressable>
      <View style={styles.bubble}>
        <View style={styles.byline}>
          <UserText variant="labelStrong" numberOfLines={1}>
            {author.displayName}
          </UserText>
          <AppText variant="caption">{formatRelativeTime(comment.createdAt)}</AppText>
        </View>
        <UserText hasLinks selectable tone="body">
          {comment.text}
        </UserText>
        {comment.hidden && (
          <AppText variant="caption" tone="warning">
            {t('feed.post.hidden')}
          </AppText>
        )}
      </View>
      <IconButton
        icon={Ellipsis}
        tone="secondary"
        label={t('feed.comments.options')}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingStart: spacing.lg,
    paddingEnd: 6,
    paddingVertical: spacing.xs,
  },
  bubble: {
    flex: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
    backgroundColor: colors.field,
  },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
}));
