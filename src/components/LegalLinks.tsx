import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { Button } from './Button';

interface LegalLinksProps {
  documentIds: readonly ('terms' | 'rules' | 'privacy')[];
  style?: StyleProp<ViewStyle>;
}

export function LegalLinks({ documentIds, style }: LegalLinksProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.links, style]}>
      {documentIds.map(documentId => (
        <Button
          key={documentId}
          variant="text"
          size="small"
          label={t(`onboarding.consent.documents.${documentId}`)}
          onPress={() => navigation.navigate('LegalDocument', { documentId })}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
