import type { ImageProps } from 'expo-image';
import type { Photo } from '@carnation/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme';
import { IconButton } from './IconButton';
import { QueuedModal } from './QueuedModal';
import { RemotePhoto } from './RemotePhoto';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps extends Pick<ImageProps, 'cachePolicy'> {
  /** The viewer is open while this is not null. */
  photo: Photo | null;
  /** The accessible description of the photo. */
  label?: string;
  onClose: () => void;
}

export function PhotoViewer({
  photo,
  label,
  cachePolicy,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (!photo) {
    return null;
  }
  return (
    <QueuedModal label={t('common.photo')} onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <Animated.View entering={FadeIn.duration(150)} style={styles.backdrop}>
        <ZoomableView key={photo.id} aspectRatio={photo.width / photo.height}>
          <RemotePhoto
            photo={photo}
            label={label || t('common.photo')}
            cachePolicy={cachePolicy}
            contentFit="contain"
            style={styles.photo}
          />
        </ZoomableView>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="translucent"
          onPress={onClose}
          style={[styles.closeButton, { top }]}
        />
      </Animated.View>
    </QueuedModal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackdrop },
  photo: { flex: 1 },
  closeButton: { position: 'absolute', start: spacing.lg, marginTop: spacing.sm },
}));
