import type { City } from '@carnation/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { storeCity, useCity, useGetCountryName } from '@/api/cities';
import { CityPickerSheet } from './CityPickerSheet';
import type { FieldProps } from './FormField';
import { SelectField } from './SelectField';

interface CityFieldProps extends FieldProps {
  cityId: string | null | undefined;
  onChange: (city: City) => void;
}

export function CityField({ cityId, onChange, ...fieldProps }: CityFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const city = useCity(cityId).data;
  const getCountryName = useGetCountryName();

  const selectCity = (selectedCity: City): void => {
    storeCity(selectedCity);
    onChange(selectedCity);
  };

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={MapPin}
        placeholder={t('navigation.cityPicker.title')}
        value={
          city &&
          t('navigation.cityPicker.cityWithCountry', {
            city: city.name,
            country: getCountryName(city.countryCode),
          })
        }
        onPress={() => setIsOpen(true)}
      />
      <CityPickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onSelect={selectCity} />
    </>
  );
}
