import type { Photo } from '@carnation/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { createStyles, useTheme } from '@/theme';

const WIDTH = 240;
const HEIGHT = 200;
const STAR_PATH = 'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z';
const STAR_TRANSFORMS = [
  'translate(28 52)',
  'translate(206 34) scale(1.3)',
  'translate(40 164) scale(0.7)',
];

/** The member's profile card, waiting for review. */
export function ReviewIllustration({ photo }: { photo: Photo | undefined }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={WIDTH} height={HEIGHT} style={styles.backdrop}>
        <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={HEIGHT / 2} fill={colors.tint} />
        <Circle cx={228} cy={96} r={4} fill={colors.primaryDisabled} />
        <Circle cx={10} cy={112} r={5} fill={colors.primaryDisabled} />
        {STAR_TRANSFORMS.map(transform => (
          <Path key={transform} d={STAR_PATH} transform={transform} fill={colors.primaryText} />
        ))}
      </Svg>
      <View style={styles.card}>
        <Avatar photo={photo} size={80} />
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
        <View style={styles.badge}>
          <Icon icon={Hourglass} size={22} tone="onPrimary" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  canvas: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  backdrop: { position: 'absolute' },
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: 18,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    transform: [{ rotate: '-5deg' }],
  },
  line: { width: 72, height: 7, borderRadius: radii.round, backgroundColor: colors.border },
  shortLine: { width: 44 },
  badge: {
    position: 'absolute',
    end: -22,
    bottom: -14,
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
