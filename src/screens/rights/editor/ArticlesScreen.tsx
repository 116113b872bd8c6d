import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticles } from '@/api/rights';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { ArticleCard } from '../ArticleCard';

export function ArticlesScreen({ navigation }: ScreenProps<'Articles'>): ReactElement {
  const { t } = useTranslation();
  const articles = useArticles({});
  return (
    <Screen header={<ScreenHeader title={t('rights.articles.title')} />}>
      <PagedList
        query={articles}
        layout="cards"
        hasFloatingButton
        getKey={article => article.id}
        renderItem={article => <ArticleCard article={article} routeName="ArticleForm" />}
        empty={
          <EmptyState
            icon={Newspaper}
            title={t('rights.articleEditor.empty')}
            message={t('rights.articleEditor.emptyHint')}
          />
        }
      />
      <FloatingButton
        icon={Plus}
        label={t('rights.articleEditor.create')}
        onPress={() => navigation.navigate('ArticleForm')}
      />
    </Screen>
  );
}
