import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';

interface ChipRowProps {
  /** Cancels the 16 pt gutter of the parent, so that chips scroll to the screen's edges. */
  isInsideGutter?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipRow({ isInsideGutter = false, style, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInsideGutter && styles.outset, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  outset: { marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
