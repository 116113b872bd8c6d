import type { Photo } from '@carnation/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '@/components/AppPressable';
import { PhotoViewer } from '@/components/PhotoViewer';
import { RemotePhoto } from '@/components/RemotePhoto';
import { createStyles } from '@/theme';

interface ReviewPhotoProps {
  photo: Photo;
  label: string;
}

/** Uncropped, so that no part escapes review, and never written to the moderator's disk cache. */
export function ReviewPhoto({ photo, label }: ReviewPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <AppPressable
        aria-label={t('moderation.enlargePhoto', { label })}
        onPress={() => setIsEnlarged(true)}
        style={styles.frame}
      >
        <RemotePhoto photo={photo} contentFit="contain" cachePolicy="memory" style={styles.photo} />
      </AppPressable>
      <PhotoViewer
        cachePolicy="memory"
        photo={isEnlarged ? photo : null}
        label={label}
        onClose={() => setIsEnlarged(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  photo: { width: '100%', aspectRatio: 1 },
}));
