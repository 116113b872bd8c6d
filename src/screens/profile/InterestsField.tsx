import { MAX_INTEREST_COUNT } from '@carnation/contract';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChipSelect } from '@/components/ChipSelect';
import { FormTextField } from '@/components/FormTextField';
import { createStyles } from '@/theme';
import { commitInterestDraft, hasInterest, type EditProfileValues } from './editProfileForm';

const SUGGESTION_KEYS = [
  'travel',
  'cooking',
  'film',
  'music',
  'books',
  'running',
  'hiking',
  'gaming',
  'art',
  'dancing',
  'drag',
  'volunteering',
] as const;

export function InterestsField(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useFormContext<EditProfileValues>();
  const { field } = useController({ control: form.control, name: 'interests' });
  const suggestions = SUGGESTION_KEYS.map(key => t(`profile.interests.suggestions.${key}`)).filter(
    suggestion => !hasInterest(field.value, suggestion),
  );
  return (
    <View style={styles.field}>
      <ChipSelect
        isMultiple
        label={t('profile.interests.label')}
        hint={t('profile.interests.hint', {
          selectedCount: field.value.length,
          limit: MAX_INTEREST_COUNT,
        })}
        maxCount={MAX_INTEREST_COUNT}
        options={[
          ...field.value.map(value => ({ value, label: value, icon: Check })),
          ...suggestions.map(value => ({ value, label: value, icon: Plus })),
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <View style={styles.inputRow}>
        <FormTextField
          control={form.control}
          name="interestDraft"
          label={t('profile.interests.draft')}
          placeholder={t('profile.interests.draft')}
          isLabelHidden
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => commitInterestDraft(form)}
          style={styles.input}
        />
        <Button
          variant="tinted"
          label={t('profile.interests.add')}
          onPress={() => commitInterestDraft(form)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  input: { flex: 1 },
}));
