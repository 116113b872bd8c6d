import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  /** A divider separates consecutive children. */
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {!!title && (
        <AppText role="heading" aria-level={2} variant="overline">
          {title}
        </AppText>
      )}
      <Card isPadded={false} style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
      {!!footnote && <AppText variant="caption">{footnote}</AppText>}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  group: { gap: spacing.sm },
  card: { paddingHorizontal: 14 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
