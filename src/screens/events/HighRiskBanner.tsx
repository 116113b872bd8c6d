import type { City } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHighRiskCountry } from '@/api/rights';
import { Banner } from '@/components/Banner';

export function HighRiskBanner({ city }: { city: City }): ReactElement | null {
  const { t } = useTranslation();
  const country = useHighRiskCountry(city.countryCode);
  return country ? <Banner variant="warning" message={t('events.form.highRisk')} /> : null;
}
