import type { OwnPhoto } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RemotePhoto } from '@/components/RemotePhoto';
import { createStyles, TINTS, useTheme } from '@/theme';
import type { PhotoState } from './getPhotoState';

const STATE_TINTS = {
  primary: TINTS.primary,
  pending: TINTS.warning,
  rejected: TINTS.danger,
  hidden: TINTS.neutral,
  visible: null,
};

interface PhotoTileContentProps {
  photo: OwnPhoto;
  state: PhotoState;
}

export function PhotoTileContent({ photo, state }: PhotoTileContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = STATE_TINTS[state];
  const isDimmed = state === 'hidden' || state === 'rejected';
  return (
    <>
      <RemotePhoto
        photo={photo}
        size="thumbnail"
        style={[styles.photo, isDimmed && styles.dimmed]}
      />
      {tint && (
        <View style={[styles.badge, { backgroundColor: colors[tint.background] }]}>
          <AppText variant="micro" tone={tint.tone} maxFontSizeMultiplier={1.3}>
            {t(`profile.photos.states.${state}`)}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  photo: { flex: 1 },
  dimmed: { opacity: 0.5 },
  badge: {
    position: 'absolute',
    start: spacing.xs,
    bottom: spacing.xs,
    maxWidth: '92%',
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
}));
