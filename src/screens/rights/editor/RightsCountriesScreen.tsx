import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryList } from '@/components/CountryList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';

export function RightsCountriesScreen({
  navigation,
}: ScreenProps<'RightsCountries'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('rights.editor.title')} />}>
      <CountryList onSelect={countryCode => navigation.navigate('RightsForm', { countryCode })} />
    </Screen>
  );
}
