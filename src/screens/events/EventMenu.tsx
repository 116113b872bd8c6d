import type { CommunityEvent, ReportTarget } from '@carnation/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelEvent } from '@/api/events';
import { useMe } from '@/api/me';
import type { MenuAction } from '@/components/ActionMenu';
import { confirmAction } from '@/components/confirmAction';
import { isEventOpen } from '@/components/events/isEventOpen';
import { MenuButton } from '@/components/MenuButton';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { isolateBidiText } from '@/utils/formatUserText';

export function EventMenu({ event }: { event: CommunityEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const viewerId = useMe().id;
  const cancelEvent = useCancelEvent();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const { id } = event;
  const canEdit = event.canManage && isEventOpen(event);
  const isOwn = event.creator ? event.creator.id === viewerId : event.canManage;

  const createCancelAction = (label: string, includesLaterDates: boolean): MenuAction => ({
    label,
    icon: CalendarX,
    isDestructive: true,
    async onPress() {
      const isConfirmed = await confirmAction({
        title: t('events.cancel.title', { title: isolateBidiText(event.title) }),
        message: t('events.cancel.message'),
        confirmLabel: label,
        cancelLabel: t('events.cancel.keep'),
        isDestructive: true,
      });
      if (isConfirmed) {
        cancelEvent.mutate({ id, includesLaterDates });
      }
    },
  });
  const actions = [
    canEdit && {
      label: t('events.form.editTitle'),
      icon: Pencil,
      onPress: () => navigation.navigate('EventForm', { eventId: id }),
    },
    canEdit &&
      createCancelAction(t(`events.cancel.${event.seriesId ? 'thisDate' : 'event'}`), false),
    canEdit && event.hasLaterDates && createCancelAction(t('events.cancel.laterDates'), true),
    !isOwn && {
      label: t('events.detail.report'),
      icon: Flag,
      onPress: () => setReportTarget({ targetType: 'event', targetId: id }),
    },
  ];

  return (
    <>
      <MenuButton title={t('events.detail.title')} actions={actions} />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
