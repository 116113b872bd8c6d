import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LegalLinks } from '@/components/LegalLinks';

const DOCUMENT_IDS = ['terms', 'privacy'] as const;

export function SubscriptionTerms(): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <AppText variant="caption" isCentered>
        {t('premium.termsSummary')}
      </AppText>
      <LegalLinks documentIds={DOCUMENT_IDS} />
    </View>
  );
}
