import type { NearbyMember } from '@carnation/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** Beyond this distance, the city says more than the number. */
const MAX_NEARBY_DISTANCE_KM = 100;

interface LocationLabels {
  city: string;
  /** Empty when the distance is withheld or large. */
  distance: string;
}

export function useLocationLabels({
  cityName,
  distanceKm,
  isVisiting,
}: NearbyMember): LocationLabels {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const isNearby = distanceKm !== null && distanceKm <= MAX_NEARBY_DISTANCE_KM;
  return {
    city: isVisiting ? t('members.visitingCity', { city: cityName }) : cityName,
    distance: isNearby ? t('members.distance', { distance: formatDistance(distanceKm) }) : '',
  };
}
