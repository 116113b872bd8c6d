import { canDeletePhoto } from '@carnation/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageUp from 'lucide-react-native/icons/image-up';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { ActionMenu } from '@/components/ActionMenu';
import type { PhotoEditor } from './usePhotoEditor';

interface PhotoMenuProps {
  editor: PhotoEditor;
  index: number;
  isOpen: boolean;
  onClose: () => void;
  onReplace: () => void;
}

export function PhotoMenu({
  editor,
  index,
  onReplace,
  ...menuProps
}: PhotoMenuProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = useMe();
  const { slots, movePhoto, deletePhoto } = editor;
  const photo = slots[index]?.replacement ?? slots[index]?.photo;
  return (
    <ActionMenu
      {...menuProps}
      title={t('profile.photos.menuTitle', { position: index + 1 })}
      actions={[
        { label: t('profile.photos.replace'), icon: ImageUp, onPress: onReplace },
        index > 0 && {
          label: t('profile.photos.makePrimary'),
          icon: Star,
          onPress: () => movePhoto(index, 0),
        },
        index > 1 && {
          label: t('profile.photos.moveEarlier'),
          icon: ArrowUp,
          onPress: () => movePhoto(index, index - 1),
        },
        index < slots.length - 1 && {
          label: t('profile.photos.moveLater'),
          icon: ArrowDown,
          onPress: () => movePhoto(index, index + 1),
        },
        photo &&
          canDeletePhoto(photos, photo) && {
            label: photo.replacesPhotoId
              ? t('profile.photos.deleteReplacement')
              : t('profile.photos.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => deletePhoto(photo),
          },
      ]}
    />
  );
}
