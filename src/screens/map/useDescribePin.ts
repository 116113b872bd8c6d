import type { Pin } from '@carnation/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** Times are shown in `timeZone`, the zone of the city on view. */
export function useDescribePin(
  timeZone: string,
): (pin: Pin) => { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatDate, formatRelativeTime, formatTime } = useFormat();
  return pin => {
    switch (pin.type) {
      case 'member':
        return {
          title: pin.member.displayName,
          subtitle: t('map.pins.member', {
            activity: t(`map.activities.${pin.activity}`),
            time: formatTime(pin.expiresAt, timeZone),
          }),
        };
      case 'group':
        return { title: pin.name, subtitle: t('map.pins.group', { count: pin.memberCount }) };
      case 'post':
        return {
          title: pin.excerpt || t('common.photo'),
          subtitle: t('map.pins.post', { time: formatRelativeTime(pin.createdAt) }),
        };
      case 'event':
        return {
          title: pin.title,
          subtitle: `${formatDate(pin.startAt, 'dateTime', timeZone)} · ${pin.venue}`,
        };
    }
  };
}
