import { getLegalTexts, LEGAL_REVISION_DATE } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useOperator } from '@/api/settings';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MarkdownView } from '@/components/MarkdownView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/i18n/useLanguage';
import type { ScreenProps } from '@/navigation/types';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>): ReactElement {
  const { formatDate } = useFormat();
  const { documents, updatedLabel, operatorTitle } = getLegalTexts(useLanguage());
  const { title, body } = documents[route.params.documentId];
  const { data: operator } = useOperator();
  const operatorText = [operator?.name, operator?.contactEmail].filter(Boolean).join('\n');
  return (
    <Screen isScrollable offlineMessage={null} header={<ScreenHeader title={title} />}>
      <AppText variant="caption">{`${updatedLabel} · ${formatDate(LEGAL_REVISION_DATE)}`}</AppText>
      <MarkdownView>{body}</MarkdownView>
      {!!operatorText && (
        <Card variant="filled">
          <AppText role="heading" variant="subheading">
            {operatorTitle}
          </AppText>
          <AppText selectable>{operatorText}</AppText>
        </Card>
      )}
    </Screen>
  );
}
