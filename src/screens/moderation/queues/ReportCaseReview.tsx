import { URGENT_REPORT_REASONS, type CaseReport, type ReportCase } from '@carnation/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportCase } from '@/api/moderation';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { QueryFallback } from '@/components/QueryView';
import { UserText } from '@/components/UserText';
import { useFormat } from '@/hooks/useFormat';
import { isolateBidiText } from '@/utils/formatUserText';
import { BadgeRow } from '../BadgeRow';
import { DetailPane } from './DetailPane';
import { EvidenceList } from './EvidenceList';
import { MemberHistoryLink } from './MemberHistoryLink';
import type { QueueDetailProps } from './QueueView';
import { ReportCaseButtons } from './ReportCaseButtons';

function ReportCard({
  report: { reason, note, reporter, createdAt },
}: {
  report: CaseReport;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const name = isolateBidiText(reporter?.displayName ?? t('moderation.deletedMember'));
  return (
    <Card>
      <AppText
        variant="bodyStrong"
        tone={URGENT_REPORT_REASONS.includes(reason) ? 'danger' : 'default'}
      >
        {t(`reports.reasons.${reason}`)}
      </AppText>
      {!!note && <UserText>{note}</UserText>}
      <AppText variant="caption">
        {t('moderation.cases.reportedBy', { name, time: formatRelativeTime(createdAt) })}
      </AppText>
    </Card>
  );
}

export function ReportCaseReview({
  item,
  onSettled,
}: QueueDetailProps<Pick<ReportCase, 'id'>>): ReactElement {
  const { t } = useTranslation();
  const query = useReportCase(item.id);
  if (!query.data) {
    return <QueryFallback query={query} skeleton="cards" />;
  }
  const { targetType, state, isUrgent, hidden, owner, hasOwner, reports, reportCount } = query.data;
  return (
    <DetailPane
      actions={
        <ReportCaseButtons
          item={query.data}
          onSettled={async () => {
            await Promise.all([onSettled(), query.refetch()]);
          }}
        />
      }
    >
      <BadgeRow>
        <AppText role="heading" aria-level={2} variant="title">
          {t(`moderation.cases.targets.${targetType}`)}
        </AppText>
        {state !== 'open' && <Badge label={t(`moderation.cases.states.${state}`)} />}
        {isUrgent && <Badge tint="danger" icon={Siren} label={t('moderation.urgent')} />}
        {hidden && (
          <Badge
            tint="warning"
            icon={EyeOff}
            label={t(
              targetType === 'message'
                ? 'moderation.cases.senderHidden'
                : 'moderation.cases.hidden',
            )}
          />
        )}
      </BadgeRow>
      {owner && <MemberHistoryLink member={owner} />}
      {!owner && hasOwner && (
        <AppText variant="caption">{t('moderation.cases.ownerWithheld')}</AppText>
      )}
      <EvidenceList reports={reports} />
      <AppText role="heading" aria-level={3} variant="overline">
        {t('moderation.cases.reportCount', { count: reportCount })}
      </AppText>
      {reports.map(report => (
        <ReportCard key={report.id} report={report} />
      ))}
    </DetailPane>
  );
}
