import { PAGE_RELATIONS, type PageRelation, type PageType } from '@carnation/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/api/pages';
import { PageCard } from '@/components/communities/PageCard';
import type { ScreenProps } from '@/navigation/types';
import { CommunityDirectory } from '../communities/CommunityDirectory';
import { useDirectoryFilters } from '../communities/useDirectoryFilters';
import { getTypeOptions } from './getTypeOptions';

export function PagesScreen({ route, navigation }: ScreenProps<'Pages'>): ReactElement {
  const { t } = useTranslation();
  const filters = useDirectoryFilters<PageRelation, PageType>(route.params?.city);
  const pages = usePages({ ...filters.search, type: filters.category });
  return (
    <CommunityDirectory
      kind="page"
      icon={Store}
      filters={filters}
      relations={PAGE_RELATIONS.map(value => ({ value, label: t(`pages.relations.${value}`) }))}
      categories={getTypeOptions(t)}
      query={pages}
      renderItem={page => <PageCard page={page} />}
      onCreate={() => navigation.navigate('PageForm')}
    />
  );
}
