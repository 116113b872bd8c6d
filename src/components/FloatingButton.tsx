import type { ReactElement } from 'react';
import { createStyles } from '@/theme';
import { IconButton, type IconButtonProps } from './IconButton';

/** The main action of a screen. Render it as the last child of a non-scrollable Screen. */
export function FloatingButton(
  props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>,
): ReactElement {
  const styles = useStyles();
  return <IconButton variant="filled" style={styles.button} {...props} />;
}

const useStyles = createStyles(({ shadows, spacing }) => ({
  button: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    boxShadow: shadows.raised,
  },
}));
