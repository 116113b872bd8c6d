import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: { margin: -10 },
}));
