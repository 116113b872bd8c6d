import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCountryName } from '@/api/cities';
import { CountryList } from './CountryList';
import { ListRow } from './ListRow';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

interface CountryFieldProps {
  countryCode: string | null | undefined;
  onChange: (countryCode: string | null) => void;
  /** Offers null as a choice under this label. */
  nullLabel?: string;
  isLabelHidden?: boolean;
}

export function CountryField({
  countryCode,
  onChange,
  nullLabel,
  isLabelHidden,
}: CountryFieldProps): ReactElement {
  const { t } = useTranslation();
  const getCountryName = useGetCountryName();
  const [isOpen, setIsOpen] = useState(false);

  function selectCountry(nextCode: string | null): void {
    setIsOpen(false);
    onChange(nextCode);
  }

  return (
    <>
      <SelectField
        label={t('rights.country')}
        isLabelHidden={isLabelHidden}
        icon={Globe}
        value={countryCode ? getCountryName(countryCode) : nullLabel}
        placeholder={t('rights.picker.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('rights.picker.title')}
        isScrollable={false}
      >
        <CountryList
          selectedCode={countryCode}
          onSelect={selectCountry}
          header={
            nullLabel ? (
              <ListRow
                title={nullLabel}
                hasChevron
                isHighlighted={!countryCode}
                onPress={() => selectCountry(null)}
              />
            ) : undefined
          }
        />
      </Sheet>
    </>
  );
}
