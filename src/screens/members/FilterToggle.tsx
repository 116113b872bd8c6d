import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import type { FilterControls } from './useMemberFilters';

interface FilterToggleProps extends FilterControls {
  name: 'isOnline' | 'hasStory' | 'isNewMember';
}

export function FilterToggle({
  name,
  filters,
  isPremium,
  updateFilters,
}: FilterToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      label={t(`members.filters.${name}`)}
      isSelected={filters[name]}
      isLocked={!isPremium && name !== 'isOnline'}
      onPress={() => updateFilters({ [name]: filters[name] ? undefined : true })}
    />
  );
}
