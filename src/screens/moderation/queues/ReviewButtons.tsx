import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton } from '../decisions/DecisionButton';

interface ReviewButtonsProps {
  subject: 'profile' | 'photo';
  onApprove: () => Promise<unknown>;
  onReject: (reason: string) => Promise<unknown>;
  onSettled: () => Promise<void>;
}

export function ReviewButtons({
  subject,
  onApprove,
  onReject,
  onSettled,
}: ReviewButtonsProps): ReactElement {
  const { t } = useTranslation();
  const title = t(
    subject === 'profile' ? 'moderation.review.rejectProfile' : 'moderation.review.rejectPhoto',
  );
  return (
    <>
      <DecisionButton
        label={t('moderation.review.reject')}
        variant="outline"
        icon={X}
        reasonPrompt={{ title, presetGroup: subject }}
        successMessage={t(`moderation.review.${subject}Rejected`)}
        onDecide={onReject}
        onSettled={onSettled}
      />
      <DecisionButton
        label={t('moderation.review.approve')}
        icon={Check}
        successMessage={t(`moderation.review.${subject}Approved`)}
        onDecide={onApprove}
        onSettled={onSettled}
      />
    </>
  );
}
