import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import { UserText } from './UserText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The line limit of `title` and of `subtitle`. */
  numberOfLines?: number;
  leading?: ReactNode;
  /** Follows the title, such as a verified mark. */
  titleAccessory?: ReactNode;
  /** Static content at the end of the pressable area. */
  trailing?: ReactNode;
  /** A control, rendered outside the pressable area. */
  action?: ReactNode;
  hasChevron?: boolean;
  isHighlighted?: boolean;
  /** False inside a parent that has its own horizontal padding. */
  isPadded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  role?: 'checkbox';
  'aria-checked'?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  numberOfLines = 1,
  leading,
  titleAccessory,
  trailing,
  action,
  hasChevron = false,
  isHighlighted = false,
  isPadded = true,
  style,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <UserText variant="subheading" numberOfLines={numberOfLines}>
            {title}
          </UserText>
          {titleAccessory}
        </View>
        {!!subtitle && (
          <UserText variant="caption" numberOfLines={numberOfLines}>
            {subtitle}
          </UserText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="secondary" isDirectional />}
    </>
  );
  return (
    <View
      style={[styles.row, isPadded && styles.padded, isHighlighted && styles.highlighted, style]}
    >
      {pressableProps.onPress ? (
        <AppPressable style={styles.content} {...pressableProps}>
          {content}
        </AppPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  padded: { paddingHorizontal: spacing.lg },
  highlighted: { backgroundColor: colors.tint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
