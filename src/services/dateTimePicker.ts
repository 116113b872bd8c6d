export type DateTimeMode = 'date' | 'time';

/**
 * Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. They carry no time zone, so
 * the device's zone cannot shift them.
 */
export interface DateTimePickerProps {
  mode: DateTimeMode;
  label: string;
  /** An empty string means that nothing is selected. */
  value: string;
  onChange(value: string): void;
  /** Bounds in `date` mode. They guide the picker; the form's schema still validates the value. */
  min?: string;
  max?: string;
  /** Where the picker opens while `value` is empty. Defaults to the current date or time. */
  initialValue?: string;
  placeholder?: string;
  hint?: string;
  error?: string;
}
