import {
  COMING_OUT_GROUP_ID,
  type ReportCaseDetail,
  type ReportTargetType,
} from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecision } from '@/api/moderation';
import { BanButton } from '../decisions/BanButton';
import { DecisionButton } from '../decisions/DecisionButton';
import type { ReasonPrompt } from '../decisions/ReasonSheet';
import type { QueueDetailProps } from './QueueView';

export function ReportCaseButtons({
  item: { id, reportCount, targetType, targetId, hasOwner },
  onSettled,
}: QueueDetailProps<ReportCaseDetail>): ReactElement {
  const { t } = useTranslation();
  const dismissal = useDecision('dismissReportCase');
  const removal = useDecision('removeReportedTarget');
  const ban = useDecision('banReportedMember');
  const isProfile = targetType === 'user';
  const removalPrompts: Partial<Record<ReportTargetType, ReasonPrompt>> = {
    user: {
      title: t('moderation.review.rejectProfile'),
      message: t('moderation.cases.rejectProfileMessage'),
      presetGroup: 'profile',
    },
    photo: {
      title: t('moderation.cases.removePhoto'),
      message: t('moderation.cases.removePhotoMessage'),
      presetGroup: 'photo',
    },
  };
  return (
    <>
      <DecisionButton
        label={t('moderation.cases.dismiss')}
        variant="neutral"
        confirmation={{
          title: t('moderation.cases.dismissTitle'),
          message: t('moderation.cases.dismissMessage'),
          confirmLabel: t('moderation.cases.dismissConfirm'),
        }}
        successMessage={t('moderation.cases.dismissed')}
        onDecide={() => dismissal.mutateAsync({ id, reportCount })}
        onSettled={onSettled}
      />
      {targetId !== COMING_OUT_GROUP_ID && (
        <DecisionButton
          label={t(isProfile ? 'moderation.review.reject' : 'common.remove')}
          variant="outline"
          reasonPrompt={removalPrompts[targetType]}
          confirmation={{
            title: t('moderation.cases.removeTitle'),
            message: t('moderation.cases.removeMessage'),
            confirmLabel: t('moderation.cases.removeConfirm'),
            isDestructive: true,
          }}
          successMessage={t(
            isProfile ? 'moderation.review.profileRejected' : 'moderation.cases.removed',
          )}
          onDecide={reason => removal.mutateAsync({ id, reportCount, reason: reason || undefined })}
          onSettled={onSettled}
        />
      )}
      {hasOwner && (
        <BanButton
          message={t(isProfile ? 'moderation.members.banMessage' : 'moderation.cases.banMessage')}
          onDecide={reason => ban.mutateAsync({ id, reportCount, reason })}
          onSettled={onSettled}
        />
      )}
    </>
  );
}
