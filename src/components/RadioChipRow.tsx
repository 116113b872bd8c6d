import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface RadioChipRowProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  isInsideGutter?: boolean;
}

/** A scrolling row of chips, exactly one of which is selected. */
export function RadioChipRow<Value>({
  options,
  value,
  onChange,
  isInsideGutter,
}: RadioChipRowProps<Value>): ReactElement {
  return (
    <ChipRow isInsideGutter={isInsideGutter}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
