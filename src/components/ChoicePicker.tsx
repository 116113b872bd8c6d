import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, type Tone } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { ChoiceSheet, type Choices } from './ChoiceSheet';
import { Icon } from './Icon';
import { SettingsRow } from './SettingsRow';

interface ChoicePickerProps<Value> extends Choices<Value> {
  icon: LucideIcon;
  /** Replaces the settings row with a compact button. */
  button?: { label: string; tone: Tone };
}

/** A settings row that shows `value` and opens a sheet of `options`. */
export function ChoicePicker<Value>({
  icon,
  button,
  ...choices
}: ChoicePickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  const { title, options, value } = choices;
  const selectedLabel = options.find(option => option.value === value)?.label;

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
        <SettingsRow title={title} subtitle={selectedLabel} icon={icon} onPress={openSheet} />
      )}
      <ChoiceSheet {...choices} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = createStyles(() => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10 },
}));
