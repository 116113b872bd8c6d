import { IDENTITIES, MIN_AGE } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipSelect } from '@/components/ChipSelect';
import { FormField } from '@/components/FormField';
import { SliderField } from '@/components/SliderField';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { FilterToggle } from './FilterToggle';
import type { FilterControls } from './useMemberFilters';

const METRIC_DISTANCES_KM = [2, 5, 10, 25, 50, 100];
/** 1, 3, 5, 10, 25 and 50 miles. */
const IMPERIAL_DISTANCES_KM = [2, 5, 8, 16, 40, 80];
/** The end of the age sliders, which stands for no upper limit. */
const MAX_SLIDER_AGE = 80;

export function DistanceFilter({ filters, updateFilters }: FilterControls): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, usesMiles } = useFormat();
  const distancesKm = usesMiles ? IMPERIAL_DISTANCES_KM : METRIC_DISTANCES_KM;
  return (
    <ChipSelect<number | null>
      label={t('members.filters.maxDistance')}
      options={[
        ...distancesKm.map(value => ({ value, label: formatDistance(value) })),
        { value: null, label: t('members.filters.anyDistance') },
      ]}
      value={filters.maxDistanceKm ?? null}
      onChange={value => updateFilters({ maxDistanceKm: value ?? undefined })}
    />
  );
}

export function AgeFilter({ filters, updateFilters }: FilterControls): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { minAge = MIN_AGE, maxAge = MAX_SLIDER_AGE } = filters;

  function setAgeRange(min: number, max: number): void {
    updateFilters({
      minAge: min > MIN_AGE ? min : undefined,
      maxAge: max < MAX_SLIDER_AGE ? max : undefined,
    });
  }

  return (
    <>
      <SliderField
        label={t('members.filters.minAge')}
        value={minAge}
        valueLabel={formatNumber(minAge)}
        min={MIN_AGE}
        max={MAX_SLIDER_AGE}
        onChange={age => setAgeRange(age, Math.max(age, maxAge))}
      />
      <SliderField
        label={t('members.filters.maxAge')}
        value={maxAge}
        valueLabel={
          maxAge < MAX_SLIDER_AGE
            ? formatNumber(maxAge)
            : t('members.filters.openAge', { age: formatNumber(maxAge) })
        }
        min={MIN_AGE}
        max={MAX_SLIDER_AGE}
        onChange={age => setAgeRange(Math.min(age, minAge), age)}
      />
    </>
  );
}

export function ToggleFilters(controls: FilterControls): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FormField label={t('members.filters.showOnly')}>
      <View style={styles.toggles}>
        <FilterToggle name="isOnline" {...controls} />
        <FilterToggle name="hasStory" {...controls} />
        <FilterToggle name="isNewMember" {...controls} />
      </View>
    </FormField>
  );
}

export function IdentityFilter({
  filters,
  isPremium,
  updateFilters,
}: FilterControls): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipSelect
      isMultiple
      label={t('members.filters.identity')}
      options={IDENTITIES.map(value => ({
        value,
        label: t(`members.identities.${value}`),
        isLocked: !isPremium,
      }))}
      value={filters.identity ?? []}
      onChange={identity => updateFilters({ identity })}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
