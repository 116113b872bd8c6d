import { getPhotoSlots, MAX_FREE_PHOTO_COUNT, type OwnPhoto } from '@carnation/contract';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatDecisionReason } from '@/utils/decisionReasons';

function PhotoReviewNote({ photo }: { photo: OwnPhoto }): ReactElement | null {
  const { t } = useTranslation();
  const position = photo.order + 1;
  if (photo.review === 'rejected') {
    return (
      <Banner
        variant="danger"
        title={t('profile.photos.notes.rejected', { position })}
        message={
          formatDecisionReason(t, photo.rejectionReason) ??
          t('profile.photos.notes.rejectedWithoutReason')
        }
      />
    );
  }
  if (photo.isHidden) {
    return <Banner variant="warning" message={t('profile.photos.notes.reported', { position })} />;
  }
  return photo.replacesPhotoId ? (
    <Banner message={t('profile.photos.notes.replacement', { position })} />
  ) : null;
}

/** Says why other members cannot see a photo. */
export function PhotoReviewNotes(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { photos, isPremium } = useMe();
  return (
    <>
      {photos.map(photo => (
        <PhotoReviewNote key={photo.id} photo={photo} />
      ))}
      {!isPremium && getPhotoSlots(photos).length > MAX_FREE_PHOTO_COUNT && (
        <Banner
          variant="primary"
          icon={Crown}
          message={t('profile.photos.notes.expired')}
          action={{
            label: t('profile.photos.notes.renew'),
            onPress: () => navigation.navigate('Premium'),
          }}
        />
      )}
    </>
  );
}
