import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { createStyles, type Tone } from '@/theme';
import { AppPressable } from './AppPressable';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';

const VARIANT_TONES = {
  plain: 'default',
  tinted: 'primary',
  translucent: 'onPrimary',
  filled: 'onPrimary',
} as const satisfies Record<string, Tone>;

export interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_TONES;
  tone?: Tone;
  badgeCount?: number;
  isFilled?: boolean;
  isDirectional?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  onPress,
  variant = 'plain',
  tone = VARIANT_TONES[variant],
  badgeCount = 0,
  isDisabled = false,
  style,
  ...iconProps
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const handlePress = useSingleFlight(onPress);
  return (
    <AppPressable
      aria-label={badgeCount > 0 ? t('common.labelWithBadge', { label, count: badgeCount }) : label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon size={variant === 'plain' ? 24 : 22} tone={tone} {...iconProps} />
      <CountBadge
        count={badgeCount}
        style={[styles.badge, variant !== 'plain' && styles.cornerBadge]}
      />
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { borderRadius: radii.round },
  tinted: { borderRadius: radii.search, backgroundColor: colors.tint },
  translucent: { borderRadius: radii.round, backgroundColor: colors.scrim },
  filled: { borderRadius: radii.round, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 3, end: 2 },
  cornerBadge: { top: -4, end: -4 },
}));
