import { isFilterActive, type MemberFilters, type NearbyMember } from '@carnation/contract';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useMemberSearch } from '@/api/members';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import { createStyles } from '@/theme';
import { FilterChips } from './FilterChips';
import { ALL_FILTER_SECTIONS, FilterSheet } from './FilterSheet';
import { MemberCard } from './MemberCard';
import { useMemberFilters, type FilterSection } from './useMemberFilters';

const MIN_COLUMN_WIDTH = 180;

const getMemberId = (member: NearbyMember): string => member.id;
const renderMember = (member: NearbyMember): ReactElement => <MemberCard member={member} />;

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlashListRef<NearbyMember>>(null);
  const [searchText, setSearchText] = useState('');
  const [sheetSections, setSheetSections] = useState<FilterSection[]>([]);
  const applied = useMemberFilters();
  const draft = useMemberFilters();
  const query = useSearchQuery(searchText);
  const results = useMemberSearch(query, applied.filters);
  const filterCount = Object.values(applied.filters).filter(isFilterActive).length;
  const searchKey = JSON.stringify([query, applied.filters]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  function openSheet(sections: FilterSection[]): void {
    draft.setFilters(applied.filters);
    setSheetSections(sections);
  }

  function applyFilters(filters: MemberFilters): void {
    applied.setFilters(filters);
    setSheetSections([]);
  }

  function clearSearch(): void {
    setSearchText('');
    applied.setFilters({});
  }

  return (
    <Screen
      header={<ScreenHeader variant="large" title={t('members.title')} />}
      offlineMessage={t('members.offline')}
    >
      <View style={styles.searchRow}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('members.searchPlaceholder')}
          style={styles.searchField}
        />
        <IconButton
          icon={SlidersHorizontal}
          label={t('members.filters.title')}
          variant="tinted"
          onPress={() => openSheet(ALL_FILTER_SECTIONS)}
        />
      </View>
      <FilterChips controls={applied} onOpenSection={section => openSheet([section])} />
      <PagedList
        ref={listRef}
        query={results}
        layout="grid"
        columnCount={Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH))}
        getKey={getMemberId}
        renderItem={renderMember}
        empty={
          query || filterCount > 0 ? (
            <EmptyState
              icon={SearchX}
              title={t('members.noResults.title')}
              message={t('members.noResults.message')}
              action={{ label: t('members.noResults.action'), onPress: clearSearch }}
            />
          ) : (
            <EmptyState
              icon={Users}
              title={t('members.empty.title')}
              message={t('members.empty.message')}
            />
          )
        }
      />
      <FilterSheet
        sections={sheetSections}
        draft={draft}
        onApply={applyFilters}
        onClose={() => setSheetSections([])}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  searchField: { flex: 1 },
}));
