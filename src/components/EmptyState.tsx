import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={80} isRound />
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="heading" isCentered>
          {title}
        </AppText>
        {!!message && (
          <AppText tone="secondary" isCentered>
            {message}
          </AppText>
        )}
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
  texts: { gap: 6, width: '100%', maxWidth: 300 },
}));
