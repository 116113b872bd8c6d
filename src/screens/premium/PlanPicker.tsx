import type { PlanId } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useFormat } from '@/hooks/useFormat';
import type { Plan } from '@/services/billing';
import { createStyles } from '@/theme';

const MONTH_COUNTS: Partial<Record<PlanId, number>> = { '3m': 3, '12m': 12 };
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;
const MAX_TWO_COLUMN_PRICE_LENGTH = 8;

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCurrency } = useFormat();
  const isSingleColumn =
    useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ||
    plans.some(plan => plan.displayPrice.length > MAX_TWO_COLUMN_PRICE_LENGTH);

  function getCaption({ id, price, currency }: Plan): string {
    const monthCount = MONTH_COUNTS[id];
    return monthCount && price
      ? t('premium.monthlyPrice', { price: formatCurrency(price / monthCount, currency) })
      : t(`premium.plans.${id}.billing`);
  }

  return (
    <View role="radiogroup" aria-label={t('premium.choosePlan')} style={styles.grid}>
      {plans.map(plan => (
        <Card
          key={plan.id}
          role="radio"
          aria-checked={plan.id === selectedId}
          variant={plan.id === selectedId ? 'selected' : 'outlined'}
          onPress={() => onSelect(plan.id)}
          style={[styles.card, isSingleColumn && styles.fullWidth]}
        >
          <AppText variant="labelStrong">{t(`premium.plans.${plan.id}.name`)}</AppText>
          <AppText variant="title">{plan.displayPrice}</AppText>
          <AppText variant="caption">{getCaption(plan)}</AppText>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: '40%', gap: spacing.xxs },
  fullWidth: { flexBasis: '100%' },
}));
