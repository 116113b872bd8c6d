import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipSelect } from '@/components/ChipSelect';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/ServicesContext';
import { DATE_PRESETS, type DateFilter } from './dateFilter';
import { isValidLocalTime } from './eventFormSchema';

interface DateFilterChipProps {
  value: DateFilter;
  onChange: (filter: DateFilter) => void;
}

export function DateFilterChip({ value, onChange }: DateFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [date, setDate] = useState('');
  const isPreset = typeof value === 'string';

  function selectFilter(filter: DateFilter): void {
    setIsOpen(false);
    onChange(filter);
  }

  return (
    <>
      <Chip
        label={isPreset ? t(`events.dates.${value}`) : formatDate(value.date, 'weekdayDate')}
        isSelected={value !== 'any'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('events.dates.title')}>
        <ChipSelect
          label={t('events.dates.title')}
          isLabelHidden
          options={DATE_PRESETS.map(preset => ({
            value: preset,
            label: t(`events.dates.${preset}`),
          }))}
          value={isPreset ? value : undefined}
          onChange={selectFilter}
        />
        <DateTimePicker
          mode="date"
          label={t('events.dates.pick')}
          value={date}
          onChange={setDate}
        />
        <Button
          label={t('events.dates.apply')}
          isDisabled={!isValidLocalTime({ date, time: '00:00' })}
          onPress={() => selectFilter({ date })}
        />
      </Sheet>
    </>
  );
}
