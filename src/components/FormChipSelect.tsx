import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipSelect, type ChipSelectBaseProps } from './ChipSelect';
import type { ControlledFieldProps } from './FormField';

type OptionValue = string | number | boolean | null;

interface FormChipSelectProps<Input extends FieldValues, Output>
  extends ControlledFieldProps<Input, Output>, ChipSelectBaseProps<OptionValue> {
  isMultiple?: boolean;
}

export function FormChipSelect<Input extends FieldValues, Output>({
  control,
  name,
  isMultiple = false,
  ...selectProps
}: FormChipSelectProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selection = isMultiple ? { isMultiple, value: field.value ?? [] } : { value: field.value };
  return (
    <ChipSelect<OptionValue>
      {...selectProps}
      {...selection}
      onChange={field.onChange}
      error={fieldState.error?.message ?? selectProps.error}
    />
  );
}
