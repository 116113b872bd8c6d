import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsRtl } from '@/hooks/useIsRtl';
import { createStyles, TONE_COLOR_NAMES, useTheme, type Tone } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
  /** Mirrors the icon in right-to-left languages. */
  isDirectional?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'default',
  isFilled = false,
  isDirectional = false,
}: IconProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors[TONE_COLOR_NAMES[tone]];
  const isRtl = useIsRtl();
  return (
    <View aria-hidden style={isDirectional && isRtl && styles.mirrored}>
      <Glyph size={size} color={color} fill={isFilled ? color : 'none'} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  mirrored: { transform: [{ scaleX: -1 }] },
}));
