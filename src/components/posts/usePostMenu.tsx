import type { Post, ReportTarget } from '@carnation/contract';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { storePostDetail, useDeletePost, useSetStoryPin } from '@/api/posts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ActionMenu } from '../ActionMenu';
import { confirmAction } from '../confirmAction';
import { showNotice } from '../notices';
import { ReportSheet } from '../reports/ReportSheet';

interface PostMenu {
  openMenu: (post: Post) => void;
  /** Render it once, outside the list, because list cells are recycled. */
  menu: ReactElement;
}

/** `onRemoved` runs after the post was deleted or its author was blocked. */
export function usePostMenu(onRemoved?: () => void): PostMenu {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [post, setPost] = useState<Post | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const deletePost = useDeletePost();
  const togglePin = useSetStoryPin(!post?.isPinned);
  const pinAction = post?.isPinned ? 'unpin' : 'pin';

  const openMenu = useCallback((selectedPost: Post) => {
    setPost(selectedPost);
    setIsOpen(true);
  }, []);

  async function confirmDeletion({ id, isComingOutStory }: Post): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(isComingOutStory ? 'feed.post.deleteStoryTitle' : 'feed.post.deleteTitle'),
      message: t('feed.post.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const onSuccess = (): void => {
      showNotice(t('feed.post.deleted'));
      onRemoved?.();
    };
    if (isConfirmed) {
      deletePost.mutate({ id }, { onSuccess });
    }
  }

  const actions = post && [
    !!post.group &&
      !post.isComingOutStory && {
        label: t('feed.post.openGroup'),
        icon: UsersRound,
        onPress: () => navigation.navigate('GroupDetail', { groupId: post.scopeId }),
      },
    post.isOwn &&
      !post.event && {
        label: t('common.edit'),
        icon: Pencil,
        onPress: () => {
          storePostDetail(post);
          navigation.navigate('PostComposer', { postId: post.id });
        },
      },
    post.isOwn &&
      post.isComingOutStory && {
        label: t(`feed.post.${pinAction}`),
        description: t(`feed.post.${pinAction}Hint`),
        icon: post.isPinned ? PinOff : Pin,
        onPress: () =>
          togglePin.mutate(
            { id: post.id },
            { onSuccess: () => showNotice(t(`feed.post.${pinAction}Done`)) },
          ),
      },
    !post.isOwn && {
      label: t('feed.post.report'),
      icon: Flag,
      onPress: () =>
        setReportTarget(
          post.event
            ? { targetType: 'event', targetId: post.event.id }
            : { targetType: 'post', targetId: post.id },
        ),
    },
    post.canDelete && {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmDeletion(post),
    },
  ];

  return {
    openMenu,
    menu: (
      <>
        <ActionMenu isOpen={isOpen} onClose={() => setIsOpen(false)} actions={actions ?? []} />
        <ReportSheet
          target={reportTarget}
          onClose={() => setReportTarget(null)}
          onBlocked={onRemoved}
        />
      </>
    ),
  };
}
