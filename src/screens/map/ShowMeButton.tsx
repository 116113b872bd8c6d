import {
  CITY_RADIUS_KM,
  getDistanceKm,
  roundPinPosition,
  type City,
  type Coordinates,
} from '@carnation/contract';
import Hand from 'lucide-react-native/icons/hand';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import { getDefaultCamera } from '@/services/map/coverage';
import { ShowMeForm } from './ShowMeForm';

export function ShowMeButton({ city }: { city: City }): ReactElement {
  const { t } = useTranslation();
  const { isProtected } = useMe();
  const requireApproval = useRequireApproval();
  const { permissionStatus, requestPermission, requestPosition } = useDeviceLocation();
  const [isLocating, setIsLocating] = useState(false);
  const [initialPosition, setInitialPosition] = useState<Coordinates | null>(null);
  const isDenied = permissionStatus === 'denied' || permissionStatus === 'blocked';
  const closeForm = (): void => setInitialPosition(null);

  async function openForm(): Promise<void> {
    setIsLocating(true);
    const position = await requestPosition().finally(() => setIsLocating(false));
    if (position) {
      // A protected member's pin never defaults to where they really are.
      const isUsable = !isProtected && getDistanceKm(city, position) < CITY_RADIUS_KM;
      setInitialPosition(roundPinPosition(isUsable ? position : getDefaultCamera(city).center));
    }
  }

  return (
    <>
      {isDenied && (
        <Banner
          message={t('map.showMe.locationDenied')}
          action={{ label: t('map.showMe.allowLocation'), onPress: requestPermission }}
        />
      )}
      <Button
        icon={Hand}
        label={t('map.showMe.title')}
        isDisabled={isDenied}
        isLoading={isLocating}
        onPress={() => requireApproval(openForm)}
      />
      <Sheet isOpen={!!initialPosition} onClose={closeForm} title={t('map.showMe.title')}>
        {initialPosition && (
          <ShowMeForm city={city} initialPosition={initialPosition} onDone={closeForm} />
        )}
      </Sheet>
    </>
  );
}
