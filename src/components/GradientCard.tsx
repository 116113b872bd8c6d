import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { createStyles, useTheme } from '@/theme';

interface GradientCardProps extends ViewProps {
  variant?: 'brand' | 'premium';
}

/** Its content uses the "onPrimary" tone and the "onGradient" button variant. */
export function GradientCard({
  variant = 'brand',
  style,
  ...viewProps
}: GradientCardProps): ReactElement {
  const styles = useStyles();
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[variant]}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
}));
