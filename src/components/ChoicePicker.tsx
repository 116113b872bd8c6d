import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, type Tone } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

interface ChoicePickerProps<Value extends string> {
  title: string;
  icon: LucideIcon;
  footnote?: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  /** Replaces the settings row with a compact button. */
  button?: { label: string; tone: Tone };
}

/** A settings row that shows `value` and opens a sheet with one option per key of `labels`. */
export function ChoicePicker<Value extends string>({
  title,
  icon,
  footnote,
  labels,
  value,
  onChange,
  button,
}: ChoicePickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      {button ? (
        <AppPressable
          aria-label={t('common.labelWithValue', { label: title, value: button.label })}
          style={styles.button}
          onPress={openSheet}
        >
          <Icon icon={icon} size={18} tone={button.tone} />
          <AppText variant="labelStrong" tone={button.tone} maxFontSizeMultiplier={1.5}>
            {button.label}
          </AppText>
        </AppPressable>
      ) : (
        <SettingsRow title={title} subtitle={labels[value]} icon={icon} onPress={openSheet} />
      )}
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

const useStyles = createStyles(() => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10 },
}));
