import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/types';
import { useScreenExit } from '@/navigation/useScreenExit';
import { ReportCaseReview } from '../queues/ReportCaseReview';
import { RecordScreen } from './RecordScreen';

export function ReportCaseScreen({ route }: ScreenProps<'ReportCase'>): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  return (
    <RecordScreen title={t('moderation.queues.reports.title')}>
      <ReportCaseReview item={{ id: route.params.caseId }} onSettled={async () => closeScreen()} />
    </RecordScreen>
  );
}
