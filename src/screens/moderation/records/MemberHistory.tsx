import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useDecision, useMemberReportCases, useModeratedMember } from '@/api/moderation';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryView';
import { RadioChipRow } from '@/components/RadioChipRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { BanButton } from '../decisions/BanButton';
import { DecisionBar } from '../decisions/DecisionBar';
import { UnbanButton } from '../decisions/UnbanButton';
import { ReportCaseRow } from '../queues/ReportCaseRow';
import { AuditEntryList } from './AuditEntryList';
import { MemberOverview } from './MemberOverview';

export function MemberHistory({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const query = useModeratedMember(memberId);
  const reportCases = useMemberReportCases(memberId);
  const ban = useDecision('banMember');
  const unban = useDecision('unbanMember');
  const [areDecisionsShown, setAreDecisionsShown] = useState(false);
  const member = query.data;
  if (!member) {
    return <QueryFallback query={query} skeleton="rows" />;
  }

  const header = (
    <>
      <MemberOverview member={member} />
      <RadioChipRow
        options={[
          { value: false, label: t('moderation.queues.reports.title') },
          { value: true, label: t('moderation.members.decisions') },
        ]}
        value={areDecisionsShown}
        onChange={setAreDecisionsShown}
      />
    </>
  );
  return (
    <>
      {areDecisionsShown ? (
        <AuditEntryList memberId={memberId} header={header} />
      ) : (
        <PagedList
          query={reportCases}
          header={header}
          onRefresh={query.refetch}
          getKey={reportCase => reportCase.id}
          renderItem={reportCase => (
            <ReportCaseRow
              reportCase={reportCase}
              onPress={
                reportCase.state === 'open'
                  ? () => navigation.push('ReportCase', { caseId: reportCase.id })
                  : undefined
              }
            />
          )}
          empty={<EmptyState icon={Flag} title={t('moderation.members.noReports')} />}
        />
      )}
      {memberId !== me.id && (
        <DecisionBar>
          {member.status === 'banned' ? (
            <UnbanButton
              onDecide={() => unban.mutateAsync({ memberId })}
              onSettled={query.refetch}
            />
          ) : (
            <BanButton
              message={t('moderation.members.banMessage')}
              onDecide={reason => ban.mutateAsync({ memberId, reason })}
              onSettled={query.refetch}
            />
          )}
        </DecisionBar>
      )}
    </>
  );
}
