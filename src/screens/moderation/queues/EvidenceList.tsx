import type { CaseReport, Evidence } from '@carnation/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { UserText } from '@/components/UserText';
import { useFormat } from '@/hooks/useFormat';
import { ReviewPhoto } from './ReviewPhoto';

/** Returns each distinct version of the target under its key, oldest first. */
function groupVersions(reports: CaseReport[]): [string, Evidence[]][] {
  const entries = [...reports]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map(
      ({ evidence }) =>
        [
          JSON.stringify(evidence.map(({ title, text, photo }) => [title, text, photo?.id])),
          evidence,
        ] as const,
    );
  return [...new Map(entries)];
}

export function EvidenceList({ reports }: { reports: CaseReport[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      {groupVersions(reports).map(([key, evidence], versionIndex) => (
        <Fragment key={key}>
          <AppText role="heading" aria-level={3} variant="overline">
            {t(
              versionIndex === 0 ? 'moderation.cases.evidence' : 'moderation.cases.changedEvidence',
            )}
          </AppText>
          {evidence.map(({ title, text, photo, publishedAt }, index) => (
            <Card key={index} variant="filled">
              {!!title && <UserText variant="subheading">{title}</UserText>}
              {!!text && <UserText>{text}</UserText>}
              {photo && <ReviewPhoto photo={photo} label={t('moderation.cases.evidencePhoto')} />}
              {!!publishedAt && (
                <AppText variant="caption">{formatDate(publishedAt, 'dateTime')}</AppText>
              )}
            </Card>
          ))}
        </Fragment>
      ))}
    </>
  );
}
