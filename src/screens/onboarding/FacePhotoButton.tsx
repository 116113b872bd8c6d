import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonAction } from '@/components/Button';
import type { FacePhoto } from './useFacePhoto';

interface FacePhotoButtonProps extends ButtonAction {
  facePhoto: FacePhoto;
  isLoading?: boolean;
}

/** Opens the photo picker until a photo has passed the one-face check, then calls `onPress`. */
export function FacePhotoButton({ facePhoto, ...buttonProps }: FacePhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const { status, openMenu } = facePhoto;
  return status === 'oneFace' ? (
    <Button {...buttonProps} />
  ) : (
    <Button
      label={
        status === 'empty' ? t('onboarding.photo.choose') : t('onboarding.photo.chooseAnother')
      }
      isLoading={status === 'checking'}
      onPress={openMenu}
    />
  );
}
