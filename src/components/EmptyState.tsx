import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '@/theme';
import { Button, type ButtonAction } from './Button';
import { CenteredHeading } from './CenteredHeading';
import { IconTile } from './IconTile';

/** In a shorter window, the regular size would push the action out of view. */
const MIN_REGULAR_WINDOW_HEIGHT = 680;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconTile icon={icon} size={isCompact ? 56 : 80} isRound />
      <View style={styles.texts}>
        <CenteredHeading title={title} message={message} level={2} variant="heading" />
      </View>
      {action && <Button size="pill" {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: 48,
  },
  compact: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  texts: { gap: 6, width: '100%', maxWidth: 300 },
}));
