import { FlashList } from '@shopify/flash-list';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountries } from '@/api/cities';
import { createStyles } from '@/theme';
import { findCountries } from '@/utils/findCountries';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { QueryView } from './QueryView';
import { SearchField } from './SearchField';

interface CountryListProps {
  selectedCode?: string | null;
  onSelect: (countryCode: string) => void;
  header?: ReactElement;
}

export function CountryList({ selectedCode, onSelect, header }: CountryListProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'rights.picker' });
  const styles = useStyles();
  const countries = useCountries();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search')}
        style={styles.search}
      />
      <QueryView query={countries} skeleton="rows">
        {({ items }) => (
          <FlashList
            // Returns to the top, where the best match is, after each change of the search.
            key={searchText}
            data={findCountries(items, searchText)}
            keyExtractor={country => country.countryCode}
            renderItem={({ item: { name, countryCode } }) => (
              <ListRow
                numberOfLines={2}
                title={name}
                hasChevron
                isHighlighted={countryCode === selectedCode}
                onPress={() => onSelect(countryCode)}
              />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <EmptyState icon={Globe} title={t('noResults')} message={t('noResultsHint')} />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryView>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
