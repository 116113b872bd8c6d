import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/types';
import { ReportCaseReview } from '../queues/ReportCaseReview';
import { RecordScreen } from './RecordScreen';

export function ReportCaseScreen({ route, navigation }: ScreenProps<'ReportCase'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('moderation.queues.reports.title')}>
      <ReportCaseReview
        item={{ id: route.params.caseId }}
        onSettled={async () => navigation.goBack()}
      />
    </RecordScreen>
  );
}
