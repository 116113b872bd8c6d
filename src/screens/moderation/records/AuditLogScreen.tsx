import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryList } from './AuditEntryList';
import { RecordScreen } from './RecordScreen';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('moderation.audit.title')}>
      <AuditEntryList />
    </RecordScreen>
  );
}
