import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  /** Without it, the chip is a static tag. */
  onPress?: () => void;
  icon?: LucideIcon;
  /** "radio" for one of several, "checkbox" for a toggle, "button" for one that opens a picker. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Shows the Premium crown. The chip stays pressable. */
  isLocked?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
  isLocked = false,
  isDisabled = false,
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isSelected ? 'primary' : 'body';
  const leadingIcon = isLocked ? Crown : icon;
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected, isDisabled && styles.disabled]}>
      {leadingIcon && <Icon icon={leadingIcon} size={15} tone={tone} />}
      <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) {
    return pill;
  }
  // React Native has no aria-pressed, and the web does not allow aria-selected on a button.
  const stateProps =
    role === 'button'
      ? { 'aria-pressed': isSelected, accessibilityState: { selected: isSelected } }
      : { 'aria-checked': isSelected };
  return (
    <AppPressable
      role={role}
      aria-label={isLocked ? t('common.premiumLabel', { label }) : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
      {...stateProps}
    >
      {pill}
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 34,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.tint },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
