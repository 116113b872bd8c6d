import type { Community, CommunityKind, Paged } from '@carnation/contract';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { CityFilterChip } from '@/components/CityFilterChip';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import { createStyles } from '@/theme';
import { DirectoryTabs } from './DirectoryTabs';
import type { DirectoryFilters } from './useDirectoryFilters';

interface CommunityDirectoryProps<Item, Relation, Category> {
  kind: CommunityKind;
  icon: LucideIcon;
  filters: DirectoryFilters<Relation, Category>;
  relations: { value: Relation; label: string }[];
  categories: { value: Category; label: string }[];
  query: UseInfiniteQueryResult<InfiniteData<Paged<Item>>>;
  renderItem: (item: Item) => ReactElement;
  onCreate: () => void;
}

const getCommunityId = (community: Community): string => community.id;

export function CommunityDirectory<Item extends Community, Relation, Category>({
  kind,
  icon,
  filters,
  relations,
  categories,
  query,
  renderItem,
  onCreate,
}: CommunityDirectoryProps<Item, Relation, Category>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const requireApproval = useRequireApproval();
  const { searchText, relation, city, category, search, updateFilters } = filters;
  const createAction = {
    label: t(`${kind}s.create`),
    onPress: (): void => requireApproval(onCreate),
  };

  function renderEmptyState(): ReactElement {
    if (search.query || category) {
      const action =
        relation || city || category
          ? {
              label: t(`${kind}s.searchAll`),
              onPress: (): void =>
                updateFilters({ relation: undefined, city: undefined, category: undefined }),
            }
          : createAction;
      return (
        <EmptyState
          icon={SearchX}
          title={t(`${kind}s.empty.noResults`)}
          message={t('communities.noResultsHint')}
          action={action}
        />
      );
    }
    const tabName = !relation ? 'discover' : relation === 'owned' ? 'owned' : 'subscribed';
    return (
      <EmptyState
        icon={icon}
        title={t(`${kind}s.empty.${tabName}Title`)}
        message={t(`${kind}s.empty.${tabName}Message`)}
        action={
          tabName === 'subscribed'
            ? { label: t(`${kind}s.browse`), onPress: () => updateFilters({ relation: undefined }) }
            : createAction
        }
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`${kind}s.title`)}
          actions={<IconButton icon={Plus} tone="primary" {...createAction} />}
        />
      }
    >
      <DirectoryTabs<Relation | undefined>
        tabs={[{ value: undefined, label: t('communities.discover') }, ...relations]}
        value={relation}
        onChange={value => updateFilters({ relation: value })}
      />
      <SearchField
        value={searchText}
        onChangeText={text => updateFilters({ searchText: text })}
        placeholder={t(`${kind}s.search`)}
        style={styles.search}
      />
      {!relation && (
        <ChipRow>
          <CityFilterChip city={city} onChange={value => updateFilters({ city: value })} />
          {categories.map(({ value, label }) => (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={value === category}
              onPress={() => updateFilters({ category: value === category ? undefined : value })}
            />
          ))}
        </ChipRow>
      )}
      <PagedList
        // A new search starts at the top.
        key={JSON.stringify([search, category])}
        query={query}
        layout="cards"
        getKey={getCommunityId}
        renderItem={renderItem}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: 6 },
}));
