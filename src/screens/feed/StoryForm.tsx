import { MAX_POST_LENGTH, storyInputSchema, type Post } from '@carnation/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateStory, useUpdatePost } from '@/api/posts';
import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';

/** Edits `story`, or publishes a new one. */
export function StoryForm({ story }: { story?: Post }): ReactElement {
  const { t } = useTranslation();
  const createStory = useCreateStory();
  const updatePost = useUpdatePost();
  const { control, formState, handleSubmit } = useZodForm(storyInputSchema, {
    text: story?.text ?? '',
  });
  const { closeScreen } = useDiscardGuard(formState.isDirty);

  const submitStory = handleSubmit(async ({ text }) => {
    await (story
      ? updatePost.mutateAsync({ id: story.id, text })
      : createStory.mutateAsync({ text }));
    showNotice(t(story ? 'feed.composer.saved' : 'feed.stories.published'));
    closeScreen();
  });

  return (
    <FormScreen
      isModal
      title={t(story ? 'feed.stories.editTitle' : 'feed.stories.share')}
      submitLabel={t(story ? 'common.save' : 'feed.stories.submit')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitStory}
    >
      {!story && (
        <Banner
          variant="primary"
          icon={Eye}
          title={t('feed.stories.audienceTitle')}
          message={t('feed.stories.audienceMessage')}
        />
      )}
      <FormTextField
        control={control}
        name="text"
        label={t('feed.stories.text')}
        placeholder={t('feed.stories.placeholder')}
        hint={t('feed.stories.hint')}
        multiline
        numberOfLines={12}
        characterLimit={MAX_POST_LENGTH}
      />
    </FormScreen>
  );
}
