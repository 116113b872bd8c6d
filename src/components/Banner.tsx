import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { createStyles, TINTS, useTheme } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const APPEARANCES = {
  info: { ...TINTS.neutral, defaultIcon: Info },
  primary: { ...TINTS.primary, defaultIcon: Info },
  success: { ...TINTS.success, defaultIcon: CircleCheck },
  warning: { ...TINTS.warning, defaultIcon: TriangleAlert },
  danger: { ...TINTS.danger, defaultIcon: CircleAlert },
};

export type BannerVariant = keyof typeof APPEARANCES;

interface BannerProps {
  message: string;
  title?: string;
  variant?: BannerVariant;
  icon?: LucideIcon;
  action?: ButtonAction;
  onDismiss?: () => void;
  /** Phones do not announce the "alert" role, as browsers do. Defaults to true for "danger". */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  variant = 'info',
  icon,
  action,
  onDismiss,
  isAnnounced = variant === 'danger',
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const handleActionPress = useSingleFlight(() => action?.onPress());
  const { background, tone, defaultIcon } = APPEARANCES[variant];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('\n') : undefined);
  return (
    <View
      role={variant === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon ?? defaultIcon} tone={tone} />
      <View style={styles.content}>
        {!!title && (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant={title ? 'caption' : 'label'} tone={tone}>
          {message}
        </AppText>
        {action && (
          <AppPressable onPress={handleActionPress} style={styles.action}>
            <AppText variant="labelStrong" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          tone={tone}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.search,
  },
  content: { flex: 1, gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginVertical: -spacing.md, marginEnd: -spacing.md },
}));
