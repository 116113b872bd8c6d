import type { City, PinType } from '@carnation/contract';
import { useMemo, type ReactElement } from 'react';
import { PinList } from './PinList';
import { PinMap } from './PinMap';
import { useLivePins } from './useLivePins';

interface CityPinsProps {
  city: City;
  /** Empty for all types. */
  pinTypes: PinType[];
  isList: boolean;
}

export function CityPins({ city, pinTypes, isList }: CityPinsProps): ReactElement {
  const { pins: livePins, query } = useLivePins(city);
  const pins = useMemo(
    () => livePins.filter(pin => pinTypes.length === 0 || pinTypes.includes(pin.type)),
    [livePins, pinTypes],
  );
  return isList ? (
    <PinList pins={pins} query={query} timeZone={city.timeZone} />
  ) : (
    <PinMap key={city.id} city={city} pins={pins} query={query} />
  );
}
