import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function PanelSection({ title, error, children }: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}

interface PanelCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function PanelCheckbox({ label, isChecked, onChange }: PanelCheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface PanelSelectProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly { label: string; value: Value }[];
  onChange: (value: Value) => void;
}

export function PanelSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
