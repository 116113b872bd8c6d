import type { CountryRights } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { UserText } from '@/components/UserText';
import { createStyles } from '@/theme';

export function RightsTimeline({ history }: Pick<CountryRights, 'history'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (history.length === 0) {
    return <AppText tone="secondary">{t('rights.history.empty')}</AppText>;
  }
  return (
    <View style={styles.timeline}>
      <View role="list">
        {history.map(({ year, text }, index) => (
          <View key={index} accessible role="listitem" style={styles.entry}>
            <View style={styles.line} />
            <View style={styles.dot} />
            <AppText variant="bodyStrong" tone="primary">
              {year}
            </AppText>
            <UserText>{text}</UserText>
          </View>
        ))}
      </View>
      <AppText variant="caption">{t('rights.history.incomplete')}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  timeline: { gap: spacing.sm },
  entry: { paddingStart: 26, paddingBottom: spacing.lg },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 7,
    width: 2,
    opacity: 0.25,
    backgroundColor: colors.primaryText,
  },
  dot: {
    position: 'absolute',
    top: 5,
    start: 2,
    width: 12,
    height: 12,
    borderRadius: radii.round,
    backgroundColor: colors.primaryText,
  },
}));
