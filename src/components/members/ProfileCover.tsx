import type { Photo } from '@carnation/contract';
import { LinearGradient } from 'expo-linear-gradient';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, useTheme } from '@/theme';
import { isolateBidiText } from '@/utils/formatUserText';
import { AppText } from '../AppText';
import { CoverPhotos } from './CoverPhotos';

interface ProfileCoverProps {
  photos: readonly Photo[];
  displayName: string;
  age: number;
  /** Shown on one line below the name. Empty entries are skipped. */
  details: readonly string[];
  isReviewed: boolean;
  isOnline?: boolean | null;
  /** The fraction of the window's height. */
  heightRatio?: number;
  onPhotoChange?: (photo: Photo) => void;
}

export function ProfileCover({
  photos,
  displayName,
  age,
  details,
  isReviewed,
  isOnline,
  heightRatio = 0.56,
  onPhotoChange,
}: ProfileCoverProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.cover, { minHeight: Math.round(height * heightRatio) }]}>
      <CoverPhotos photos={photos} onPhotoChange={onPhotoChange} />
      <LinearGradient colors={gradients.photoScrim} locations={[0, 0.85]} style={styles.caption}>
        <AppText role="heading" variant="title" tone="onPrimary">
          {t('members.nameAndAge', { name: isolateBidiText(displayName), age })}
        </AppText>
        <AppText variant="label" tone="onPrimary">
          {details.filter(Boolean).map(isolateBidiText).join(' · ')}
        </AppText>
        <View style={styles.badges}>
          {isReviewed && (
            <View style={styles.badge}>
              <BadgeCheck size={16} color={colors.successOnPhoto} aria-hidden />
              <AppText variant="captionStrong" tone="onPrimary">
                {t('members.profile.photoReviewed')}
              </AppText>
            </View>
          )}
          {isOnline && (
            <View style={styles.badge}>
              <View style={styles.onlineDot} />
              <AppText variant="captionStrong" tone="onPrimary">
                {t('common.online')}
              </AppText>
            </View>
          )}
        </View>
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cover: { justifyContent: 'flex-end', backgroundColor: colors.tint },
  caption: { gap: spacing.xxs, padding: spacing.lg, paddingTop: 88, pointerEvents: 'none' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.xs },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  onlineDot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.successOnPhoto,
  },
}));
