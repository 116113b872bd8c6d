import type { City, Country } from '@carnation/contract';
import { FlashList } from '@shopify/flash-list';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCities, useCountries, useGetCountryName } from '@/api/cities';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import { createStyles } from '@/theme';
import { findCountries } from '@/utils/findCountries';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';
import { QueryView } from './QueryView';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_COUNTRY_MATCH_COUNT = 3;

interface CityPickerProps {
  onSelect: (city: City) => void;
  /** Rows above the countries, such as "Any city". */
  header?: ReactElement;
}

interface CityPickerSheetProps extends CityPickerProps {
  isOpen: boolean;
  /** Also called when a city is selected. */
  onClose: () => void;
  title?: string;
}

export function CityPickerSheet({
  isOpen,
  onClose,
  onSelect,
  title,
  header,
}: CityPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const selectCity = (city: City): void => {
    onClose();
    onSelect(city);
  };
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title ?? t('navigation.cityPicker.title')}
      isScrollable={false}
    >
      <CityPicker onSelect={selectCity} header={header} />
    </Sheet>
  );
}

function CityPicker({ onSelect, header }: CityPickerProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'navigation.cityPicker' });
  const styles = useStyles();
  const countries = useCountries();
  const getCountryName = useGetCountryName();
  const [country, setCountry] = useState<Country | null>(null);
  const [searchText, setSearchText] = useState('');
  const query = useSearchQuery(searchText);
  const showsCities = country !== null || query !== '';
  const cities = useCities({ countryCode: country?.countryCode, query }, showsCities);
  const matchingCountries =
    country || !query
      ? []
      : findCountries(countries.data?.items ?? [], query).slice(0, MAX_COUNTRY_MATCH_COUNT);

  const selectCountry = (nextCountry: Country | null): void => {
    setCountry(nextCountry);
    setSearchText('');
  };

  const renderCountry = (item: Country): ReactElement => (
    <ListRow
      numberOfLines={2}
      key={item.countryCode}
      title={item.name}
      leading={<Icon icon={Globe} tone="secondary" />}
      hasChevron
      onPress={() => selectCountry(item)}
    />
  );

  const describeCity = ({ region, countryCode }: City): string | undefined => {
    if (country) {
      return region ?? undefined;
    }
    const countryName = getCountryName(countryCode);
    return region ? t('regionWithCountry', { region, country: countryName }) : countryName;
  };

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={country ? t('searchCities') : t('searchAll')}
        style={styles.search}
      />
      {country && (
        <ListRow
          numberOfLines={2}
          title={country.name}
          subtitle={t('changeCountry')}
          leading={<Icon icon={ArrowLeft} tone="primary" isDirectional />}
          isHighlighted
          onPress={() => selectCountry(null)}
        />
      )}
      {showsCities ? (
        <PagedList
          query={cities}
          getKey={city => city.id}
          header={<>{matchingCountries.map(renderCountry)}</>}
          renderItem={city => (
            <ListRow
              numberOfLines={2}
              title={city.name}
              subtitle={describeCity(city)}
              leading={<Icon icon={MapPin} tone="primary" />}
              onPress={() => onSelect(city)}
            />
          )}
          empty={
            matchingCountries.length > 0 ? (
              <></>
            ) : (
              <EmptyState icon={MapPin} title={t('noResults')} message={t('noResultsHint')} />
            )
          }
        />
      ) : (
        <QueryView query={countries} skeleton="rows">
          {({ items }) => (
            <FlashList
              data={items}
              keyExtractor={item => item.countryCode}
              renderItem={({ item }) => renderCountry(item)}
              ListHeaderComponent={header}
              keyboardShouldPersistTaps="handled"
            />
          )}
        </QueryView>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
