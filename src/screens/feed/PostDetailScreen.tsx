import type { PostComment } from '@carnation/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useMe } from '@/api/me';
import { useComments, usePost } from '@/api/posts';
import { AppText } from '@/components/AppText';
import { showNotice } from '@/components/notices';
import { PagedList } from '@/components/PagedList';
import { PhotoViewer } from '@/components/PhotoViewer';
import { PostCard } from '@/components/posts/PostCard';
import { usePostMenu } from '@/components/posts/usePostMenu';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import type { ScreenProps } from '@/navigation/types';
import { useScreenExit } from '@/navigation/useScreenExit';
import { createStyles } from '@/theme';
import { CommentComposer } from './CommentComposer';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';

const getCommentId = (comment: PostComment): string => comment.id;

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const styles = useStyles();
  const isApproved = useMe().status === 'approved';
  const requireApproval = useRequireApproval();
  const postQuery = usePost(route.params.postId);
  const comments = useComments(route.params.postId);
  const { openMenu, menu } = usePostMenu(closeScreen);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const [commentMenu, setCommentMenu] = useState<{ comment: PostComment; isOpen: boolean }>();
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const post = postQuery.data;

  const isSentCommentLoaded = comments.data?.pages.some(page =>
    page.items.some(comment => comment.id === sentCommentId),
  );
  useEffect(() => {
    if (isSentCommentLoaded) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [isSentCommentLoaded, sentCommentId]);

  function revealComment(commentId: string): void {
    if (comments.hasNextPage) {
      showNotice(t('feed.comments.sent'));
    } else {
      setSentCommentId(commentId);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(post?.isComingOutStory ? 'feed.post.storyTitle' : 'feed.post.title')}
        />
      }
      footer={
        post &&
        isApproved && <CommentComposer post={post} inputRef={inputRef} onSent={revealComment} />
      }
    >
      {post ? (
        <PagedList
          ref={listRef}
          query={comments}
          getKey={getCommentId}
          onRefresh={postQuery.refetch}
          header={
            <View style={styles.post}>
              <PostCard
                post={post}
                onOpenMenu={openMenu}
                detailActions={{
                  onOpenPhoto: () => setIsPhotoOpen(true),
                  onComment: () => requireApproval(() => inputRef.current?.focus()),
                }}
              />
              <SectionHeader title={t('feed.comments.title')} />
            </View>
          }
          renderItem={comment => (
            <CommentRow
              comment={comment}
              onOpenMenu={() => setCommentMenu({ comment, isOpen: true })}
            />
          )}
          empty={
            <AppText tone="secondary" style={styles.post}>
              {t('feed.comments.empty')}
            </AppText>
          }
        />
      ) : (
        <QueryFallback query={postQuery} skeleton="cards" />
      )}
      {menu}
      {commentMenu && (
        <CommentMenu
          {...commentMenu}
          onClose={() => setCommentMenu({ ...commentMenu, isOpen: false })}
        />
      )}
      <PhotoViewer
        photo={isPhotoOpen && post ? post.photo : null}
        label={post?.photoDescription || undefined}
        onClose={() => setIsPhotoOpen(false)}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  post: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
