import {
  isHighRisk,
  LEGAL_STATUSES,
  MAX_RIGHTS_NOTE_LENGTH,
  PENALTIES,
  RIGHTS_TOPIC_VALUES,
  RIGHTS_TOPICS,
  RIGHTS_WARNINGS,
  rightsFactsSchema,
  type EditableRights,
  type RightsField,
} from '@carnation/contract';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetCountryName } from '@/api/cities';
import { useEditableRights, useUpdateRights } from '@/api/rights';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { FormChipSelect } from '@/components/FormChipSelect';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { QueryFallback } from '@/components/QueryView';
import { LegalSituationPanel } from '@/components/rights/LegalSituationPanel';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/types';
import { createStyles } from '@/theme';
import { getRightsChanges, isFieldEqual } from './rightsChanges';
import { RightsEventsField } from './RightsEventsField';

export function RightsFormScreen({ route }: ScreenProps<'RightsForm'>): ReactElement {
  const { countryCode } = route.params;
  const query = useEditableRights(countryCode);
  const title = useGetCountryName()(countryCode);
  return query.data ? (
    <RightsForm key={countryCode} rights={query.data} title={title} />
  ) : (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function RightsForm({ rights, title }: { rights: EditableRights; title: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateRights = useUpdateRights();
  // A refetch must not change the values that the form is compared with.
  const [initialRights] = useState(rights);
  const { countryCode, facts, referenceFacts, reviewNote } = initialRights;
  const { control, formState, handleSubmit, setValue, watch } = useZodForm(
    rightsFactsSchema,
    facts,
  );
  const { closeScreen } = useDiscardGuard(formState.isDirty);
  const values = watch();

  const submitForm = handleSubmit(async nextFacts => {
    const isConfirmed =
      !isHighRisk(facts) ||
      isHighRisk(nextFacts) ||
      (await confirmAction({
        title: t('rights.editor.endProtection.title'),
        message: t('rights.editor.endProtection.message'),
        confirmLabel: t('rights.editor.endProtection.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await updateRights.mutateAsync({
        countryCode,
        ...getRightsChanges(initialRights, nextFacts),
      });
      showNotice(t('rights.editor.saved'));
      closeScreen();
    }
  });

  function renderRevertButton(field: RightsField, label: string): ReactElement | null {
    return isFieldEqual(field, values, referenceFacts) ? null : (
      <Button
        variant="text"
        size="small"
        icon={Undo2}
        label={t('rights.editor.revert')}
        aria-label={t('rights.editor.revertField', { field: label })}
        onPress={() => setValue(field, referenceFacts[field], { shouldDirty: true })}
        style={styles.revertButton}
      />
    );
  }

  function renderChoice(
    field: RightsField,
    label: string,
    options: { value: string | null; label: string }[],
  ): ReactElement {
    return (
      <View key={field}>
        <FormChipSelect control={control} name={field} label={label} options={options} />
        {renderRevertButton(field, label)}
      </View>
    );
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <AppText role="heading" variant="overline">
        {t('rights.editor.preview')}
      </AppText>
      <LegalSituationPanel situation={values} note={values.note} />
      <AppText variant="caption">
        {t(isHighRisk(values) ? 'rights.editor.highRisk' : 'rights.editor.notHighRisk')}
      </AppText>
      {!!reviewNote && <Banner title={t('rights.editor.reviewNote')} message={reviewNote} />}
      {renderChoice(
        'sameSexActs',
        t('rights.editor.fields.sameSexActs'),
        LEGAL_STATUSES.map(value => ({ value, label: t(`rights.editor.statuses.${value}`) })),
      )}
      {renderChoice(
        'maximumPenalty',
        t('rights.editor.fields.maximumPenalty'),
        PENALTIES.map(value => ({ value, label: t(`rights.editor.penalties.${value}`) })),
      )}
      {renderChoice(
        'warning',
        t('rights.editor.fields.warning'),
        [null, ...RIGHTS_WARNINGS].map(value => ({
          value,
          label: t(`rights.editor.warnings.${value ?? 'none'}`),
        })),
      )}
      {RIGHTS_TOPICS.map(topic =>
        renderChoice(
          topic,
          t(`rights.topics.${topic}`),
          RIGHTS_TOPIC_VALUES.map(value => ({ value, label: t(`rights.values.${value}`) })),
        ),
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('rights.editor.fields.note')}
        hint={t('rights.editor.noteHint')}
        multiline
        characterLimit={MAX_RIGHTS_NOTE_LENGTH}
      />
      <RightsEventsField
        events={values.events}
        onChange={events => setValue('events', events, { shouldDirty: true })}
      />
      {renderRevertButton('events', t('rights.editor.fields.events'))}
    </FormScreen>
  );
}

const useStyles = createStyles(() => ({ revertButton: { alignSelf: 'flex-start' } }));
