import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View, type NativeSyntheticEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useIsRtl } from '@/hooks/useIsRtl';
import { createStyles, useTheme } from '@/theme';
import { AppText } from './AppText';
import { FormField, type FieldProps } from './FormField';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  const rightwardStep = useIsRtl() ? -step : step;
  const changeValue = (offset: number): void => onChange(clamp(value + offset, min, max));
  const offsetsByKey: Partial<Record<string, number>> = {
    ArrowUp: step,
    ArrowDown: -step,
    ArrowRight: rightwardStep,
    ArrowLeft: -rightwardStep,
    Home: -Infinity,
    End: Infinity,
  };
  // View supports onKeyDown, but React Native's TypeScript declarations omit it.
  const keyboardProps = {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>): void {
      const offset = offsetsByKey[event.nativeEvent.key];
      if (offset !== undefined) {
        event.preventDefault();
        changeValue(offset);
      }
    },
  };

  return (
    <FormField
      {...fieldProps}
      accessory={
        <AppText variant="labelStrong" tone="primary">
          {valueLabel}
        </AppText>
      }
    >
      {/* Screen readers get this view, which announces `valueLabel` and moves by `step`. */}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(nativeEvent.actionName === 'increment' ? step : -step)
        }
        tabIndex={0}
        aria-label={fieldProps.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueLabel}
        {...keyboardProps}
        style={styles.target}
      >
        <View aria-hidden>
          <Slider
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
        </View>
      </View>
    </FormField>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: { marginVertical: -6 },
  slider: { minHeight: sizes.touchTarget },
}));
