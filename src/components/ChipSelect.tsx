import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { Chip } from './Chip';
import { FormField, type FieldProps } from './FormField';

export interface ChipSelectBaseProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: LucideIcon; isLocked?: boolean }[];
  /** With `isMultiple`, disables the other options once this many are selected. */
  maxCount?: number;
}

type ChipSelectProps<Value> = ChipSelectBaseProps<Value> &
  (
    | { isMultiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
    | { isMultiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
  );

export function ChipSelect<Value extends string | number | boolean | null>(
  props: ChipSelectProps<Value>,
): ReactElement {
  const styles = useStyles();
  const { label, isLabelHidden, hint, error, options, maxCount = Infinity } = props;
  const selectedValues: readonly unknown[] = props.isMultiple ? props.value : [props.value];

  function selectValue(value: Value): void {
    if (!props.isMultiple) {
      props.onChange(value);
    } else if (props.value.includes(value)) {
      props.onChange(props.value.filter(selectedValue => selectedValue !== value));
    } else {
      props.onChange([...props.value, value]);
    }
  }

  return (
    <FormField label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        role={props.isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.options}
      >
        {options.map(({ value, ...chipProps }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Chip
              key={String(value)}
              role={props.isMultiple ? 'checkbox' : 'radio'}
              isSelected={isSelected}
              isDisabled={!isSelected && selectedValues.length >= maxCount}
              onPress={() => selectValue(value)}
              {...chipProps}
            />
          );
        })}
      </View>
    </FormField>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xxs,
  },
}));
