import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useScaleAnimation } from '@/hooks/useScaleAnimation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { createStyles, MAX_FONT_SCALE, TONE_COLOR_NAMES, useTheme, type Tone } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANT_TONES = {
  primary: 'onPrimary',
  outline: 'primary',
  tinted: 'primary',
  neutral: 'default',
  success: 'success',
  text: 'primary',
  destructive: 'onPrimary',
  onGradient: 'brand',
} as const satisfies Record<string, Tone>;

/** The optional button of a banner or of an empty state. */
export interface ButtonAction {
  label: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_TONES;
  size?: 'regular' | 'pill' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const handlePress = useSingleFlight(onPress);
  const { scaleStyle, pressHandlers } = useScaleAnimation();
  const tone = VARIANT_TONES[variant];
  const isSmall = size === 'small';
  const disabledStyle = variant === 'primary' ? styles.primaryDisabled : styles.disabled;

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[styles.target, style]}
      {...pressHandlers}
      {...pressableProps}
    >
      <Animated.View
        style={[
          styles.surface,
          styles[size],
          styles[variant],
          isDisabled && disabledStyle,
          scaleStyle,
        ]}
      >
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && <Icon icon={icon} size={isSmall ? 16 : 20} tone={tone} />}
          <AppText
            variant={isSmall ? 'labelStrong' : 'subheading'}
            tone={tone}
            isCentered
            maxFontSizeMultiplier={isSmall ? 1.5 : MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors[TONE_COLOR_NAMES[tone]]}
            style={styles.spinner}
          />
        )}
      </Animated.View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { justifyContent: 'center' },
  surface: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  regular: { minHeight: sizes.control, borderRadius: radii.control },
  pill: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xl, borderRadius: radii.chip },
  small: { minHeight: 34, borderRadius: radii.chip },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1.5, borderColor: colors.primaryText },
  tinted: { backgroundColor: colors.tint },
  neutral: { backgroundColor: colors.field },
  success: { backgroundColor: colors.successTint },
  text: { paddingHorizontal: 10 },
  destructive: { backgroundColor: colors.dangerFill },
  onGradient: { backgroundColor: colors.onPrimary },
  primaryDisabled: { backgroundColor: colors.primaryDisabled },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', alignSelf: 'center' },
}));
