import type { HighRiskCountry } from '@carnation/contract';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useMe } from '@/api/me';
import { useHighRiskCountries } from '@/api/rights';
import { useAcknowledgedCountries } from '@/hooks/useAcknowledgedCountries';
import { useSocketEvent } from '@/hooks/useSocketEvent';

interface ArrivalWarningState {
  country: HighRiskCountry | undefined;
  acknowledgeWarning: () => void;
}

/**
 * Returns a high-risk country that the member is in and has not been warned of during this stay.
 * The device's time zone detects an arrival while offline or without location permission.
 */
export function useArrivalWarning(): ArrivalWarningState {
  const { deviceCountryCode, currentCity, homeCity } = useMe();
  const [{ timeZone }] = useCalendars();
  const { data, refetch } = useHighRiskCountries();
  const { countryCodes, setCountryCodes } = useAcknowledgedCountries('arrival');
  useSocketEvent('account.changed', () => {
    void refetch();
  });

  const memberCodes = [deviceCountryCode, currentCity?.countryCode, homeCity?.countryCode];
  const currentCountries = data?.items.filter(
    ({ countryCode, timeZones }) =>
      memberCodes.includes(countryCode) || timeZones.includes(timeZone ?? ''),
  );

  useEffect(() => {
    if (!countryCodes || !currentCountries) {
      return;
    }
    const remainingCodes = countryCodes.filter(code =>
      currentCountries.some(({ countryCode }) => countryCode === code),
    );
    if (remainingCodes.length < countryCodes.length) {
      setCountryCodes(remainingCodes);
    }
  }, [countryCodes, currentCountries, setCountryCodes]);

  const country =
    countryCodes &&
    currentCountries?.find(({ countryCode }) => !countryCodes.includes(countryCode));
  return {
    country,
    acknowledgeWarning: () => country && setCountryCodes([...countryCodes, country.countryCode]),
  };
}
