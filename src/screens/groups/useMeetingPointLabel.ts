import { getDistanceKm, type Coordinates } from '@carnation/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

export interface MeetingPoint {
  lat?: number | null;
  lng?: number | null;
}

/** Describes a meeting point by its distance from the centre of `city`. */
export function useMeetingPointLabel(
  city: Coordinates | null | undefined,
  { lat = null, lng = null }: MeetingPoint,
): string | undefined {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  if (!city || lat === null || lng === null) {
    return undefined;
  }
  const distanceKm = Math.round(getDistanceKm(city, { lat, lng }));
  return distanceKm === 0
    ? t('groups.meetingPoint.cityCenter')
    : t('groups.meetingPoint.distance', { distance: formatDistance(distanceKm) });
}
