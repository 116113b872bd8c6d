import { MAX_POST_LENGTH, storyInputSchema, type Post } from '@carnation/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateStory, useUpdatePost } from '@/api/posts';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Edits `story`, or publishes a new one. */
export function StoryForm({ story }: { story?: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createStory = useCreateStory();
  const updatePost = useUpdatePost();
  const { control, formState, handleSubmit } = useZodForm(storyInputSchema, {
    text: story?.text ?? '',
  });
  const disableGuard = useDiscardGuard(formState.isDirty);

  const submitStory = handleSubmit(async ({ text }) => {
    await (story
      ? updatePost.mutateAsync({ id: story.id, text })
      : createStory.mutateAsync({ text }));
    showNotice(t(story ? 'feed.composer.saved' : 'feed.stories.published'));
    disableGuard();
    navigation.goBack();
  });

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          variant="modal"
          title={t(story ? 'feed.stories.editTitle' : 'feed.stories.share')}
        />
      }
      footer={
        <Button
          label={t(story ? 'common.save' : 'feed.stories.submit')}
          isLoading={formState.isSubmitting}
          onPress={submitStory}
        />
      }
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
    </Screen>
  );
}
