import { COMING_OUT_GROUP_ID } from '@carnation/contract';
import type { ReactElement } from 'react';
import { usePost } from '@/api/posts';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { PostForm } from './PostForm';
import { StoryForm } from './StoryForm';

export function PostComposerScreen({ route }: ScreenProps<'PostComposer'>): ReactElement {
  const postQuery = usePost(route.params?.postId);
  const post = postQuery.data;
  if (route.params?.postId && !post) {
    return (
      <Screen header={<ScreenHeader variant="modal" />}>
        <QueryFallback query={postQuery} skeleton="text" />
      </Screen>
    );
  }
  const { scope = 'profile', scopeId } = post ?? route.params ?? {};
  return scopeId === COMING_OUT_GROUP_ID ? (
    <StoryForm story={post} />
  ) : (
    <PostForm post={post} initialDestination={{ scope, scopeId }} />
  );
}
