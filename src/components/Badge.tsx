import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, TINTS, useTheme, type Tint } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tint = 'neutral', icon, style }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, tone } = TINTS[tint];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={13} tone={tone} />}
        <AppText maxFontSizeMultiplier={1.5} variant="captionStrong" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  container: { alignItems: 'flex-start', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
}));
