import type { Pin } from '@carnation/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { ACTIVITY_ICONS, PIN_TYPE_ICONS } from './pinIcons';

const ICON_TONES = { group: 'success', post: 'default', event: 'onPrimary' } as const;

/** Each type differs in shape and icon as well as in colour. */
export const PinSymbol = memo(({ pin }: { pin: Pin }): ReactElement => {
  const styles = useStyles();
  if (pin.type !== 'member') {
    return (
      <View style={[styles.symbol, styles[pin.type]]}>
        <Icon icon={PIN_TYPE_ICONS[pin.type]} size={18} tone={ICON_TONES[pin.type]} />
      </View>
    );
  }
  return (
    <View style={[styles.symbol, styles.member]}>
      <Avatar photo={pin.member.photo} size={40} />
      <View style={styles.activity}>
        <Icon icon={ACTIVITY_ICONS[pin.activity]} size={12} tone="onPrimary" />
      </View>
    </View>
  );
});

export const ClusterSymbol = memo(({ pinCount }: { pinCount: number }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.symbol, styles.cluster]}>
      <AppText variant="labelStrong" tone="onPrimary" maxFontSizeMultiplier={1.3}>
        {useFormat().formatCount(pinCount)}
      </AppText>
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  symbol: {
    minWidth: 38,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radii.round,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
  member: { borderColor: colors.primary },
  group: { borderColor: colors.success, backgroundColor: colors.successTint },
  post: {
    borderColor: colors.textSecondary,
    borderRadius: radii.card,
    borderBottomStartRadius: 2,
    backgroundColor: colors.surface,
  },
  event: { borderRadius: radii.search, backgroundColor: colors.primary },
  cluster: {
    minWidth: 42,
    minHeight: 42,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.premiumPill,
  },
  activity: {
    position: 'absolute',
    end: -6,
    bottom: -6,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
