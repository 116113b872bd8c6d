import type { PostComment, ReportTarget } from '@carnation/contract';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useDeleteComment } from '@/api/posts';
import { ActionMenu } from '@/components/ActionMenu';
import { confirmAction } from '@/components/confirmAction';
import { ReportSheet } from '@/components/reports/ReportSheet';

interface CommentMenuProps {
  comment: PostComment;
  isOpen: boolean;
  onClose: () => void;
}

export function CommentMenu({ comment, ...menuProps }: CommentMenuProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = useMe().id === comment.authorId;
  const deleteComment = useDeleteComment(comment.postId);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  async function confirmDeletion(): Promise<void> {
    const title = t('feed.comments.deleteTitle');
    if (await confirmAction({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
      deleteComment.mutate({ id: comment.id });
    }
  }

  return (
    <>
      <ActionMenu
        {...menuProps}
        actions={[
          !isOwn && {
            label: t('feed.comments.report'),
            icon: Flag,
            onPress: () => setReportTarget({ targetType: 'comment', targetId: comment.id }),
          },
          comment.canDelete && {
            label: t('common.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
