import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/Checkbox';
import { LegalLinks } from '@/components/LegalLinks';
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
  const styles = useStyles();
  return (
    <>
      <LocationPermissionCard />
      <ConsentCheckbox name="hasAcceptedTerms" />
      <ConsentCheckbox name="hasConsentedToProcessing" />
      <LegalLinks documentIds={DOCUMENT_IDS} style={styles.links} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  links: { marginTop: -spacing.sm },
}));
