import { endpoints, HOUR_MS, type City, type EndpointInput } from '@carnation/contract';
import { useLanguage } from '@/i18n/useLanguage';
import { setEndpointData } from './cache';
import {
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';

export function useCountries(): ApiQuery<'listCountries'> {
  const language = useLanguage();
  return useEndpointQuery(endpoints.listCountries, { language }, { staleTime: HOUR_MS });
}

/** Returns a function that names a country. It returns the code until the names have loaded. */
export function useGetCountryName(): (countryCode: string) => string {
  const countries = useCountries().data?.items;
  return countryCode =>
    countries?.find(country => country.countryCode === countryCode)?.name ?? countryCode;
}

export function useCities(
  input: EndpointInput<typeof endpoints.listCities>,
  enabled = true,
): ApiPagedQuery<'listCities'> {
  return useEndpointPagedQuery(endpoints.listCities, input, { enabled, staleTime: HOUR_MS });
}

export function useCity(cityId: string | null | undefined): ApiQuery<'getCity'> {
  return useEndpointQuery(
    endpoints.getCity,
    { id: cityId ?? '' },
    { enabled: !!cityId, staleTime: HOUR_MS },
  );
}

/** Makes `city` available to `useCity` at once, and offline. */
export function storeCity(city: City): void {
  setEndpointData(endpoints.getCity, { id: city.id }, city);
}
