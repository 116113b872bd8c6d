import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FormField, type FieldProps } from './FormField';
import { Icon } from './Icon';

interface SelectFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A field-like button that opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, error } = fieldProps;
  return (
    <FormField {...fieldProps}>
      <AppPressable
        aria-label={value ? t('common.labelWithValue', { label, value }) : label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.button, !!error && styles.invalid]}
      >
        {icon && <Icon icon={icon} />}
        <AppText
          variant={value ? 'bodyStrong' : 'body'}
          tone={value && !isDisabled ? 'default' : 'secondary'}
          style={styles.value}
        >
          {value || placeholder}
        </AppText>
        {!isDisabled && <Icon icon={ChevronDown} size={18} />}
      </AppPressable>
    </FormField>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.field,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
