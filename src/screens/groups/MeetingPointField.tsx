import type { Coordinates } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCity } from '@/api/cities';
import { useHighRiskCountry } from '@/api/rights';
import { Banner } from '@/components/Banner';
import { PositionField } from '@/components/map/PositionField';

interface MeetingPointFieldProps {
  cityId: string;
  value: { lat?: number | null; lng?: number | null };
  onChange: (position: Coordinates | null) => void;
}

export function MeetingPointField({
  cityId,
  value: { lat = null, lng = null },
  onChange,
}: MeetingPointFieldProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'groups.meetingPoint' });
  const city = useCity(cityId).data;
  const isHighRisk = !!useHighRiskCountry(city?.countryCode);
  return (
    <>
      {city && (
        <PositionField
          label={t('label')}
          hint={t('hint')}
          city={city}
          value={lat === null || lng === null ? null : { lat, lng }}
          onChange={onChange}
          onClear={() => onChange(null)}
        />
      )}
      {isHighRisk && <Banner variant="warning" message={t('highRiskWarning')} />}
    </>
  );
}
