import type { AuditEntry } from '@carnation/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditEntries } from '@/api/moderation';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { UserText } from '@/components/UserText';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatDecisionReason } from '@/utils/decisionReasons';
import { isolateBidiText } from '@/utils/formatUserText';

function AuditEntryCard({
  entry,
  isMemberShown,
}: {
  entry: AuditEntry;
  isMemberShown: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const member = isMemberShown ? entry.member : null;
  const action = t(`moderation.audit.actions.${entry.action}`);
  const details = formatDecisionReason(t, entry.details);
  const moderatorName = isolateBidiText(
    entry.moderator?.displayName ?? t('moderation.deletedMember'),
  );
  return (
    <Card
      onPress={member ? () => navigation.push('MemberHistory', { memberId: member.id }) : undefined}
    >
      <AppText variant="bodyStrong">
        {member
          ? t('moderation.audit.actionWithMember', {
              action,
              name: isolateBidiText(member.displayName),
            })
          : action}
      </AppText>
      {!!details && <UserText>{details}</UserText>}
      <AppText variant="caption">
        {t('moderation.audit.byline', {
          name: moderatorName,
          time: formatDate(entry.createdAt, 'dateTime'),
        })}
      </AppText>
    </Card>
  );
}

interface AuditEntryListProps {
  /** Limits the list to the decisions about one member. */
  memberId?: string;
  header?: ReactElement;
}

export function AuditEntryList({ memberId, header }: AuditEntryListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useAuditEntries(memberId)}
      layout="cards"
      header={header}
      getKey={entry => entry.id}
      renderItem={entry => <AuditEntryCard entry={entry} isMemberShown={!memberId} />}
      empty={
        <EmptyState
          icon={ScrollText}
          title={t('moderation.audit.empty')}
          message={t('moderation.audit.emptyMessage')}
        />
      }
    />
  );
}
