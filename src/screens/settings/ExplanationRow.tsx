import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { createStyles } from '@/theme';

export function ExplanationRow({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} size={36} />
      <AppText tone="body" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
}));
