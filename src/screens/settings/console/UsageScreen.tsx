import type { DailyUsage } from '@carnation/contract';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDailyUsage } from '@/api/settings';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { getPagedItems } from '@/utils/getPagedItems';
import { RecordScreen } from '../../moderation/records/RecordScreen';

const METRICS = ['activeMemberCount', 'signUpCount', 'postCount', 'messageCount'] as const;

export function UsageScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const styles = useStyles();
  const query = useDailyUsage();
  const [selectedMetric, setSelectedMetric] =
    useState<(typeof METRICS)[number]>('activeMemberCount');
  const days = getPagedItems(query.data, day => day.date);
  const [today] = days;
  const maxTotal = Math.max(1, ...days.map(day => day[selectedMetric]));

  const header = today && (
    <View style={styles.header}>
      <SectionHeader title={t('settings.usage.today')} />
      <View style={styles.tiles}>
        {METRICS.map(metric => (
          <Card
            key={metric}
            variant={metric === selectedMetric ? 'selected' : 'outlined'}
            onPress={() => setSelectedMetric(metric)}
            style={styles.tile}
          >
            <AppText variant="labelStrong" tone="secondary">
              {t(`settings.usage.metrics.${metric}`)}
            </AppText>
            <AppText variant="title">{formatNumber(today[metric])}</AppText>
          </Card>
        ))}
      </View>
      <View>
        <SectionHeader title={t(`settings.usage.metrics.${selectedMetric}`)} />
        <AppText variant="caption">{t('settings.usage.footnote')}</AppText>
      </View>
    </View>
  );

  function renderDay(day: DailyUsage): ReactElement {
    const total = day[selectedMetric];
    return (
      <View accessible style={styles.row}>
        <AppText variant="label" style={styles.date}>
          {formatDate(day.date, 'dayMonth')}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(total / maxTotal) * 100}%` }]} />
        </View>
        <AppText variant="labelStrong" style={styles.total}>
          {formatNumber(total)}
        </AppText>
      </View>
    );
  }

  return (
    <RecordScreen title={t('settings.usage.title')}>
      <PagedList
        query={query}
        getKey={day => day.date}
        header={header}
        renderItem={renderDay}
        empty={
          <EmptyState
            icon={ChartColumn}
            title={t('settings.usage.empty.title')}
            message={t('settings.usage.empty.message')}
          />
        }
      />
    </RecordScreen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: 132 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  date: { minWidth: 56 },
  total: { minWidth: 48 },
  track: { flex: 1, borderRadius: radii.round, backgroundColor: colors.field },
  bar: { height: 12, borderRadius: radii.round, backgroundColor: colors.primary },
}));
