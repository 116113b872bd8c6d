import {
  HOUR_MS,
  MAX_EVENT_DATE_COUNT,
  parseLocalTime,
  serializeLocalTime,
  type LocalDateTime,
} from '@carnation/contract';
import Repeat from 'lucide-react-native/icons/repeat';
import { useRef, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '@/components/FormField';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { SliderField } from '@/components/SliderField';
import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme';
import { isValidLocalTime, type EventFormControl } from './eventFormSchema';
import { getEndAtTime } from './getEndAtTime';

const DEFAULT_DATE_COUNT = 4;

interface ScheduleFieldsProps {
  control: EventFormControl;
  canRepeat: boolean;
}

export function ScheduleFields({ control, canRepeat }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const city = useWatch({ control, name: 'city' });
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const { field: dateCount } = useController({ control, name: 'dateCount' });
  const durationMs = useRef(parseLocalTime(end.field.value) - parseLocalTime(start.field.value));

  function changeTime(name: 'start' | 'end', value: LocalDateTime): void {
    ({ start, end })[name].field.onChange(value);
    if (!isValidLocalTime(value)) {
      return;
    }
    if (name === 'end') {
      durationMs.current = parseLocalTime(value) - parseLocalTime(start.field.value);
    } else {
      const keptDurationMs = durationMs.current > 0 ? durationMs.current : HOUR_MS;
      end.field.onChange(serializeLocalTime(parseLocalTime(value) + keptDurationMs));
    }
  }

  function renderRow(name: 'start' | 'end', hint?: string): ReactElement {
    const { field, fieldState } = { start, end }[name];
    return (
      <FormField
        label={t(`events.form.${name}.time`)}
        isLabelHidden
        hint={hint}
        error={fieldState.error?.message}
      >
        <View style={styles.row}>
          {(['date', 'time'] as const).map(mode => (
            <View key={mode} style={styles[mode]}>
              <DateTimePicker
                mode={mode}
                label={t(`events.form.${name}.${mode}`)}
                value={field.value[mode]}
                onChange={text =>
                  changeTime(
                    name,
                    name === 'end' && mode === 'time'
                      ? getEndAtTime(start.field.value, field.value, text)
                      : { ...field.value, [mode]: text },
                  )
                }
              />
            </View>
          ))}
        </View>
      </FormField>
    );
  }

  return (
    <>
      {renderRow('start')}
      {renderRow('end', t('events.form.timeZone', { city: city.name }))}
      {canRepeat && (
        <SettingsGroup>
          <SettingsRow
            type="switch"
            icon={Repeat}
            title={t('events.form.repeat')}
            value={dateCount.value > 1}
            onValueChange={isOn => dateCount.onChange(isOn ? DEFAULT_DATE_COUNT : 1)}
          />
        </SettingsGroup>
      )}
      {dateCount.value > 1 && (
        <SliderField
          label={t('events.form.dateCount')}
          value={dateCount.value}
          valueLabel={t('events.form.dateCountValue', { count: dateCount.value })}
          min={2}
          max={MAX_EVENT_DATE_COUNT}
          onChange={dateCount.onChange}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 1, flexBasis: 170 },
  time: { flexGrow: 1, flexBasis: 145 },
}));
