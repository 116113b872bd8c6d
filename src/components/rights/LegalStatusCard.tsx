import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHighRiskCountry, useRights } from '@/api/rights';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { AppPressable } from '../AppPressable';
import { QueryFallback } from '../QueryView';
import { LegalSituationPanel } from './LegalSituationPanel';

/** A country's legal situation, as a button that opens Rights. */
export function LegalStatusCard({ countryCode }: { countryCode: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rights = useRights(countryCode);
  const highRiskCountry = useHighRiskCountry(countryCode);
  const situation = rights.data?.statusFlags ?? highRiskCountry;
  if (!situation) {
    return <QueryFallback query={rights} skeleton="text" isPadded={false} />;
  }
  return (
    <AppPressable onPress={() => navigation.navigate('Rights', { countryCode })}>
      <LegalSituationPanel
        situation={situation}
        note={rights.data?.note}
        caption={t('rights.warning.readRights')}
        hasChevron
      />
    </AppPressable>
  );
}
