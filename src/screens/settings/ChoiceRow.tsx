import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';

interface ChoiceRowProps<Value extends string> {
  title: string;
  icon: LucideIcon;
  footnote?: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that shows `value` and opens a sheet with one option per key of `labels`. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  footnote,
  labels,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <SettingsRow
        title={title}
        subtitle={labels[value]}
        icon={icon}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <SettingsGroup footnote={footnote}>
          {(Object.keys(labels) as Value[]).map(option => (
            <SettingsRow
              key={option}
              type="radio"
              title={labels[option]}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
