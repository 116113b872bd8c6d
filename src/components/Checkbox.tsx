import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FormField } from './FormField';
import { Icon } from './Icon';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <FormField label={label} isLabelHidden error={error}>
      <AppPressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <View style={[styles.box, isChecked && styles.checked, !!error && styles.invalid]}>
          {isChecked && <Icon icon={Check} size={16} tone="onPrimary" />}
        </View>
        <AppText style={styles.label}>{label}</AppText>
      </AppPressable>
    </FormField>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: 6,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  invalid: { borderColor: colors.danger },
  label: { flex: 1 },
}));
