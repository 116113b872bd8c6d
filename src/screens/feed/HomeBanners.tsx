import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReviewBanner } from '@/components/ReviewBanner';
import { createStyles } from '@/theme';
import { ChallengeBanner } from '../challenge/ChallengeBanner';
import { PermissionBanner } from '../notifications/PermissionBanner';

/** Each banner renders nothing when it does not apply. */
export const HomeBanners = memo((): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.banners}>
      <ReviewBanner />
      <PermissionBanner isDismissible />
      <ChallengeBanner />
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  banners: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
}));
