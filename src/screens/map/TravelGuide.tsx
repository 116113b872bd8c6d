import type { City } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { LegalStatusCard } from '@/components/rights/LegalStatusCard';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

const CLOCK_INTERVAL_MS = 10_000;

export function TravelGuide({ city }: { city: City }): ReactElement {
  const { t } = useTranslation();
  const time = useFormat().formatTime(new Date(useNow(CLOCK_INTERVAL_MS)), city.timeZone);
  return (
    <>
      <AppText tone="secondary">{t('map.guide.localTime', { time })}</AppText>
      <LegalStatusCard countryCode={city.countryCode} />
    </>
  );
}
