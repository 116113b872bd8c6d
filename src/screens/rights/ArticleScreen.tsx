import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticle } from '@/api/rights';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { ArticleContent } from './ArticleContent';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation();
  const query = useArticle(route.params.articleId);
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('rights.title')} />}
      onRefresh={query.refetch}
      offlineMessage={t('rights.offline')}
    >
      <QueryView query={query} skeleton="text" isPadded={false}>
        {article => <ArticleContent article={article} />}
      </QueryView>
    </Screen>
  );
}
