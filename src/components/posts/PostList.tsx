import { POSTS_PER_AD, type Ad, type Post } from '@carnation/contract';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import type { PostListQuery } from '@/api/posts';
import { createStyles } from '@/theme';
import { PagedList } from '../PagedList';
import { FeedAd } from './FeedAd';
import { PostCard } from './PostCard';
import { usePostMenu } from './usePostMenu';

interface PostListProps {
  query: PostListQuery;
  header?: ReactElement;
  empty: ReactElement;
  /** Shown in rotation, one after every `POSTS_PER_AD` posts. */
  ads?: Ad[];
  hasFloatingButton?: boolean;
  onRefresh?: () => unknown;
  onScroll?: FlashListProps<Post>['onScroll'];
  ref?: Ref<FlashListRef<Post>>;
}

const getPostId = (post: Post): string => post.id;
const getPostType = (post: Post): string => (post.photo ? 'photo' : 'text');

export function PostList({ ads, ...listProps }: PostListProps): ReactElement {
  const styles = useStyles();
  const { openMenu, menu } = usePostMenu();

  const renderPost = useCallback(
    (post: Post, index: number): ReactElement => {
      const ad =
        (index + 1) % POSTS_PER_AD === 0 && ads?.[Math.floor(index / POSTS_PER_AD) % ads.length];
      return (
        <View style={styles.cell}>
          <PostCard post={post} onOpenMenu={openMenu} />
          {ad && <FeedAd ad={ad} />}
        </View>
      );
    },
    [ads, openMenu, styles],
  );

  return (
    <>
      <PagedList
        {...listProps}
        layout="cards"
        getKey={getPostId}
        getItemType={getPostType}
        renderItem={renderPost}
      />
      {menu}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ cell: { gap: spacing.md } }));
