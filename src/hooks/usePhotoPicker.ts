import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionMenu } from '@/components/ActionMenu';
import { showNotice } from '@/components/notices';
import { withSystemDialog } from '@/services/appLock/backgroundLock';
import { PhotoPickerError, type LocalPhoto, type PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesContext';
import { getErrorMessage } from '@/utils/errorMessage';

export interface PhotoPickerControls {
  /** Opens the menu that offers the gallery and the camera. */
  openMenu(): void;
  /** Render `<ActionMenu {...menuProps} />` once. */
  menuProps: ComponentProps<typeof ActionMenu>;
}

/** Calls `onPick` with a photo from the gallery or the camera. A picker failure shows a notice. */
export function usePhotoPicker(onPick: (photo: LocalPhoto) => unknown): PhotoPickerControls {
  const { t } = useTranslation();
  const { photoPicker, location } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function showPickerError(error: unknown): null {
    const isDenied = error instanceof PhotoPickerError && error.code === 'permission_denied';
    const action = { label: t('profile.openSettings'), onPress: location.openSystemSettings };
    showNotice(getErrorMessage(error), {
      variant: 'danger',
      action: isDenied ? action : undefined,
    });
    return null;
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const photo = await withSystemDialog(() => photoPicker.pickPhoto(source)).catch(
      showPickerError,
    );
    if (photo !== null) {
      onPick(photo);
    }
  }

  return {
    openMenu: () => setIsOpen(true),
    menuProps: {
      isOpen,
      onClose: () => setIsOpen(false),
      title: t('profile.picker.title'),
      actions: [
        { label: t('profile.picker.gallery'), icon: Images, onPress: () => pickPhoto('gallery') },
        { label: t('profile.picker.camera'), icon: Camera, onPress: () => pickPhoto('camera') },
      ],
    },
  };
}
