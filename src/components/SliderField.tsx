import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { createStyles, useTheme } from '@/theme';
import { AppText } from './AppText';
import { FormField, type FieldProps } from './FormField';

interface SliderFieldProps extends FieldProps {
  value: number;
  /** `value` as the member reads it, such as "10 km". */
  valueLabel: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function SliderField({
  value,
  valueLabel,
  min,
  max,
  step = 1,
  onChange,
  ...fieldProps
}: SliderFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <FormField
      {...fieldProps}
      accessory={
        <AppText variant="labelStrong" tone="primary">
          {valueLabel}
        </AppText>
      }
    >
      <Slider
        aria-label={fieldProps.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueLabel}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.primaryText}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primaryText}
        style={styles.slider}
      />
    </FormField>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  slider: { minHeight: sizes.touchTarget, marginVertical: -6 },
}));
