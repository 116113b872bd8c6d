import type { ReactElement } from 'react';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

export interface Choices<Value> {
  title: string;
  footnote?: string;
  options: readonly { value: NoInfer<Value>; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceSheetProps<Value> extends Choices<Value> {
  isOpen: boolean;
  /** Also called when an option is selected. */
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  footnote,
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    sheetProps.onClose();
    onChange(nextValue);
  }

  return (
    <Sheet {...sheetProps}>
      <SettingsGroup footnote={footnote}>
        {options.map(option => (
          <SettingsRow
            key={String(option.value)}
            type="radio"
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
