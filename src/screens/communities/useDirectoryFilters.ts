import type { City } from '@carnation/contract';
import { useState } from 'react';
import { useMe } from '@/api/me';
import { useSearchQuery } from '@/hooks/useSearchQuery';

interface FilterValues<Relation, Category> {
  searchText: string;
  /** Undefined on the Discover tab, the only one to which `city` and `category` apply. */
  relation?: Relation;
  city?: City;
  category?: Category;
}

export interface DirectoryFilters<Relation, Category> extends FilterValues<Relation, Category> {
  /** The list endpoint's input, apart from the category. */
  search: { query?: string; cityId?: string; relation?: Relation };
  updateFilters: (changes: Partial<FilterValues<Relation, Category>>) => void;
}

export function useDirectoryFilters<Relation, Category>(
  initialCity?: City,
): DirectoryFilters<Relation, Category> {
  const { currentCity } = useMe();
  const [values, setValues] = useState<FilterValues<Relation, Category>>({
    searchText: '',
    city: initialCity ?? currentCity ?? undefined,
  });
  const { searchText, relation } = values;
  const activeValues: typeof values = relation ? { searchText, relation } : values;
  const query = useSearchQuery(searchText);
  return {
    ...activeValues,
    search: { query: query || undefined, cityId: activeValues.city?.id, relation },
    updateFilters: changes => setValues(current => ({ ...current, ...changes })),
  };
}
