import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { createStyles, useTheme } from '@/theme';

/** Unbranded, because it also opens from a neutral app icon. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.textSecondary}
      style={styles.screen}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
