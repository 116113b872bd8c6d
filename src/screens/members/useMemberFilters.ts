import { PREMIUM_FILTER_NAMES, type MemberFilters } from '@carnation/contract';
import { useState } from 'react';
import { useMe } from '@/api/me';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export type FilterSection = 'distance' | 'age' | 'toggles' | 'identity' | 'interests';

export interface FilterControls {
  filters: MemberFilters;
  isPremium: boolean;
  setFilters: (filters: MemberFilters) => void;
  /** Merges `changes`. For a free member, a premium filter opens the Premium screen instead. */
  updateFilters: (changes: MemberFilters) => void;
}

function omitPremiumFilters(filters: MemberFilters): MemberFilters {
  const freeFilters = { ...filters };
  PREMIUM_FILTER_NAMES.forEach(name => delete freeFilters[name]);
  return freeFilters;
}

/** Holds search filters. The premium ones switch off when premium ends. */
export function useMemberFilters(): FilterControls {
  const { isPremium } = useMe();
  const navigation = useAppNavigation();
  const [storedFilters, setFilters] = useState<MemberFilters>({});
  const filters = isPremium ? storedFilters : omitPremiumFilters(storedFilters);

  function updateFilters(changes: MemberFilters): void {
    if (!isPremium && PREMIUM_FILTER_NAMES.some(name => name in changes)) {
      navigation.navigate('Premium');
    } else {
      setFilters({ ...filters, ...changes });
    }
  }

  return { filters, isPremium, setFilters, updateFilters };
}
