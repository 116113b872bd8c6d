import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { ControlledFieldProps } from './FormField';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Input extends FieldValues, Output> = ControlledFieldProps<Input, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? fieldProps.error}
    />
  );
}
