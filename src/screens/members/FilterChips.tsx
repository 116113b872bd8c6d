import { MIN_AGE } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { FilterToggle } from './FilterToggle';
import type { FilterControls, FilterSection } from './useMemberFilters';

interface FilterChipsProps {
  controls: FilterControls;
  onOpenSection: (section: FilterSection) => void;
}

export function FilterChips({ controls, onOpenSection }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormat();
  const navigation = useAppNavigation();
  const { filters, isPremium } = controls;
  const { maxDistanceKm, minAge, maxAge } = filters;
  const hasAgeFilter = minAge !== undefined || maxAge !== undefined;
  const min = minAge ?? MIN_AGE;
  const ageLabel = maxAge
    ? t('members.filters.ageRange', { min, max: maxAge })
    : t('members.filters.ageFrom', { min });
  return (
    <ChipRow>
      <Chip
        label={
          maxDistanceKm
            ? t('members.filters.within', { distance: formatDistance(maxDistanceKm) })
            : t('members.filters.distance')
        }
        isSelected={maxDistanceKm !== undefined}
        onPress={() => onOpenSection('distance')}
      />
      <Chip
        label={hasAgeFilter ? ageLabel : t('members.filters.age')}
        isSelected={hasAgeFilter}
        onPress={() => onOpenSection('age')}
      />
      <FilterToggle name="isOnline" {...controls} />
      {(['identity', 'interests'] as const).map(name => {
        const label = t(`members.filters.${name}`);
        const valueCount = filters[name]?.length ?? 0;
        return (
          <Chip
            key={name}
            label={
              valueCount > 0
                ? t('members.filters.labelWithCount', { label, value: formatNumber(valueCount) })
                : label
            }
            isSelected={valueCount > 0}
            isLocked={!isPremium}
            onPress={() => (isPremium ? onOpenSection(name) : navigation.navigate('Premium'))}
          />
        );
      })}
      <FilterToggle name="hasStory" {...controls} />
      <FilterToggle name="isNewMember" {...controls} />
    </ChipRow>
  );
}
