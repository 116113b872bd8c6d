import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/types';
import { MemberHistory } from './MemberHistory';
import { RecordScreen } from './RecordScreen';

export function MemberHistoryScreen({ route }: ScreenProps<'MemberHistory'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('moderation.members.history')}>
      <MemberHistory memberId={route.params.memberId} />
    </RecordScreen>
  );
}
