import type { MemberFilters } from '@carnation/contract';
import { useRef, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { createStyles } from '@/theme';
import { AgeFilter, DistanceFilter, IdentityFilter, ToggleFilters } from './FilterFields';
import { InterestFilter, type FilterFieldProps, type InterestInput } from './InterestFilter';
import type { FilterControls, FilterSection } from './useMemberFilters';

interface SectionDefinition {
  Field: ComponentType<FilterFieldProps>;
  filterNames: (keyof MemberFilters)[];
}

const SECTIONS: Record<FilterSection, SectionDefinition> = {
  distance: { Field: DistanceFilter, filterNames: ['maxDistanceKm'] },
  age: { Field: AgeFilter, filterNames: ['minAge', 'maxAge'] },
  toggles: { Field: ToggleFilters, filterNames: ['isOnline', 'hasStory', 'isNewMember'] },
  identity: { Field: IdentityFilter, filterNames: ['identity'] },
  interests: { Field: InterestFilter, filterNames: ['interests'] },
};

export const ALL_FILTER_SECTIONS = Object.keys(SECTIONS) as FilterSection[];

interface FilterSheetProps {
  /** Empty while the sheet is closed. */
  sections: FilterSection[];
  draft: FilterControls;
  onApply: (filters: MemberFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ sections, draft, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const interestInputRef = useRef<InterestInput>(null);

  function applyFilters(): void {
    if (interestInputRef.current) {
      interestInputRef.current.submit(interests => onApply({ ...draft.filters, interests }));
    } else {
      onApply(draft.filters);
    }
  }

  function resetSections(): void {
    const filters = { ...draft.filters };
    sections
      .flatMap(section => SECTIONS[section].filterNames)
      .forEach(name => delete filters[name]);
    draft.setFilters(filters);
  }

  return (
    <Sheet
      isOpen={sections.length > 0}
      onClose={onClose}
      title={t('members.filters.title')}
      footer={
        <View style={styles.buttons}>
          <Button label={t('members.filters.reset')} variant="neutral" onPress={resetSections} />
          <Button
            label={t('members.filters.apply')}
            style={styles.applyButton}
            onPress={applyFilters}
          />
        </View>
      }
    >
      {sections.map(section => {
        const { Field } = SECTIONS[section];
        return <Field key={section} {...draft} interestInputRef={interestInputRef} />;
      })}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  applyButton: { flex: 1 },
}));
