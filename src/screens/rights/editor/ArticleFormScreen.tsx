import {
  ARTICLE_KINDS,
  articleInputSchema,
  MAX_ARTICLE_BODY_LENGTH,
  MAX_ARTICLE_TITLE_LENGTH,
  type Article,
  type ArticleInput,
} from '@carnation/contract';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticle, useCreateArticle, useDeleteArticle, useUpdateArticle } from '@/api/rights';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { CountryField } from '@/components/CountryField';
import { FormChipSelect } from '@/components/FormChipSelect';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { showNotice } from '@/components/notices';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/types';
import { ArticleContent } from '../ArticleContent';

const EMPTY_ARTICLE: ArticleInput = { kind: 'news', countryCode: null, title: '', body: '' };

export function ArticleFormScreen({ route }: ScreenProps<'ArticleForm'>): ReactElement {
  const articleId = route.params?.articleId;
  return articleId ? <ExistingArticleForm articleId={articleId} /> : <ArticleForm />;
}

function ExistingArticleForm({ articleId }: { articleId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useArticle(articleId);
  return query.data ? (
    <ArticleForm article={query.data} />
  ) : (
    <Screen header={<ScreenHeader title={t('rights.articleEditor.edit')} />}>
      <QueryFallback query={query} skeleton="text" />
    </Screen>
  );
}

function ArticleForm({ article }: { article?: Article }): ReactElement {
  const { t } = useTranslation();
  const createArticle = useCreateArticle();
  const updateArticle = useUpdateArticle();
  const deleteArticle = useDeleteArticle();
  const [preview, setPreview] = useState<ArticleInput | null>(null);
  const { kind, countryCode, title, body } = article ?? EMPTY_ARTICLE;
  const { control, formState, handleSubmit, setValue, watch } = useZodForm(articleInputSchema, {
    kind,
    countryCode,
    title,
    body,
  });
  const { closeScreen } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async values => {
    await (article
      ? updateArticle.mutateAsync({ id: article.id, ...values })
      : createArticle.mutateAsync(values));
    showNotice(t('rights.articleEditor.saved'));
    closeScreen();
  });

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('rights.articleEditor.deleteTitle'),
      message: t('rights.articleEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteArticle.mutate({ id }, { onSuccess: closeScreen });
    }
  }

  return (
    <FormScreen
      padding="form"
      title={t(article ? 'rights.articleEditor.edit' : 'rights.articleEditor.create')}
      headerActions={
        article && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('rights.articleEditor.delete')}
            onPress={() => confirmDeletion(article.id)}
          />
        )
      }
      submitLabel={t('rights.articleEditor.publish')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <FormChipSelect
        control={control}
        name="kind"
        label={t('rights.articleEditor.kind')}
        options={ARTICLE_KINDS.map(value => ({
          value,
          label: t(`rights.articles.kinds.${value}`),
        }))}
      />
      <CountryField
        countryCode={watch('countryCode')}
        nullLabel={t('rights.articleEditor.worldwide')}
        onChange={nextCode => setValue('countryCode', nextCode, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('rights.articleEditor.title')}
        characterLimit={MAX_ARTICLE_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('rights.articleEditor.body')}
        hint={t('rights.articleEditor.bodyHint')}
        multiline
        numberOfLines={10}
        characterLimit={MAX_ARTICLE_BODY_LENGTH}
      />
      <Button
        variant="outline"
        icon={Eye}
        label={t('rights.articleEditor.preview')}
        onPress={handleSubmit(values => setPreview(values))}
      />
      <Sheet
        isOpen={preview !== null}
        onClose={() => setPreview(null)}
        title={t('rights.articleEditor.preview')}
      >
        {preview && <ArticleContent article={preview} />}
      </Sheet>
    </FormScreen>
  );
}
