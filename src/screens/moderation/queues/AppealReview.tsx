import type { QueuedAppeal } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecision } from '@/api/moderation';
import { QuotedText } from '@/components/QuotedText';
import { formatDecisionReason } from '@/utils/decisionReasons';
import { DecisionButton } from '../decisions/DecisionButton';
import { UnbanButton } from '../decisions/UnbanButton';
import { DetailPane } from './DetailPane';
import { MemberHistoryLink } from './MemberHistoryLink';
import type { QueueDetailProps } from './QueueView';

export function AppealReview({
  item: { id, text, member },
  onSettled,
}: QueueDetailProps<QueuedAppeal>): ReactElement {
  const { t } = useTranslation();
  const acceptance = useDecision('acceptAppeal');
  const refusal = useDecision('declineAppeal');
  return (
    <DetailPane
      actions={
        <>
          <DecisionButton
            label={t('moderation.appeals.decline')}
            variant="outline"
            reasonPrompt={{ title: t('moderation.appeals.declineTitle'), presetGroup: 'appeal' }}
            successMessage={t('moderation.appeals.declined')}
            onDecide={reason => refusal.mutateAsync({ id, reason })}
            onSettled={onSettled}
          />
          <UnbanButton onDecide={() => acceptance.mutateAsync({ id })} onSettled={onSettled} />
        </>
      }
    >
      <MemberHistoryLink member={member} />
      <QuotedText
        label={t('moderation.appeals.banReason')}
        text={formatDecisionReason(t, member.statusReason)}
        isTinted
      />
      <QuotedText label={t('moderation.appeals.text')} text={text} />
    </DetailPane>
  );
}
