import type { City } from '@carnation/contract';
import Earth from 'lucide-react-native/icons/earth';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { Chip } from './Chip';
import { CityPickerSheet } from './CityPickerSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface CityFilterChipProps {
  /** Undefined selects every city. */
  city: City | undefined;
  onChange: (city: City | undefined) => void;
}

export function CityFilterChip({ city, onChange }: CityFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const { currentCity } = useMe();
  const [isOpen, setIsOpen] = useState(false);

  const renderShortcut = (shortcutCity?: City): ReactElement => (
    <ListRow
      title={shortcutCity?.name ?? t('communities.allCities')}
      leading={<Icon icon={shortcutCity ? MapPin : Earth} tone="primary" />}
      isHighlighted={shortcutCity?.id === city?.id}
      onPress={() => {
        setIsOpen(false);
        onChange(shortcutCity);
      }}
    />
  );

  return (
    <>
      <Chip
        label={city?.name ?? t('communities.allCities')}
        icon={city ? MapPin : Earth}
        isSelected={!!city}
        onPress={() => setIsOpen(true)}
      />
      <CityPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={onChange}
        header={
          <>
            {renderShortcut()}
            {currentCity && renderShortcut(currentCity)}
          </>
        }
      />
    </>
  );
}
