import { commentInputSchema, type Post } from '@carnation/contract';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement, Ref } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useCreateComment } from '@/api/posts';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { PillInput } from '@/components/PillInput';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { createStyles } from '@/theme';

interface CommentComposerProps {
  post: Post;
  inputRef: Ref<TextInput>;
  onSent: (commentId: string) => void;
}

export function CommentComposer({ post, inputRef, onSent }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const createComment = useCreateComment();
  const { control, getValues, handleSubmit, reset } = useZodForm(commentInputSchema, { text: '' });
  const { field, fieldState } = useController({ control, name: 'text' });
  const hasText = field.value.trim() !== '';
  useDiscardGuard(hasText);

  const submitComment = handleSubmit(async ({ text }) => {
    const comment = await createComment.mutateAsync({ id: post.id, text });
    // Text that was typed during the request stays in the input.
    reset({ text: getValues('text').replace(field.value, '') });
    onSent(comment.id);
  });

  return (
    <>
      {hasText && fieldState.error?.message && (
        <Banner variant="danger" message={fieldState.error.message} />
      )}
      {post.isOwn && post.page && (
        <AppText variant="caption">{t('feed.comments.asMember')}</AppText>
      )}
      <View style={styles.row}>
        <PillInput
          ref={inputRef}
          label={t('feed.comments.label')}
          value={field.value}
          onChangeText={field.onChange}
        />
        <IconButton
          icon={Send}
          variant="filled"
          isDirectional
          label={t('feed.comments.send')}
          isDisabled={!hasText || createComment.isPending}
          onPress={submitComment}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
}));
