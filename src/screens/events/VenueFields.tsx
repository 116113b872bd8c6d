import { MAX_EVENT_VENUE_LENGTH, type City } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityField } from '@/components/CityField';
import { FormTextField } from '@/components/FormTextField';
import { PositionField } from '@/components/map/PositionField';
import type { EventFormControl } from './eventFormSchema';
import { HighRiskBanner } from './HighRiskBanner';

export function VenueFields({ control }: { control: EventFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field: city } = useController({ control, name: 'city' });
  const { field: position, fieldState } = useController({ control, name: 'position' });

  function selectCity(selectedCity: City): void {
    if (selectedCity.id !== city.value.id) {
      city.onChange(selectedCity);
      position.onChange(null);
    }
  }

  return (
    <>
      <CityField label={t('events.form.city')} cityId={city.value.id} onChange={selectCity} />
      <HighRiskBanner city={city.value} />
      <FormTextField
        control={control}
        name="venue"
        label={t('events.form.venue')}
        hint={t('events.form.venueHint')}
        characterLimit={MAX_EVENT_VENUE_LENGTH}
      />
      <PositionField
        label={t('events.form.position')}
        city={city.value}
        value={position.value}
        onChange={position.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}
