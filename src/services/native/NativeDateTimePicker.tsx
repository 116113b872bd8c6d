import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateTimeField';
import { createStyles, useTheme } from '@/theme';
import type { DateTimePickerProps } from '../dateTimePicker';
import {
  clampPickerValue,
  getLocalPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
  serializePickerDate,
} from './pickerValue';

/** A field that opens the system dialog on Android and an inline spinner on iOS. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, onChange, min, max, initialValue, ...fieldProps } = props;
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const [isSpinnerOpen, setIsSpinnerOpen] = useState(false);

  const parseOptionalValue = (optionalValue: string | undefined): Date | undefined =>
    optionalValue ? parsePickerValue(mode, optionalValue) : undefined;
  const defaultValue = initialValue || getLocalPickerValue(mode, new Date());
  const pickerValue = clampPickerValue(value || defaultValue, min, max);
  const pickerOptions = {
    mode,
    timeZoneName: PICKER_TIME_ZONE,
    value: parsePickerValue(mode, pickerValue),
    minimumDate: parseOptionalValue(min),
    maximumDate: parseOptionalValue(max),
    onValueChange: (_event: unknown, date: Date) => onChange(serializePickerDate(mode, date)),
  };

  const togglePicker = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerOptions);
    } else {
      setIsSpinnerOpen(!isSpinnerOpen);
    }
  };

  // The spinner reports changes only, so the value on which it opened is committed here.
  const confirmSpinner = (): void => {
    onChange(pickerValue);
    setIsSpinnerOpen(false);
  };

  return (
    <View>
      <DateTimeField
        {...fieldProps}
        mode={mode}
        date={parseOptionalValue(value)}
        timeZone={PICKER_TIME_ZONE}
        onPress={togglePicker}
      />
      {isSpinnerOpen && (
        <View style={styles.spinner}>
          <SystemPicker
            {...pickerOptions}
            display="spinner"
            locale={i18n.language}
            themeVariant={isDark ? 'dark' : 'light'}
          />
          <Button label={t('common.done')} variant="text" onPress={confirmSpinner} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  spinner: { alignItems: 'center' },
}));
