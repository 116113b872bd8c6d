import type { Article } from '@carnation/contract';
import type { ReactElement } from 'react';
import { storeArticle } from '@/api/rights';
import { Card } from '@/components/Card';
import { UserText } from '@/components/UserText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ArticleLabels } from './ArticleLabels';

interface ArticleCardProps {
  article: Article;
  routeName: 'Article' | 'ArticleForm';
}

export function ArticleCard({ article, routeName }: ArticleCardProps): ReactElement {
  const navigation = useAppNavigation();

  function openArticle(): void {
    storeArticle(article);
    navigation.navigate(routeName, { articleId: article.id });
  }

  return (
    <Card onPress={openArticle}>
      <UserText variant="subheading">{article.title}</UserText>
      <ArticleLabels article={article} />
    </Card>
  );
}
