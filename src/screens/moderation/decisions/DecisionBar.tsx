import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';

export function DecisionBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
