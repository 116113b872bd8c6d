import type { Post } from '@carnation/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from 'react-native-reanimated';
import { storePostDetail } from '@/api/posts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { RemotePhoto } from '../RemotePhoto';
import { UserText } from '../UserText';
import { AnnouncedEventCard } from './AnnouncedEventCard';
import { createExcerpt } from './createExcerpt';
import { PostActions } from './PostActions';
import { PostHeader } from './PostHeader';

const MIN_PHOTO_ASPECT_RATIO = 0.8;
const MAX_PHOTO_ASPECT_RATIO = 2;

interface PostCardProps {
  post: Post;
  /** `openMenu` of `usePostMenu`. */
  onOpenMenu: (post: Post) => void;
  /** Given on the post's own screen, where the text is complete and has links. */
  detailActions?: { onOpenPhoto: () => void; onComment: () => void };
}

export const PostCard = memo(({ post, onOpenMenu, detailActions }: PostCardProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { photo, photoDescription: description, event } = post;
  const hasText = post.text !== '' && !event;
  const excerpt = createExcerpt(post.text);

  function openDetail(): void {
    storePostDetail(post);
    navigation.push('PostDetail', { postId: post.id });
  }

  return (
    <Card role="article">
      <PostHeader post={post} onOpenMenu={() => onOpenMenu(post)} />
      {post.hidden && <Banner variant="warning" icon={EyeOff} message={t('feed.post.hidden')} />}
      {post.isOwn && post.isPinned && (
        <Badge tint="primary" icon={Pin} label={t('feed.post.pinned')} />
      )}
      {event && <AnnouncedEventCard event={event} />}
      {hasText && detailActions && (
        <UserText hasLinks selectable tone="body" style={styles.fullText}>
          {post.text}
        </UserText>
      )}
      {hasText && !detailActions && (
        <AppPressable style={styles.textButton} onPress={openDetail}>
          <UserText tone="body">{excerpt ?? post.text}</UserText>
          {!!excerpt && (
            <AppText variant="labelStrong" tone="primary">
              {t('feed.post.readMore')}
            </AppText>
          )}
        </AppPressable>
      )}
      {photo && (
        <AppPressable
          aria-label={
            description
              ? t('feed.post.openDescribedPhoto', { description })
              : t('feed.post.openPhoto')
          }
          onPress={detailActions?.onOpenPhoto ?? openDetail}
        >
          <RemotePhoto
            photo={photo}
            size={detailActions ? 'full' : 'thumbnail'}
            style={[
              styles.photo,
              {
                aspectRatio: clamp(
                  photo.width / photo.height,
                  MIN_PHOTO_ASPECT_RATIO,
                  MAX_PHOTO_ASPECT_RATIO,
                ),
              },
            ]}
          />
        </AppPressable>
      )}
      <PostActions post={post} onComment={detailActions?.onComment ?? openDetail} />
    </Card>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  textButton: { justifyContent: 'center', gap: spacing.xs, marginVertical: -6, paddingVertical: 6 },
  fullText: { fontSize: 16, lineHeight: 24 },
  photo: { width: '100%', borderRadius: radii.tile, backgroundColor: colors.field },
}));
