import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { LocationPermissionCard } from './LocationPermissionCard';
import type { OnboardingValues } from './onboardingSchema';

type ConsentName = 'hasAcceptedTerms' | 'hasConsentedToProcessing';

const DOCUMENT_IDS = ['terms', 'rules', 'privacy'] as const;

function ConsentCheckbox({ name }: { name: ConsentName }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<OnboardingValues, ConsentName>({ name });
  return (
    <Checkbox
      label={t(`onboarding.consent.${name}`)}
      isChecked={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function ConsentStep(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <>
      <LocationPermissionCard />
      <ConsentCheckbox name="hasAcceptedTerms" />
      <ConsentCheckbox name="hasConsentedToProcessing" />
      <View style={styles.links}>
        {DOCUMENT_IDS.map(documentId => (
          <Button
            key={documentId}
            variant="text"
            size="small"
            label={t(`onboarding.consent.documents.${documentId}`)}
            onPress={() => navigation.navigate('LegalDocument', { documentId })}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
}));
