import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';

const DOCUMENT_IDS = ['terms', 'privacy'] as const;

export function SubscriptionTerms(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View>
      <AppText variant="caption" isCentered>
        {t('premium.termsSummary')}
      </AppText>
      <View style={styles.links}>
        {DOCUMENT_IDS.map(documentId => (
          <Button
            key={documentId}
            variant="text"
            size="small"
            label={t(`premium.documents.${documentId}`)}
            onPress={() => navigation.navigate('LegalDocument', { documentId })}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
