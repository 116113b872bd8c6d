import type { CommunityEvent } from '@carnation/contract';
import { useTranslation } from 'react-i18next';
import { useSetAttendance } from '@/api/events';
import { useFormat } from '@/hooks/useFormat';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import { isEventOpen } from './isEventOpen';

interface Attendance {
  isOpen: boolean;
  isGoing: boolean;
  countLabel: string;
  setAttendance: (state: 'going' | 'declined') => void;
}

export function useAttendance(event: CommunityEvent): Attendance {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const requireApproval = useRequireApproval();
  const mutation = useSetAttendance();
  const { id, attendeeCount: count } = event;
  const isOpen = isEventOpen(event);
  return {
    isOpen,
    isGoing: event.attendanceState === 'going',
    countLabel: t(isOpen ? 'events.goingCount' : 'events.joinedCount', {
      count,
      amount: formatCount(count),
    }),
    setAttendance: state => requireApproval(() => mutation.mutate({ id, state })),
  };
}
