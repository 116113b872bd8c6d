import type { Coordinates } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { confirmAction } from '@/components/confirmAction';
import { PositionField } from '@/components/map/PositionField';

interface PostPositionFieldProps {
  value: Coordinates | null;
  onChange: (position: Coordinates | null) => void;
}

export function PostPositionField({
  value,
  onChange,
}: PostPositionFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { currentCity, isProtected } = useMe();

  async function attachPosition(position: Coordinates): Promise<void> {
    const warning = {
      title: t('feed.composer.positionWarningTitle'),
      message: t('feed.composer.positionWarningMessage'),
      confirmLabel: t('map.position.confirm'),
      isDestructive: true,
    };
    if (!isProtected || (await confirmAction(warning))) {
      onChange(position);
    }
  }

  return (
    currentCity && (
      <PositionField
        label={t('feed.composer.position')}
        hint={t('feed.composer.positionHint')}
        city={currentCity}
        value={value}
        onChange={attachPosition}
        onClear={() => onChange(null)}
      />
    )
  );
}
