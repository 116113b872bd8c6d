import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a minimum touch target and pressed feedback. */
export function AppPressable({ style, ...pressableProps }: AppPressableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
}));
