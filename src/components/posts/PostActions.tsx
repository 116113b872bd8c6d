import type { Post } from '@carnation/contract';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSetPostLike } from '@/api/posts';
import { useFormat } from '@/hooks/useFormat';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import { useScaleAnimation } from '@/hooks/useScaleAnimation';
import { createStyles } from '@/theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface PostActionsProps {
  post: Post;
  onComment: () => void;
}

export function PostActions({ post, onComment }: PostActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCount } = useFormat();
  const requireApproval = useRequireApproval();
  const like = useSetPostLike(true);
  const unlike = useSetPostLike(false);
  const { id, isLiked, likeCount, commentCount } = post;
  const { scaleStyle, playPulse } = useScaleAnimation();

  function toggleLike(): void {
    (isLiked ? unlike : like).mutate({ id });
    if (!isLiked) {
      playPulse();
    }
  }

  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={t(isLiked ? 'feed.post.unlike' : 'feed.post.like', { count: likeCount })}
        style={styles.action}
        onPress={() => requireApproval(toggleLike)}
      >
        <Animated.View style={scaleStyle}>
          <Icon icon={Heart} tone={isLiked ? 'primary' : 'secondary'} isFilled={isLiked} />
        </Animated.View>
        <AppText tone="secondary">{formatCount(likeCount)}</AppText>
      </AppPressable>
      <AppPressable
        aria-label={t('feed.post.commentCount', { count: commentCount })}
        style={styles.action}
        onPress={onComment}
      >
        <Icon icon={MessageCircle} tone="secondary" />
        <AppText tone="secondary">{formatCount(commentCount)}</AppText>
      </AppPressable>
      {post.lat !== null && (
        <View style={styles.position}>
          <Icon icon={MapPin} size={14} tone="secondary" />
          <AppText variant="caption">{t('feed.post.onMap')}</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -6,
    marginBottom: -10,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: 58 },
  position: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
}));
