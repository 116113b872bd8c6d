import type { CSSProperties, ReactElement } from 'react';
import { FormField } from '@/components/FormField';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { useTheme, type Theme } from '@/theme';

/** The browser's date and time inputs use the same value formats as `DateTimePickerProps`. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, onChange, min, max, hint, error } = props;
  const theme = useTheme();
  return (
    <FormField label={label} hint={hint} error={error}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        min={min}
        max={max}
        onChange={event => onChange(event.target.value)}
        style={createInputStyle(theme, !!error)}
      />
    </FormField>
  );
}

function createInputStyle(theme: Theme, isInvalid: boolean): CSSProperties {
  const { colors, fonts, isDark, radii, sizes } = theme;
  return {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: sizes.control,
    paddingInline: 14,
    border: `1px solid ${isInvalid ? colors.danger : colors.border}`,
    borderRadius: radii.control,
    outlineColor: colors.primaryText,
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `16px ${fonts.regular}`,
  };
}
