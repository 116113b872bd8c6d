import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import type { DateTimeMode } from '@/services/dateTimePicker';
import type { FieldProps } from './FormField';
import { SelectField } from './SelectField';

interface DateTimeFieldProps extends FieldProps {
  mode: DateTimeMode;
  date: Date | undefined;
  timeZone: string;
  placeholder?: string;
  onPress: () => void;
}

/** The field that opens the system picker. Screens use `useServices().DateTimePicker`. */
export function DateTimeField({
  mode,
  date,
  timeZone,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { formatDate } = useFormat();
  return (
    <SelectField
      {...fieldProps}
      icon={mode === 'date' ? Calendar : Clock}
      value={date && formatDate(date, mode === 'date' ? 'medium' : 'time', timeZone)}
    />
  );
}
