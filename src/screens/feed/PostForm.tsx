import {
  coordinatesSchema,
  MAX_PHOTO_DESCRIPTION_LENGTH,
  MAX_POST_LENGTH,
  photoDescriptionSchema,
  postTextSchema,
  type Post,
} from '@carnation/contract';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreatePost, usePostDestinations, useUpdatePost } from '@/api/posts';
import { DestinationField, type Destination } from '@/components/DestinationField';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { PhotoField } from '@/components/PhotoField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePhotoAttachment } from '@/hooks/usePhotoAttachment';
import { useZodForm } from '@/hooks/useZodForm';
import { PostPositionField } from './PostPositionField';

const postFormSchema = z.object({
  text: postTextSchema,
  photoDescription: photoDescriptionSchema,
  position: coordinatesSchema.nullable(),
});

interface PostFormProps {
  /** The post to edit. */
  post?: Post;
  initialDestination: Destination;
}

export function PostForm({ post, initialDestination }: PostFormProps): ReactElement {
  const { t } = useTranslation();
  const createPost = useCreatePost();
  const updatePost = useUpdatePost();
  const attachment = usePhotoAttachment();
  const [destination, setDestination] = useState(initialDestination);
  const [savedPhoto, setSavedPhoto] = useState(post?.photo ?? null);
  const { control, formState, handleSubmit, setError } = useZodForm(postFormSchema, {
    text: post?.text ?? '',
    photoDescription: post?.photoDescription ?? '',
    position: coordinatesSchema.safeParse(post).data ?? null,
  });
  const hasPhoto = !!(attachment.photo ?? savedPhoto);
  const { closeScreen } = useDiscardGuard(
    formState.isDirty || !!attachment.photo || hasPhoto !== !!post?.photo,
  );
  // The map shows no post of a support group.
  const canHavePosition = !usePostDestinations().data?.items.some(
    ({ id, isSupportGroup }) => id === destination.scopeId && isSupportGroup,
  );

  const submitPost = handleSubmit(async ({ position, ...texts }) => {
    if (texts.text === '' && !hasPhoto) {
      setError('text', { message: t('feed.composer.contentRequired') }, { shouldFocus: true });
      return;
    }
    const content = {
      ...texts,
      ...(position && canHavePosition ? position : { lat: null, lng: null }),
      photoUrl: (await attachment.uploadPhoto()) ?? savedPhoto?.url ?? null,
    };
    await (post
      ? updatePost.mutateAsync({ ...content, id: post.id })
      : createPost.mutateAsync({ ...content, ...destination }));
    showNotice(t(post ? 'feed.composer.saved' : 'feed.composer.published'));
    closeScreen();
  });

  return (
    <FormScreen
      isModal
      title={t(post ? 'feed.composer.editTitle' : 'feed.composer.title')}
      submitLabel={t(post ? 'common.save' : 'feed.composer.submit')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitPost}
    >
      <DestinationField value={destination} onChange={setDestination} isDisabled={!!post} />
      <FormTextField
        control={control}
        name="text"
        label={t('feed.composer.text')}
        placeholder={t('feed.composer.placeholder')}
        multiline
        characterLimit={MAX_POST_LENGTH}
      />
      <PhotoField
        attachment={attachment}
        savedPhoto={savedPhoto}
        onRemoveSavedPhoto={() => setSavedPhoto(null)}
      />
      {(hasPhoto || formState.errors.photoDescription) && (
        <FormTextField
          control={control}
          name="photoDescription"
          label={t('feed.composer.photoDescription')}
          hint={t('feed.composer.photoDescriptionHint')}
          characterLimit={MAX_PHOTO_DESCRIPTION_LENGTH}
        />
      )}
      {canHavePosition && (
        <Controller
          control={control}
          name="position"
          render={({ field }) => (
            <PostPositionField value={field.value} onChange={field.onChange} />
          )}
        />
      )}
    </FormScreen>
  );
}
