import type { Photo } from '@carnation/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from 'react-native-reanimated';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PhotoPreview } from '@/components/PhotoPreview';
import { RemotePhoto } from '@/components/RemotePhoto';
import type { LocalPhoto } from '@/services/photoPicker';
import { createStyles } from '@/theme';

/** Fits a bubble on a screen of 320 pt. */
export const PHOTO_WIDTH = 220;
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 1.8;

function getHeight({ width, height }: Photo | LocalPhoto): number {
  return Math.round(PHOTO_WIDTH / clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO));
}

interface MessagePhotoProps {
  photo: Photo;
  /** A covered photo is not downloaded until it is tapped. */
  isCovered: boolean;
  onOpen: (photo: Photo) => void;
  onLongPress: () => void;
}

/** Chat photos stay out of the disk cache, so that an unsent or expired one leaves no file behind. */
export function MessagePhoto({
  photo,
  isCovered,
  onOpen,
  onLongPress,
}: MessagePhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const height = getHeight(photo);
  return isCovered && !isRevealed ? (
    <AppPressable
      onPress={() => setIsRevealed(true)}
      onLongPress={onLongPress}
      style={[styles.photo, styles.cover, { minHeight: height }]}
    >
      <Icon icon={EyeOff} size={28} tone="secondary" />
      <AppText variant="labelStrong" isCentered>
        {t('chat.message.coveredPhoto')}
      </AppText>
      <AppText variant="caption">{t('chat.message.coveredPhotoHint')}</AppText>
    </AppPressable>
  ) : (
    <AppPressable
      aria-label={t('chat.message.openPhoto')}
      onPress={() => onOpen(photo)}
      onLongPress={onLongPress}
    >
      <RemotePhoto
        photo={photo}
        size="thumbnail"
        cachePolicy="memory"
        style={[styles.photo, { height }]}
      />
    </AppPressable>
  );
}

export function PendingPhoto({ photo }: { photo: LocalPhoto }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PhotoPreview
      uri={photo.uri}
      label={t('common.photo')}
      style={[styles.photo, { height: getHeight(photo) }]}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  photo: { width: PHOTO_WIDTH, borderRadius: radii.search },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.background,
  },
}));
