import {
  ACTIVITIES,
  MAX_PRESENCE_HOURS,
  type Activity,
  type City,
  type Coordinates,
} from '@carnation/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetPresence } from '@/api/map';
import { useHighRiskCountry } from '@/api/rights';
import { Button } from '@/components/Button';
import { ChipSelect } from '@/components/ChipSelect';
import { confirmAction } from '@/components/confirmAction';
import { PositionField } from '@/components/map/PositionField';
import { SliderField } from '@/components/SliderField';
import { ACTIVITY_ICONS } from './pinIcons';

interface ShowMeFormProps {
  city: City;
  initialPosition: Coordinates;
  onDone: () => void;
}

export function ShowMeForm({ city, initialPosition, onDone }: ShowMeFormProps): ReactElement {
  const { t } = useTranslation();
  const setPresence = useSetPresence();
  const highRiskCountry = useHighRiskCountry(city.countryCode);
  const [activity, setActivity] = useState<Activity>('coffee');
  const [durationHours, setDurationHours] = useState(1);
  const [position, setPosition] = useState(initialPosition);

  async function submitPresence(): Promise<void> {
    const isConfirmed =
      !highRiskCountry ||
      (await confirmAction({
        title: t('map.showMe.riskTitle', { country: highRiskCountry.countryName }),
        message: t('map.showMe.riskMessage'),
        confirmLabel: t('map.showMe.riskConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await setPresence.mutateAsync({ activity, durationHours, ...position });
      onDone();
    }
  }

  return (
    <>
      <ChipSelect
        label={t('map.showMe.activity')}
        options={ACTIVITIES.map(value => ({
          value,
          label: t(`map.activities.${value}`),
          icon: ACTIVITY_ICONS[value],
        }))}
        value={activity}
        onChange={setActivity}
      />
      <SliderField
        label={t('map.showMe.duration')}
        value={durationHours}
        valueLabel={t('map.showMe.hours', { count: durationHours })}
        min={1}
        max={MAX_PRESENCE_HOURS}
        onChange={setDurationHours}
      />
      <PositionField
        label={t('map.showMe.spot')}
        hint={t('map.showMe.spotHint')}
        city={city}
        value={position}
        onChange={setPosition}
      />
      <Button
        label={t('map.showMe.submit')}
        isLoading={setPresence.isPending}
        onPress={submitPresence}
      />
    </>
  );
}
