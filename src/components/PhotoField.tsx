import type { Photo } from '@carnation/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoAttachment } from '@/hooks/usePhotoAttachment';
import { createStyles } from '@/theme';
import { ActionMenu } from './ActionMenu';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { PhotoPreview } from './PhotoPreview';

interface PhotoFieldProps {
  attachment: PhotoAttachment;
  /** The photo that the edited item already has. */
  savedPhoto: Photo | null;
  onRemoveSavedPhoto: () => void;
}

/** The optional photo of a form: a button to add one, or its preview. */
export function PhotoField({
  attachment,
  savedPhoto,
  onRemoveSavedPhoto,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = attachment.photo?.uri ?? savedPhoto?.url;
  return (
    <View>
      {uri ? (
        <>
          <PhotoPreview
            uri={uri}
            label={t('common.photo')}
            contentFit="contain"
            style={styles.preview}
          />
          <IconButton
            icon={X}
            variant="translucent"
            label={t('feed.composer.removePhoto')}
            style={styles.removeButton}
            onPress={attachment.photo ? attachment.removePhoto : onRemoveSavedPhoto}
          />
        </>
      ) : (
        <Button
          label={t('feed.composer.addPhoto')}
          icon={ImagePlus}
          variant="tinted"
          onPress={attachment.openMenu}
        />
      )}
      <ActionMenu {...attachment.menuProps} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  preview: { height: 200, borderRadius: radii.tile, backgroundColor: colors.field },
  removeButton: { position: 'absolute', top: spacing.sm, end: spacing.sm },
}));
