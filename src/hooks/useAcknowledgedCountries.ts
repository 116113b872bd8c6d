import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '@/services/ServicesContext';

interface AcknowledgedCountries {
  /** Undefined until the storage has been read. */
  countryCodes: string[] | undefined;
  setCountryCodes: (countryCodes: string[]) => void;
}

/** The countries whose high-risk warning was dismissed on this device. Sign-out clears them. */
export function useAcknowledgedCountries(trigger: 'arrival' | 'browsing'): AcknowledgedCountries {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const storageKey = `acknowledgedCountries.${trigger}`;
  const { data: countryCodes } = useQuery({
    queryKey: [storageKey],
    // A storage failure repeats a warning instead of suppressing it.
    queryFn: async () =>
      (await storage.getItem(storageKey).catch(() => null))?.split(',').filter(Boolean) ?? [],
    networkMode: 'always',
    staleTime: Infinity,
  });
  const setCountryCodes = useCallback(
    (nextCodes: string[]): void => {
      queryClient.setQueryData([storageKey], nextCodes);
      storage.setItem(storageKey, nextCodes.join(',')).catch(() => undefined);
    },
    [queryClient, storage, storageKey],
  );
  return { countryCodes, setCountryCodes };
}
