import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '@/theme';
import { Card } from './Card';

const DEFAULT_ITEM_COUNTS = { rows: 7, cards: 3, grid: 3, detail: 1, text: 2 };

export type SkeletonVariant = keyof typeof DEFAULT_ITEM_COUNTS;

interface SkeletonProps {
  variant?: SkeletonVariant;
  count?: number;
  /** False inside a parent that has its own horizontal padding. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  variant = 'rows',
  count = DEFAULT_ITEM_COUNTS[variant],
  isPadded = true,
  style,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, isPadded && styles.padded, pulseStyle, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <SkeletonItem key={index} variant={variant} />
      ))}
    </Animated.View>
  );
}

function SkeletonItem({ variant }: { variant: SkeletonVariant }): ReactElement {
  const styles = useStyles();
  const lines = (
    <View style={styles.lines}>
      <View style={[styles.line, styles.shortLine]} />
      <View style={[styles.line, styles.longLine]} />
    </View>
  );
  const row = (
    <View style={styles.row}>
      <View style={styles.avatar} />
      {lines}
    </View>
  );
  const paragraph = (
    <View style={styles.lines}>
      <View style={styles.line} />
      <View style={[styles.line, styles.longLine]} />
    </View>
  );
  const gridCell = (
    <Card isPadded={false} style={styles.gridCell}>
      <View style={styles.gridPhoto} />
      <View style={styles.gridCaption}>{lines}</View>
    </Card>
  );
  switch (variant) {
    case 'rows':
      return row;
    case 'text':
      return paragraph;
    case 'cards':
      return (
        <Card>
          {row}
          {paragraph}
        </Card>
      );
    case 'grid':
      return (
        <View style={styles.gridRow}>
          {gridCell}
          {gridCell}
        </View>
      );
    case 'detail':
      return (
        <>
          <View style={styles.cover} />
          {row}
          {paragraph}
          {paragraph}
        </>
      );
  }
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  skeleton: { gap: spacing.md, paddingVertical: 6 },
  padded: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  avatar: { width: 48, height: 48, borderRadius: radii.round, backgroundColor: colors.skeleton },
  lines: { flexGrow: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.round, backgroundColor: colors.skeleton },
  shortLine: { width: '45%' },
  longLine: { width: '75%' },
  gridRow: { flexDirection: 'row', gap: spacing.md },
  gridCell: { flex: 1 },
  gridPhoto: { aspectRatio: 1, backgroundColor: colors.skeleton },
  gridCaption: { padding: spacing.md },
  cover: { height: 180, borderRadius: radii.card, backgroundColor: colors.skeleton },
}));
