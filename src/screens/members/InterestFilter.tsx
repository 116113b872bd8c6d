import { interestSchema, MAX_INTEREST_COUNT, normalizeSearchText } from '@carnation/contract';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useMe } from '@/api/me';
import { Button } from '@/components/Button';
import { ChipSelect } from '@/components/ChipSelect';
import { FormTextField } from '@/components/FormTextField';
import { useZodForm } from '@/hooks/useZodForm';
import { createStyles } from '@/theme';
import type { FilterControls } from './useMemberFilters';

const interestFormSchema = z.object({ interest: interestSchema });

export interface InterestInput {
  /** Adds the typed interest, if any, and calls `onValid` with the selection unless it is invalid. */
  submit(onValid: (interests: string[]) => void): void;
}

export interface FilterFieldProps extends FilterControls {
  interestInputRef: Ref<InterestInput>;
}

/** Offers the member's own interests, and takes any other as text. */
export function InterestFilter({
  filters,
  isPremium,
  updateFilters,
  interestInputRef,
}: FilterFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const { interests = [] } = filters;
  const [options, setOptions] = useState([...new Set([...me.interests, ...interests])]);
  const canAddInterest = isPremium && interests.length < MAX_INTEREST_COUNT;
  const { control, formState, getValues, handleSubmit, reset } = useZodForm(interestFormSchema, {
    interest: '',
  });

  function selectInterest(interest: string): string[] {
    const key = normalizeSearchText(interest);
    const option = options.find(candidate => normalizeSearchText(candidate) === key) ?? interest;
    const selection = [...new Set([...interests, option])];
    setOptions([...new Set([...options, option])]);
    updateFilters({ interests: selection });
    reset();
    return selection;
  }

  const addInterest = handleSubmit(({ interest }) => selectInterest(interest));
  useImperativeHandle(interestInputRef, () => ({
    submit: onValid =>
      canAddInterest && getValues('interest').trim() !== ''
        ? handleSubmit(({ interest }) => onValid(selectInterest(interest)))()
        : onValid(interests),
  }));

  const labels = isPremium ? options : [t('members.filters.chooseInterests')];
  return (
    <View style={styles.fields}>
      <ChipSelect
        isMultiple
        label={t('members.filters.interests')}
        options={labels.map(label => ({ value: label, label, isLocked: !isPremium }))}
        maxCount={MAX_INTEREST_COUNT}
        value={interests}
        onChange={values => updateFilters({ interests: values })}
      />
      {canAddInterest && (
        <View style={styles.inputRow}>
          <FormTextField
            control={control}
            name="interest"
            label={t('members.filters.otherInterest')}
            placeholder={t('members.filters.otherInterest')}
            isLabelHidden
            enterKeyHint="done"
            onSubmitEditing={() => addInterest()}
            style={styles.input}
          />
          <Button
            label={t('members.filters.addInterest')}
            variant="tinted"
            isDisabled={!formState.isDirty}
            onPress={addInterest}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fields: { gap: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  input: { flex: 1 },
}));
