import type { LucideIcon } from 'lucide-react-native';
import LogOut from 'lucide-react-native/icons/log-out';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsRtl } from '@/hooks/useIsRtl';
import { createStyles, TONE_COLOR_NAMES, useTheme, type Tone } from '@/theme';

/** Mirrored by default, because they appear in menus and rows that take only an icon. */
const DIRECTIONAL_ICONS = [LogOut, Undo2];

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
  /** Mirrors the icon in right-to-left languages. */
  isDirectional?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(
  ({
    icon: Glyph,
    size = 20,
    tone = 'default',
    isFilled = false,
    isDirectional = DIRECTIONAL_ICONS.includes(Glyph),
  }: IconProps): ReactElement => {
    const styles = useStyles();
    const color = useTheme().colors[TONE_COLOR_NAMES[tone]];
    const isRtl = useIsRtl();
    return (
      <View aria-hidden style={isDirectional && isRtl && styles.mirrored}>
        <Glyph size={size} color={color} fill={isFilled ? color : 'none'} />
      </View>
    );
  },
);

const useStyles = createStyles(() => ({
  mirrored: { transform: [{ scaleX: -1 }] },
}));
