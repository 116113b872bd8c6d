import {
  createNameSchema,
  extractDigits,
  getRightsTexts,
  MAX_RIGHTS_EVENT_LENGTH,
  RIGHTS_EVENT_TYPES,
  rightsYearSchema,
  type RightsEvent,
} from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { useLanguage } from '@/i18n/useLanguage';
import { useZodForm } from '@/hooks/useZodForm';

const EVENT_TYPES = ['other', ...RIGHTS_EVENT_TYPES] as const;

const eventFormSchema = z
  .object({
    year: z
      .string()
      .transform(text => Number(extractDigits(text)))
      .pipe(rightsYearSchema),
    type: z.enum(EVENT_TYPES),
    text: createNameSchema(0, MAX_RIGHTS_EVENT_LENGTH),
  })
  .refine(({ type, text }) => type !== 'other' || text !== '', {
    path: ['text'],
    params: { rule: 'required' },
  });

interface RightsEventSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onAdd: (event: RightsEvent) => void;
}

export function RightsEventSheet({ isOpen, onClose, onAdd }: RightsEventSheetProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'rights.editor' });
  const texts = getRightsTexts(useLanguage());
  const { control, formState, handleSubmit, reset, setValue, watch } = useZodForm(eventFormSchema, {
    year: '',
    type: 'other',
    text: '',
  });
  const selectedType = watch('type');

  function closeSheet(): void {
    onClose();
    reset();
  }

  const submitForm = handleSubmit(({ year, type, text }) => {
    onAdd(type === 'other' ? { year, type, text } : { year, type });
    closeSheet();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      isDirty={formState.isDirty}
      title={t('addEvent')}
      footer={<Button label={t('add')} onPress={submitForm} />}
    >
      <FormTextField control={control} name="year" label={t('year')} inputMode="numeric" />
      {(formState.errors.text || selectedType === 'other') && (
        <FormTextField
          control={control}
          name="text"
          label={t('eventText')}
          characterLimit={MAX_RIGHTS_EVENT_LENGTH}
        />
      )}
      <SettingsGroup title={t('eventType')}>
        {EVENT_TYPES.map(type => (
          <SettingsRow
            key={type}
            type="radio"
            title={type === 'other' ? t('otherEvent') : texts.events[type]}
            isSelected={type === selectedType}
            onPress={() => setValue('type', type)}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
