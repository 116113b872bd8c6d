import { PIN_TYPES, type City, type PinType } from '@carnation/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { CityPickerSheet } from '@/components/CityPickerSheet';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { HighRiskWarning } from '@/components/rights/HighRiskWarning';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import { createStyles } from '@/theme';
import { CityPins } from './CityPins';
import { PIN_TYPE_ICONS } from './pinIcons';
import { PresenceBar } from './PresenceBar';
import { TravelGuide } from './TravelGuide';

export function MapScreen(): ReactElement | null {
  const { currentCity } = useMe();
  const [browsedCity, setBrowsedCity] = useState<City | null>(null);
  const city = browsedCity ?? currentCity;
  return city && <CityView city={city} onChangeCity={setBrowsedCity} />;
}

function CityView({
  city,
  onChangeCity,
}: {
  city: City;
  onChangeCity: (city: City) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pinTypes, setPinTypes] = useState<PinType[]>([]);
  const [isList, setIsList] = useState(false);
  const [openSheet, setOpenSheet] = useState<'cities' | 'guide' | null>(null);
  // A tap on a filter is painted before the pins are clustered again.
  const deferredPinTypes = useDeferredValue(pinTypes);
  // FlashList stores its data while rendering, so an interruptible render must not change it.
  const shownPinTypes = isList ? pinTypes : deferredPinTypes;
  // `memo` would break `useSocketEvent`: React 19.2 never updates a memo component's effect events.
  const pinsElement = useMemo(
    () => <CityPins city={city} pinTypes={shownPinTypes} isList={isList} />,
    [city, shownPinTypes, isList],
  );
  const closeSheet = (): void => setOpenSheet(null);

  function togglePinType(type: PinType): void {
    setPinTypes(
      pinTypes.includes(type) ? pinTypes.filter(other => other !== type) : [...pinTypes, type],
    );
  }

  const header = (
    <ScreenHeader
      variant="large"
      actions={
        <>
          <IconButton
            icon={BookOpen}
            label={t('map.guide.open')}
            onPress={() => setOpenSheet('guide')}
          />
          <IconButton
            icon={isList ? MapIcon : List}
            label={t(isList ? 'map.showMap' : 'map.showList')}
            onPress={() => setIsList(!isList)}
          />
        </>
      }
    >
      <AppPressable
        aria-label={t('map.changeCity', { cityName: city.name })}
        style={styles.city}
        onPress={() => setOpenSheet('cities')}
      >
        <AppText variant="title" numberOfLines={1} style={styles.cityName}>
          {city.name}
        </AppText>
        <Icon icon={ChevronDown} tone="primary" />
      </AppPressable>
    </ScreenHeader>
  );
  return (
    <Screen header={header} offlineMessage={t('map.offline')}>
      <ChipRow>
        {PIN_TYPES.map(type => (
          <Chip
            key={type}
            role="checkbox"
            icon={PIN_TYPE_ICONS[type]}
            label={t(`map.pinTypes.${type}`)}
            isSelected={pinTypes.includes(type)}
            onPress={() => togglePinType(type)}
          />
        ))}
      </ChipRow>
      <HighRiskWarning countryCode={city.countryCode} style={styles.warning} />
      {pinsElement}
      <PresenceBar city={city} />
      <CityPickerSheet
        isOpen={openSheet === 'cities'}
        onClose={closeSheet}
        onSelect={onChangeCity}
      />
      <Sheet
        isOpen={openSheet === 'guide'}
        onClose={closeSheet}
        title={t('map.guide.title', { cityName: city.name })}
      >
        <TravelGuide city={city} />
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  city: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  cityName: { flexShrink: 1 },
  warning: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
}));
