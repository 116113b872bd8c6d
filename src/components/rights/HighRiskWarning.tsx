import { getRightsTexts, summarizeLegalSituation } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useHighRiskCountry } from '@/api/rights';
import { useAcknowledgedCountries } from '@/hooks/useAcknowledgedCountries';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Banner } from '../Banner';

interface HighRiskWarningProps {
  countryCode: string | null | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Warns a member who browses a high-risk country, until they dismiss it or its arrival warning. */
export function HighRiskWarning({ countryCode, style }: HighRiskWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const country = useHighRiskCountry(countryCode);
  const arrivalCodes = useAcknowledgedCountries('arrival').countryCodes;
  const { countryCodes, setCountryCodes } = useAcknowledgedCountries('browsing');
  if (
    !country ||
    !countryCodes ||
    !arrivalCodes ||
    [...countryCodes, ...arrivalCodes].includes(country.countryCode)
  ) {
    return null;
  }
  return (
    <Banner
      variant="warning"
      title={t('rights.warning.title', { country: country.countryName })}
      message={summarizeLegalSituation(country, getRightsTexts(language))}
      action={{
        label: t('rights.warning.readRights'),
        onPress: () => navigation.navigate('Rights', { countryCode: country.countryCode }),
      }}
      onDismiss={() => setCountryCodes([...countryCodes, country.countryCode])}
      style={style}
    />
  );
}
