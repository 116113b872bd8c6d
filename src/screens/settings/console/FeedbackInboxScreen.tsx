import type { Feedback } from '@carnation/contract';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedbackInbox, useUpdateFeedback } from '@/api/settings';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { RadioChipRow } from '@/components/RadioChipRow';
import { UserText } from '@/components/UserText';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { RecordScreen } from '../../moderation/records/RecordScreen';
import { DiagnosticsCard } from '../DiagnosticsCard';

const FILTERS = ['open', 'resolved'] as const;

function FeedbackCard({ feedback }: { feedback: Feedback }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const updateFeedback = useUpdateFeedback();
  const { id, isResolved, diagnostics } = feedback;
  return (
    <Card>
      <ListRow
        title={feedback.displayName}
        subtitle={formatDate(feedback.createdAt, 'dateTime')}
        isPadded={false}
        hasChevron
        onPress={() => navigation.push('MemberHistory', { memberId: feedback.userId })}
      />
      <UserText>{feedback.text}</UserText>
      {diagnostics && (
        <DiagnosticsCard label={t('settings.feedback.diagnostics')} diagnostics={diagnostics} />
      )}
      <Button
        size="small"
        variant={isResolved ? 'neutral' : 'success'}
        icon={isResolved ? Undo2 : Check}
        label={isResolved ? t('settings.inbox.reopen') : t('settings.inbox.resolve')}
        onPress={() => updateFeedback.mutateAsync({ id, isResolved: !isResolved })}
      />
    </Card>
  );
}

export function FeedbackInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const query = useFeedbackInbox(filter === 'resolved');
  return (
    <RecordScreen title={t('settings.inbox.title')}>
      <PagedList
        query={query}
        layout="cards"
        getKey={feedback => feedback.id}
        header={
          <RadioChipRow
            options={FILTERS.map(value => ({ value, label: t(`settings.inbox.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={feedback => <FeedbackCard feedback={feedback} />}
        empty={
          <EmptyState
            icon={Inbox}
            title={t(`settings.inbox.empty.${filter}.title`)}
            message={t(`settings.inbox.empty.${filter}.message`)}
          />
        }
      />
    </RecordScreen>
  );
}
