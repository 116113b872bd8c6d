import type { Photo } from '@carnation/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsRtl } from '@/hooks/useIsRtl';
import { createStyles } from '@/theme';
import { AppPressable } from '../AppPressable';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PhotoViewer } from '../PhotoViewer';
import { RemotePhoto } from '../RemotePhoto';

const MIN_SWIPE_DISTANCE = 24;

interface CoverPhotosProps {
  photos: readonly Photo[];
  onPhotoChange?: (photo: Photo) => void;
}

/** Fills its parent with one of `photos`. A swipe or an arrow changes it, and a tap enlarges it. */
export function CoverPhotos({ photos, onPhotoChange }: CoverPhotosProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useIsRtl();
  const { top } = useSafeAreaInsets();
  const [selectedId, setSelectedId] = useState<string>();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photoIndex = Math.max(
    0,
    photos.findIndex(({ id }) => id === selectedId),
  );
  const photo = photos[photoIndex];

  function moveSelection(offset: number): void {
    const nextPhoto = photos[(photoIndex + offset + photos.length) % photos.length];
    if (nextPhoto) {
      setSelectedId(nextPhoto.id);
      onPhotoChange?.(nextPhoto);
    }
  }

  if (!photo) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon icon={UserRound} size={96} tone="primary" />
      </View>
    );
  }

  const label = t('members.profile.photoLabel', { position: photoIndex + 1, total: photos.length });
  const swipeGesture = Gesture.Pan()
    .enabled(photos.length > 1)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }) => moveSelection(translationX > 0 === isRtl ? 1 : -1));
  return (
    <>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <AppPressable
            aria-label={label}
            style={styles.fill}
            onPress={() => setIsViewerOpen(true)}
          >
            <RemotePhoto photo={photo} style={styles.fill} />
          </AppPressable>
        </View>
      </GestureDetector>
      {photos.length > 1 && (
        <>
          <View style={[styles.indicator, { top }]}>
            {photos.map(({ id }) => (
              <View key={id} style={[styles.segment, id === photo.id && styles.activeSegment]} />
            ))}
          </View>
          <IconButton
            icon={ChevronLeft}
            label={t('members.profile.previousPhoto')}
            variant="translucent"
            isDirectional
            style={styles.previousButton}
            onPress={() => moveSelection(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('members.profile.nextPhoto')}
            variant="translucent"
            isDirectional
            style={styles.nextButton}
            onPress={() => moveSelection(1)}
          />
        </>
      )}
      <PhotoViewer
        photo={isViewerOpen ? photo : null}
        label={label}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  fill: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    marginTop: 20,
    padding: 7,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  segment: {
    width: 6,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
    opacity: 0.6,
  },
  activeSegment: { width: 18, opacity: 1 },
  previousButton: { position: 'absolute', top: '44%', start: spacing.lg },
  nextButton: { position: 'absolute', top: '44%', end: spacing.lg },
}));
