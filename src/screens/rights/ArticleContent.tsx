import type { ReactElement } from 'react';
import { MarkdownView } from '@/components/MarkdownView';
import { UserText } from '@/components/UserText';
import { ArticleLabels, type ArticleDraft } from './ArticleLabels';

export function ArticleContent({ article }: { article: ArticleDraft }): ReactElement {
  return (
    <>
      <UserText role="heading" variant="title">
        {article.title}
      </UserText>
      <ArticleLabels article={article} />
      <MarkdownView>{article.body}</MarkdownView>
    </>
  );
}
