import Camera from 'lucide-react-native/icons/camera';
import Glasses from 'lucide-react-native/icons/glasses';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PhotoPreview } from '@/components/PhotoPreview';
import { createStyles } from '@/theme';
import type { FacePhoto } from './useFacePhoto';

const PHOTO_SIZE = 140;

const BANNER_PROPS = {
  checking: { variant: 'info', icon: ScanFace },
  oneFace: { variant: 'success' },
  noFace: { variant: 'danger' },
  severalFaces: { variant: 'danger' },
  failed: { variant: 'danger' },
} as const;

/** Above it, the labels need two rows of two guidelines. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;
const GUIDELINES = [
  { name: 'alone', icon: ScanFace, tint: 'success' },
  { name: 'light', icon: Sun, tint: 'success' },
  { name: 'noGroups', icon: Users, tint: 'primary' },
  { name: 'noSunglasses', icon: Glasses, tint: 'primary' },
] as const;

export function FacePhotoField({ facePhoto }: { facePhoto: FacePhoto }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { photo, status, openMenu, menuProps } = facePhoto;
  const banner =
    status === 'empty'
      ? null
      : { ...BANNER_PROPS[status], message: t(`profile.faceCheck.${status}`) };
  return (
    <>
      <AppPressable
        aria-label={photo ? t('onboarding.photo.change') : t('onboarding.photo.add')}
        onPress={openMenu}
        style={styles.picker}
      >
        {photo ? (
          <PhotoPreview uri={photo.uri} style={styles.photo} />
        ) : (
          <IconTile icon={UserRound} size={PHOTO_SIZE} isRound />
        )}
        <View style={styles.cameraBadge}>
          <Icon icon={Camera} tone="onPrimary" />
        </View>
      </AppPressable>
      {banner && <Banner {...banner} isAnnounced />}
      <View style={styles.guidelines}>
        {GUIDELINES.map(({ name, icon, tint }) => (
          <View
            key={name}
            style={[
              styles.guideline,
              fontScale > MAX_SINGLE_ROW_FONT_SCALE && styles.wideGuideline,
            ]}
          >
            <IconTile icon={icon} tint={tint} size={60} />
            <AppText variant="captionStrong" tone="default" isCentered>
              {t(`onboarding.photo.guidelines.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
      <ActionMenu {...menuProps} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  picker: { alignSelf: 'center', marginVertical: spacing.xs },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: PHOTO_SIZE / 2 },
  cameraBadge: {
    position: 'absolute',
    end: -spacing.xs,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  guidelines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.md,
    marginTop: spacing.xs,
  },
  guideline: { flexGrow: 1, flexBasis: 0, alignItems: 'center', gap: 6 },
  wideGuideline: { flexBasis: '40%' },
}));
