import Newspaper from 'lucide-react-native/icons/newspaper';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiPagedQuery } from '@/api/hooks';
import { useMe } from '@/api/me';
import { useArticles, useHighRiskCountry, useRights } from '@/api/rights';
import { CountryField } from '@/components/CountryField';
import { EmptyState } from '@/components/EmptyState';
import { NextPageStatus } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { RadioChipRow } from '@/components/RadioChipRow';
import { LegalSituationPanel } from '@/components/rights/LegalSituationPanel';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { getPagedItems } from '@/utils/getPagedItems';
import { ArticleCard } from './ArticleCard';
import { RightsOverview } from './RightsOverview';
import { RightsSources } from './RightsSources';
import { RightsTimeline } from './RightsTimeline';

const SECTIONS = ['history', 'news', 'guide'] as const;

export function RightsScreen({ route, navigation }: ScreenProps<'Rights'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('history');
  const countryCode =
    route.params?.countryCode?.toUpperCase() ?? me.deviceCountryCode ?? me.currentCity?.countryCode;
  const rights = useRights(countryCode);
  const highRiskCountry = useHighRiskCountry(countryCode);
  // Both lists load with the country, so that they are readable offline without having been opened.
  const articles = {
    news: useArticles({ countryCode, kind: 'news' }),
    guide: useArticles({ countryCode, kind: 'guide' }),
  };
  const refetchAll = (): Promise<unknown> =>
    Promise.all([rights.refetch(), articles.news.refetch(), articles.guide.refetch()]);

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('rights.title')} />}
      onRefresh={refetchAll}
      offlineMessage={t('rights.offline')}
    >
      <CountryField
        isLabelHidden
        countryCode={countryCode}
        onChange={nextCode => navigation.setParams({ countryCode: nextCode ?? undefined })}
      />
      {countryCode ? (
        <>
          {!rights.data && highRiskCountry && <LegalSituationPanel situation={highRiskCountry} />}
          <QueryView query={rights} skeleton="cards" isPadded={false}>
            {data => (
              <>
                <RightsOverview rights={data} />
                <RadioChipRow
                  isInsideGutter
                  options={SECTIONS.map(value => ({ value, label: t(`rights.sections.${value}`) }))}
                  value={section}
                  onChange={setSection}
                />
                {section === 'history' ? (
                  <RightsTimeline history={data.history} />
                ) : (
                  <ArticleSection
                    query={articles[section]}
                    emptyTitle={t(`rights.articles.empty.${section}`)}
                  />
                )}
                <RightsSources rights={data} />
              </>
            )}
          </QueryView>
        </>
      ) : (
        <EmptyState
          icon={Scale}
          title={t('rights.picker.title')}
          message={t('rights.picker.prompt')}
        />
      )}
    </Screen>
  );
}

interface ArticleSectionProps {
  query: ApiPagedQuery<'listArticles'>;
  emptyTitle: string;
}

function ArticleSection({ query, emptyTitle }: ArticleSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={query} skeleton="rows" isPadded={false}>
      {({ pages }) =>
        pages[0]?.items.length ? (
          <>
            {getPagedItems({ pages }, article => article.id).map(article => (
              <ArticleCard key={article.id} article={article} routeName="Article" />
            ))}
            <NextPageStatus query={query} />
          </>
        ) : (
          <EmptyState
            icon={Newspaper}
            title={emptyTitle}
            message={t('rights.articles.emptyHint')}
          />
        )
      }
    </QueryView>
  );
}
